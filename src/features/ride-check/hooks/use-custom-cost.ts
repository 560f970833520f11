import { useSettings, useUpdateSettings } from '@/providers/SettingsProvider';
import { convertToKm } from '@/utils/distance';

interface CustomCost {
  customCostCents: number | null;
  setCustomCostCents: (cents: number | null) => Promise<void>;
}

/** The driver's override of the cost per distance unit. It is stored per kilometer. */
export function useCustomCost(): CustomCost {
  const { customCostCentsPerKm, distanceUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const kmPerUnit = convertToKm(1, distanceUnit);

  return {
    customCostCents:
      customCostCentsPerKm === null ? null : Math.round(customCostCentsPerKm * kmPerUnit),
    setCustomCostCents: (cents) =>
      updateSettings({ customCostCentsPerKm: cents === null ? null : cents / kmPerUnit }),
  };
}
