import { screen } from '@testing-library/react-native';

import { buildReminder, buildServiceRecord, buildVehicle } from '@test/builders';
import { pressButton } from '@test/interactions';
import { openVehicleDetail, updateOdometer } from '@test/vehicle-screens';

it('lists service records newest first', async () => {
  await openVehicleDetail({
    serviceRecords: [
      buildServiceRecord({ serviceType: 'Older tire', date: '2026-10-02' }),
      buildServiceRecord({ serviceType: 'Newest tire', date: '2027-01-20' }),
      buildServiceRecord({ serviceType: 'Oldest tire', date: '2026-03-09' }),
    ],
  });

  const titles = screen.getAllByText(/ tire$/).map((text) => text.props.children);

  expect(titles).toEqual(['Newest tire', 'Older tire', 'Oldest tire']);
});

describe('Update odometer', () => {
  it.each([
    [10_000, '30000', '30,000'],
    [10_000, '9500', '9,500'],
    [0, '84000', '84,000'],
  ])('from %i km, accepts %s without a question', async (odometerKm, text, expectedReading) => {
    await openVehicleDetail({ vehicles: [buildVehicle({ odometerKm })] });

    await updateOdometer(text);

    expect(screen.getByTestId('odometer')).toHaveTextContent(expectedReading);
  });

  it.each([
    ['Save anyway', 30_001],
    ['Fix it', 10_000],
  ])('asks about an increase above 20,000 km, and %s leaves %i', async (response, expectedKm) => {
    const device = await openVehicleDetail();

    await updateOdometer('30001');
    await pressButton(response);

    expect(device.listRows('vehicles')).toMatchObject([{ odometerKm: expectedKm }]);
  });

  it('rejects a fractional reading', async () => {
    await openVehicleDetail();

    await updateOdometer('12300.4');

    expect(screen.getByRole('alert')).toHaveTextContent('Use a whole number, with no decimals.');
  });

  it('makes a reminder pending again when a mistyped reading is corrected', async () => {
    const device = await openVehicleDetail({
      vehicles: [buildVehicle({ odometerKm: 123_000 })],
      reminders: [buildReminder({ dueDate: null, dueOdometerKm: 15_000, status: 'due' })],
    });

    await updateOdometer('12300');

    expect(device.listRows('reminders')).toMatchObject([{ status: 'pending' }]);
  });

  it('stores miles as kilometers and reads them back unchanged', async () => {
    const device = await openVehicleDetail({}, { settings: { distanceUnit: 'mi' } });

    await updateOdometer('7,643');

    expect(device.listRows('vehicles')).toMatchObject([{ odometerKm: 12_300 }]);
    expect(screen.getByTestId('odometer')).toHaveTextContent('7,643');
  });
});
