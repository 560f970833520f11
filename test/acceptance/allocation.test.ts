import { screen } from '@testing-library/react-native';

import { buildEarning } from '@test/builders';
import { fillField, getButton, openTab, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

it('splits 100.01 by the default percentages', async () => {
  await renderApp({ records: { earnings: [buildEarning({ amountCents: 10_001 })] } });

  await openTab('Allocation');

  expect(screen.getByTestId('bucket-fuel')).toHaveTextContent('$25.00');
  expect(screen.getByTestId('bucket-maintenance')).toHaveTextContent('$10.00');
  expect(screen.getByTestId('bucket-pension')).toHaveTextContent('$5.00');
  expect(screen.getByTestId('bucket-vacation')).toHaveTextContent('$5.00');
  expect(screen.getByTestId('bucket-savings')).toHaveTextContent('$10.00');
  expect(screen.getByTestId('bucket-profit')).toHaveTextContent('$45.01');
});

describe('percentages must total 100', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Allocation');
    await pressButton('Edit percentages');
    await fillField('Fuel', '30');
  });

  it('disables Save at a total of 105', () => {
    expect(screen.getByTestId('percent-total')).toHaveTextContent('105%');
    expect(getButton('Save')).toBeDisabled();
  });

  it('enables Save once profit is 40', async () => {
    await fillField('Profit', '40');

    expect(getButton('Save')).toBeEnabled();
  });
});
