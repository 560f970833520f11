import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useMessages } from '@/i18n/LocaleProvider';
import { useSettings } from '@/providers/SettingsProvider';

/** Toggles the `distanceUnit` setting, so that a first reading in miles is not stored as km. */
export function DistanceUnitButton(): ReactNode {
  const { switchUnit } = useMessages().vehicles;
  const changeSettings = useChangeSettings();
  const otherUnit = useSettings().distanceUnit === 'km' ? 'mi' : 'km';

  return (
    <TextButton
      icon="swap-horizontal"
      label={switchUnit[otherUnit]}
      onPress={() => changeSettings({ distanceUnit: otherUnit })}
    />
  );
}
