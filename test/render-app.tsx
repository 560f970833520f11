import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import { saveSettings } from '@/providers/settings-storage';

import { createTestDatabase, listRows } from './database';
import { createFakeServices } from './fakes/services';
import { MemoryConnection } from './fakes/sql-connection';
import { flushUpdates, runAndFlush } from './interactions';

/** Creates a phone's fake services and database. Without `records`, it is a fresh install. */
export async function createTestDevice({ records, settings = {}, ...serviceOptions } = {}) {
  const connection = records
    ? (await createTestDatabase(records)).connection
    : await MemoryConnection.openConnection();
  const services = createFakeServices(connection, serviceOptions);
  await saveSettings(services.storage, settings);
  return { ...services, connection, listRows: (table) => listRows(connection, table) };
}

export async function launchApp(device) {
  // The chart and the clock poll leave timers running.
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  render(<App services={device} />);
  await flushUpdates();
}

/** Launches the real app on a new test device, and returns that device. */
export async function renderApp(options = {}) {
  const device = await createTestDevice(options);
  await launchApp(device);
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  await launchApp(device);
}

export function resumeApp(device) {
  return runAndFlush(device.emitForeground);
}
