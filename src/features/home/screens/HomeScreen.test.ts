import { fireEvent, screen } from '@testing-library/react-native';

import { buildEarning, buildExpense } from '@test/builders';
import { advanceTime, flushUpdates, getButton, openTab, pressButton } from '@test/interactions';
import { createTestDevice, launchApp, renderApp, resumeApp } from '@test/render-app';

describe('monthly totals', () => {
  it('sums cents without a floating point error', async () => {
    await renderApp({
      records: {
        earnings: [buildEarning({ amountCents: 30 })],
        expenses: [buildExpense({ amountCents: 10 }), buildExpense({ amountCents: 20 })],
      },
    });

    expect(screen.getByTestId('net-total')).toHaveTextContent('$0.00');
  });

  it('includes the first and last day of the month, and no other month', async () => {
    const dates = ['2026-09-30', '2026-10-01', '2026-10-31', '2026-11-01'];
    const earnings = dates.map((date) => buildEarning({ date, amountCents: 1_000 }));
    await renderApp({ now: '2026-11-01T12:00:00', records: { earnings } });

    await pressButton('Previous month');

    expect(screen.getByTestId('earnings-total')).toHaveTextContent('$20.00');
  });

  it.each([
    [999, 'Profit'],
    [1_000, 'Break-even'],
    [1_001, 'Loss'],
  ])('labels 1000 cents earned and %i spent as %s', async (amountCents, expectedLabel) => {
    await renderApp({
      records: {
        earnings: [buildEarning({ amountCents: 1_000 })],
        expenses: [buildExpense({ amountCents })],
      },
    });

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });
});

describe('month switcher', () => {
  it('goes from March 31 to February', async () => {
    await renderApp({ now: '2027-03-31T12:00:00' });

    await pressButton('Previous month');

    expect(screen.getByText('February 2027')).toBeVisible();
  });

  it('disables Next in the current month', async () => {
    await renderApp();

    expect(getButton('Next month')).toBeDisabled();
  });

  it('shares the selected month with Entries', async () => {
    await renderApp();

    await pressButton('Previous month');
    await openTab('Entries');

    expect(screen.getByText('December 2026')).toBeVisible();
  });

  it("keeps today's earnings while another month is selected", async () => {
    await renderApp({ records: { earnings: [buildEarning({ amountCents: 4_200 })] } });

    await pressButton('Previous month');

    expect(screen.getByTestId('today-earnings')).toHaveTextContent('$42.00');
  });
});

describe('past midnight', () => {
  let device;

  beforeEach(async () => {
    const earnings = [buildEarning({ date: '2027-01-31' })];
    device = await renderApp({ now: '2027-01-31T23:59:30', records: { earnings } });
    device.clock.setNow('2027-02-01T00:00:01');
  });

  it("resets today's earnings while the app stays open", async () => {
    await advanceTime(1_000);
    await flushUpdates();

    expect(screen.getByTestId('today-earnings')).toHaveTextContent('$0.00');
  });

  it('advances the current month when the app resumes', async () => {
    await resumeApp(device);

    expect(screen.getByText('February 2027')).toBeVisible();
  });
});

describe('daily earnings chart', () => {
  beforeEach(async () => {
    const earnings = [
      buildEarning({ date: '2027-01-01', amountCents: 2_000 }),
      buildEarning({ date: '2027-01-15', amountCents: 9_000 }),
    ];
    await renderApp({ records: { earnings } });
  });

  it('has a text summary for screen readers', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Daily earnings. Total: $110.00. Highest: Fri, Jan 15 · $90.00.',
    );
  });

  it('shows the date and amount of a tapped bar', () => {
    fireEvent(screen.getByRole('img'), 'responderRelease', { nativeEvent: { locationX: 2 } });

    expect(screen.getByText('Fri, Jan 1 · $20.00')).toBeVisible();
  });
});

describe('a failed read', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice({
      records: { earnings: [buildEarning({ amountCents: 500 })] },
    });
  });

  it('loads the totals when only the prefetch fails', async () => {
    device.connection.failNextStatement(/sum\(earningsCents\)/);

    await launchApp(device);

    expect(screen.getByTestId('net-total')).toHaveTextContent('$5.00');
  });

  it('loads the totals after Retry', async () => {
    const readSpy = jest
      .spyOn(device.connection, 'getAllAsync')
      .mockRejectedValue(new Error('Injected read failure'));
    await launchApp(device);
    readSpy.mockRestore();

    await pressButton('Retry');

    expect(screen.getByTestId('net-total')).toHaveTextContent('$5.00');
  });
});
