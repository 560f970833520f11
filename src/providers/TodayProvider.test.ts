import { screen } from '@testing-library/react-native';

import { buildEarning } from '@test/builders';
import { fillField, openTab, pressButton, selectOption } from '@test/interactions';
import { resumeApp } from '@test/render-app';
import { openSettings } from '@test/settings-screen';

describe('at 02:10, with the day ending at 04:00', () => {
  let device;

  beforeEach(async () => {
    const earnings = [buildEarning({ date: '2027-01-31', amountCents: 10_000 })];
    device = await openSettings({ now: '2027-02-01T02:10:00', records: { earnings } });
    await pressButton('My day ends at');
    await selectOption(/^4:00/);
    await openTab('Home');
  });

  it('Home counts the previous date as today', () => {
    expect(screen.getByTestId('today-earnings')).toHaveTextContent('$100.00');
  });

  it('Allocation splits the previous date', async () => {
    await openTab('Allocation');

    expect(screen.getByTestId('bucket-fuel')).toHaveTextContent('$25.00');
  });

  it('a new entry gets the previous date', async () => {
    await pressButton('+ Expense');
    await fillField('Amount', '5');
    await pressButton('Save');

    expect(device.listRows('expenses')).toMatchObject([{ date: '2027-01-31' }]);
  });

  it('the next day starts at 04:00', async () => {
    device.clock.setNow('2027-02-01T04:00:00');

    await resumeApp(device);

    expect(screen.getByTestId('today-earnings')).toHaveTextContent('$0.00');
  });
});
