import { useState, type ReactNode } from 'react';

import { AmountSheet } from '@/components/form/AmountSheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useSettings, useUpdateSettings } from '@/providers/SettingsProvider';

export function DailyTargetButton({ earningsCents }: { earningsCents: number }): ReactNode {
  const { target } = useMessages().home;
  const { formatMoney } = useFormatters();
  const { dailyTargetCents } = useSettings();
  const updateSettings = useUpdateSettings();
  const align = useLayout().isLargeText ? undefined : 'right';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {dailyTargetCents === null ? (
        <TextButton label={target.set} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <Touchable onPress={() => setIsSheetOpen(true)}>
          <Text variant="caption" color="accent" align={align}>
            {target.amount(formatMoney(dailyTargetCents))}
          </Text>
          <Text variant="label" align={align} isNumeric>
            {earningsCents >= dailyTargetCents
              ? target.reached
              : target.remaining(formatMoney(dailyTargetCents - earningsCents))}
          </Text>
        </Touchable>
      )}
      {isSheetOpen && (
        <AmountSheet
          title={target.title}
          hint={target.hint}
          clearLabel={target.clear}
          minimumCents={1}
          amountCents={dailyTargetCents}
          onSave={(cents) => updateSettings({ dailyTargetCents: cents })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
