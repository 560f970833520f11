import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';
import { useSettings } from '@/providers/SettingsProvider';

import { ServiceForm } from '../components/ServiceForm';
import type { ServiceFormValues } from '../hooks/use-service-form';
import { useServiceFormData, type ServiceFormData } from '../hooks/use-service-form-data';

export function ServiceFormScreen({ route }: ScreenProps<'ServiceForm'>): ReactNode {
  const { vehicleId, recordId, serviceType, odometerKm } = route.params;
  const { maintenance } = useMessages();
  const { addServiceToExpenses } = useSettings();
  const query = useServiceFormData(vehicleId, recordId);
  const title = recordId ? maintenance.editTitle : maintenance.newTitle;

  function getInitialValues({ record, vehicle }: ServiceFormData): Partial<ServiceFormValues> {
    return (
      record ?? {
        serviceType,
        odometerKm: odometerKm ?? vehicle.odometerKm,
        addToExpenses: addServiceToExpenses,
      }
    );
  }

  return (
    <QueryScreen title={title} query={query}>
      {(formData) => (
        <ServiceForm title={title} formData={formData} initialValues={getInitialValues(formData)} />
      )}
    </QueryScreen>
  );
}
