import { screen } from '@testing-library/react-native';

import { fillField, getField, openTab, pressButton, runAndFlush } from '@test/interactions';
import { renderApp, resumeApp } from '@test/render-app';

it('registers both quick actions', async () => {
  const { links } = await renderApp();

  expect(links.setQuickActions).toHaveBeenCalledWith({
    'add-earning': 'Add earning',
    'add-expense': 'Add expense',
  });
});

describe('a cold start by link', () => {
  beforeEach(() => renderApp({ initialUrl: 'netlane://add-expense' }));

  it('leads to Home after Save', async () => {
    await fillField('Amount', '20');
    await pressButton('Save');

    expect(screen.getByTestId('expenses-total')).toHaveTextContent('$20.00');
  });

  it('leads to Home after Back', async () => {
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('a link while the app is running', () => {
  it.each([
    ['netlane://add-earning', 'New earning'],
    ['netlane:///add-expense/?source=widget', 'New expense'],
    ['netlane://unknown', 'Vehicles'],
  ])('%s shows the screen %s', async (url, expectedTitle) => {
    const { links } = await renderApp();
    await openTab('Vehicle');

    await runAndFlush(() => links.emitUrl(url));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('uses the current date when a form from an earlier day is still open', async () => {
    const device = await renderApp({ records: {} });
    await pressButton('+ Earning');
    device.clock.setNow('2027-01-24T10:00:00');
    await resumeApp(device);

    await runAndFlush(() => device.links.emitUrl('netlane://add-earning'));
    await fillField('Amount', '42');
    await pressButton('Save');

    expect(device.listRows('earnings')).toMatchObject([{ date: '2027-01-24' }]);
  });

  it('shows the toast of its save on a form that is already open', async () => {
    const { links } = await renderApp();
    await pressButton('+ Earning');

    await runAndFlush(() => links.emitUrl('netlane://add-expense'));
    await fillField('Amount', '5');
    await pressButton('Save');

    expect(screen.getByRole('status')).toHaveTextContent('Expense saved');
  });

  it('keeps the input of a form that is already open', async () => {
    const { links } = await renderApp();
    await pressButton('+ Earning');
    await fillField('Amount', '42');

    await runAndFlush(() => links.emitUrl('netlane://add-expense'));
    await pressButton('Back');

    expect(getField('Amount')).toHaveDisplayValue('42');
  });
});
