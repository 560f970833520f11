import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getNetTone } from '@/components/ui/net-tone';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { Text } from '@/components/ui/Text';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useFormatters } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';
import type { CalendarDate } from '@/utils/dates';

interface Props {
  date: CalendarDate;
  subtotalCents: number;
}

export function DayHeader({ date, subtotalCents }: Props): ReactNode {
  const { formatSignedMoney } = useFormatters();
  const { formatRelativeDate } = useDateLabels();

  return (
    <SpacedRow style={styles.header}>
      <Text role="heading" variant="label" color="textMuted">
        {formatRelativeDate(date)}
      </Text>
      <Text variant="label" color={getNetTone(subtotalCents)} isNumeric testID={`subtotal-${date}`}>
        {formatSignedMoney(subtotalCents)}
      </Text>
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
