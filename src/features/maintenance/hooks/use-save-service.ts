import { deleteEntry, upsertEntry } from '@/features/entries/repository';
import type { Entry } from '@/features/entries/schema';
import { findOrInsertLookup, listLookups } from '@/features/lookups/repository';
import { useVehicleTransaction } from '@/features/vehicles/hooks/use-vehicle-transaction';
import { raiseOdometer } from '@/features/vehicles/vehicle-repository';
import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';
import { useUpdateSettings } from '@/providers/SettingsProvider';
import type { SqlConnection } from '@/services/sql-connection';

import { upsertServiceRecord } from '../repository';
import type { ServiceFormValues } from './use-service-form';
import type { ServiceFormData } from './use-service-form-data';

/** The returned function writes the service record, its expense and the odometer in one transaction. */
export function useSaveService({
  vehicle,
  record,
  linkedExpense,
}: ServiceFormData): (values: ServiceFormValues) => Promise<void> {
  const { clock, generateId } = useServices();
  const { lookups, maintenance } = useMessages();
  const { showToast } = useFeedback();
  const updateSettings = useUpdateSettings();
  const runVehicleTransaction = useVehicleTransaction();

  async function getMaintenanceCategoryId(
    connection: SqlConnection,
    createdAt: string,
  ): Promise<string> {
    const seedKey = 'maintenance';
    const categories = await listLookups(connection, 'category');
    const category = categories.find((lookup) => lookup.seedKey === seedKey);
    const name = lookups.seedNames[seedKey];
    return (
      category?.id ??
      findOrInsertLookup(connection, {
        kind: 'category',
        id: generateId(),
        name,
        seedKey,
        createdAt,
      })
    );
  }

  async function insertExpense(
    connection: SqlConnection,
    values: ServiceFormValues,
  ): Promise<string | null> {
    if (!values.addToExpenses || values.costCents === 0) return null;
    const id = generateId();
    const now = clock.getNow().toISOString();
    await upsertEntry(connection, {
      kind: 'expense',
      id,
      amountCents: values.costCents,
      date: values.date,
      lookupId: await getMaintenanceCategoryId(connection, now),
      vehicleId: vehicle.id,
      recurringExpenseId: null,
      note: values.serviceType,
      createdAt: now,
      updatedAt: now,
    });
    return id;
  }

  /** Copies only the values that changed, so that an edit made to the expense itself survives. */
  async function updateExpense(
    connection: SqlConnection,
    { costCents, date }: ServiceFormValues,
    expense: Entry,
  ): Promise<string | null> {
    if (costCents === 0) {
      await deleteEntry(connection, expense);
      return null;
    }
    await upsertEntry(connection, {
      ...expense,
      amountCents: costCents === record?.costCents ? expense.amountCents : costCents,
      date: date === record?.date ? expense.date : date,
      updatedAt: clock.getNow().toISOString(),
    });
    return expense.id;
  }

  return async (values) => {
    // Before the transaction, so that a retry after a storage failure cannot add a second record.
    if (!record) await updateSettings({ addServiceToExpenses: values.addToExpenses });

    await runVehicleTransaction(async (connection) => {
      const expenseId = linkedExpense
        ? await updateExpense(connection, values, linkedExpense)
        : await insertExpense(connection, values);
      await upsertServiceRecord(connection, {
        ...values,
        id: record?.id ?? generateId(),
        vehicleId: vehicle.id,
        expenseId,
      });
      await raiseOdometer(connection, vehicle.id, values.odometerKm);
    });
    showToast({ message: maintenance.saved });
  };
}
