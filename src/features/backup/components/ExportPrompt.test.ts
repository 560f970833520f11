import { screen } from '@testing-library/react-native';

import { buildEarning } from '@test/builders';
import { pressButton } from '@test/interactions';
import { renderApp, resumeApp } from '@test/render-app';

function renderWithEntries(entryCount) {
  return renderApp({
    records: { earnings: Array.from({ length: entryCount }, () => buildEarning()) },
  });
}

function isPromptVisible() {
  return screen.queryByText('Export backup') !== null;
}

it.each([
  [29, false],
  [30, true],
])(
  'with %i entries and no export, has the visibility %s',
  async (entryCount, expectedVisibility) => {
    await renderWithEntries(entryCount);

    expect(isPromptVisible()).toBe(expectedVisibility);
  },
);

it.each([
  ['Not now', '2027-01-29', false],
  ['Not now', '2027-01-30', true],
  ['Export backup', '2027-02-21', false],
  ['Export backup', '2027-02-22', true],
])(
  'after %s on 2027-01-23, has on %s the visibility %s',
  async (button, date, expectedVisibility) => {
    const device = await renderWithEntries(30);
    await pressButton(button);

    device.clock.setNow(`${date}T14:00:00`);
    await resumeApp(device);

    expect(isPromptVisible()).toBe(expectedVisibility);
  },
);
