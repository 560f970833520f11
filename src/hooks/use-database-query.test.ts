import { buildVehicle } from '@test/builders';
import { openTab, pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { updateOdometer } from '@test/vehicle-screens';

it('after a commit, reads for the focused screen before a tab that was opened earlier', async () => {
  const { connection } = await renderApp({ records: { vehicles: [buildVehicle()] } });
  await openTab('Allocation');
  await openTab('Vehicle');
  await pressButton(/Honda/);

  await updateOdometer('20000');

  const { statements } = connection;
  const sourceAfterCommit = statements.slice(statements.lastIndexOf('COMMIT')).join('\n');
  expect(sourceAfterCommit.match(/FROM (buckets|serviceRecords(?= WHERE vehicleId))/g)).toEqual([
    'FROM serviceRecords',
    'FROM buckets',
  ]);
});
