import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { listVehicles } from '@/features/vehicles/vehicle-repository';
import { useSnapshotQuery } from '@/hooks/use-database-query';
import { useMessages } from '@/i18n/LocaleProvider';

import { WorkLogForm } from '../components/WorkLogForm';
import { findWorkLog } from '../repository';

export function WorkLogFormScreen({ route }: ScreenProps<'WorkLogForm'>): ReactNode {
  const { date } = route.params;
  const { workLogs } = useMessages();
  const query = useSnapshotQuery(async (connection) => ({
    workLog: await findWorkLog(connection, date),
    vehicles: await listVehicles(connection),
  }));

  return (
    <QueryScreen title={workLogs.title} query={query}>
      {(formData) => <WorkLogForm date={date} {...formData} />}
    </QueryScreen>
  );
}
