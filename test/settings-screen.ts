import { openTab, pressButton } from './interactions';
import { renderApp } from './render-app';

export async function openSettings(options = {}) {
  const device = await renderApp({ records: {}, ...options });
  await openTab('More');
  await pressButton('Settings');
  return device;
}
