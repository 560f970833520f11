import { useVehicleTransaction } from '@/features/vehicles/hooks/use-vehicle-transaction';
import { raiseOdometer } from '@/features/vehicles/vehicle-repository';
import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';
import { useUpdateSettings } from '@/providers/SettingsProvider';

import { insertLinkedExpense, updateLinkedExpense } from '../linked-expense';
import { upsertServiceRecord } from '../repository';
import type { ServiceFormValues } from './use-service-form';
import type { ServiceFormData } from './use-service-form-data';

/** The returned function writes the service record, its expense and the odometer in one transaction. */
export function useSaveService({
  vehicle,
  record: previousRecord,
  linkedExpense: expense,
}: ServiceFormData): (values: ServiceFormValues) => Promise<void> {
  const { clock, generateId } = useServices();
  const { lookups, maintenance } = useMessages();
  const { showToast } = useFeedback();
  const updateSettings = useUpdateSettings();
  const runVehicleTransaction = useVehicleTransaction();

  return async ({ addToExpenses, ...values }) => {
    // Before the transaction, so that a retry after a storage failure cannot add a second record.
    if (!previousRecord) await updateSettings({ addServiceToExpenses: addToExpenses });

    const now = clock.getNow().toISOString();
    const record = { ...values, id: previousRecord?.id ?? generateId(), vehicleId: vehicle.id };

    await runVehicleTransaction(async (connection) => {
      let expenseId: string | null = null;
      if (previousRecord && expense) {
        const options = { previousRecord, expense, updatedAt: now };
        expenseId = await updateLinkedExpense(connection, record, options);
      } else if (addToExpenses) {
        const options = { categoryName: lookups.seedNames.maintenance, createdAt: now, generateId };
        expenseId = await insertLinkedExpense(connection, record, options);
      }
      await upsertServiceRecord(connection, { ...record, expenseId });
      await raiseOdometer(connection, vehicle.id, record.odometerKm);
    });
    showToast({ message: maintenance.saved });
  };
}
