import { buildEarning } from '@test/builders';
import { openTab, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

// A scan that stops after a fixed number of rows does not grow with the ledger.
const BOUNDED_SCAN = /LIMIT 1\b/;

it('reads Home, Entries and the entry form without scanning a table that grows', async () => {
  const { connection } = await renderApp({ records: { earnings: [buildEarning()] } });
  await openTab('Entries');
  await pressButton(/Uber/);

  const planSteps = connection.statements
    .filter((source) => /^\s*SELECT/.test(source) && !BOUNDED_SCAN.test(source))
    .flatMap((source) => connection.selectRows(`EXPLAIN QUERY PLAN ${source}`))
    .map((step) => step.detail);

  expect(planSteps).toContain(
    'SEARCH earnings USING COVERING INDEX earningsByDate (date>? AND date<?)',
  );
  expect(
    planSteps.filter((step) => /^SCAN (earnings|expenses|entry|workLogs|reminders)/.test(step)),
  ).toEqual([]);
});
