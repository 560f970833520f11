import { buildVehicle } from './builders';
import { fillField, openTab, pickDate, pressButton } from './interactions';
import { renderApp } from './render-app';

/** Launches the app with one vehicle at 10,000 km, and opens its detail screen. */
export async function openVehicleDetail(records = {}, options = {}) {
  const device = await renderApp({
    records: { vehicles: [buildVehicle()], ...records },
    ...options,
  });
  await openTab('Vehicle');
  await pressButton(/Honda CG 160/);
  return device;
}

export async function fillNewService({ odometer = '10000', cost = '' } = {}) {
  await pressButton('Add service');
  await pressButton('Brakes');
  await fillField('Odometer', odometer);
  await fillField('Cost', cost);
}

export async function addDateReminder(dueDate) {
  await pressButton('Add reminder');
  await fillField('Title', 'Insurance');
  await pressButton(/^Due date/);
  await pickDate(dueDate);
  await pressButton('Save');
}

export async function updateOdometer(text) {
  await pressButton('Update odometer');
  await fillField('Odometer', text);
  await pressButton('Save');
}
