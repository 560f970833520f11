import { screen } from '@testing-library/react-native';

import { buildEarning } from '@test/builders';
import { fillField, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const records = { earnings: [buildEarning({ amountCents: 18_640 })] };

it.each([
  ['220', '$33.60 to go', 85],
  ['150', 'Goal reached', 100],
])('with a goal of %s, shows "%s"', async (amount, expectedText, expectedPercent) => {
  await renderApp({ records });

  await pressButton('Set a goal');
  await fillField('Amount', amount);
  await pressButton('Save');

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

it('removes a goal', async () => {
  await renderApp({ records, settings: { dailyTargetCents: 22_000 } });

  await pressButton('Goal $220.00');
  await pressButton('Remove goal');

  expect(screen.queryByRole('progressbar')).toBeNull();
});
