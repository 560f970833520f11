import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { getNetTone } from '@/components/ui/net-tone';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWorkLogLabel } from '@/features/work-logs/hooks/use-work-log-label';
import type { WorkLog } from '@/features/work-logs/schema';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';
import type { CalendarDate } from '@/utils/dates';

interface Props {
  date: CalendarDate;
  subtotalCents: number;
  workLog: WorkLog | undefined;
}

export function DayHeader({ date, subtotalCents, workLog }: Props): ReactNode {
  const navigation = useNavigation();
  const { workLogs } = useMessages();
  const { formatSignedMoney } = useFormatters();
  const { isLargeText, isNarrow } = useLayout();
  const dateLabel = useDateLabels().formatRelativeDate(date);
  const workLogLabel = useWorkLogLabel(workLog) ?? workLogs.add;

  return (
    <SpacedRow style={styles.header}>
      <Text role="heading" variant="label" color="textMuted">
        {dateLabel}
      </Text>
      <Touchable
        aria-label={`${dateLabel}: ${workLogLabel}`}
        onPress={() => navigation.navigate('WorkLogForm', { date })}
        style={styles.workLog}
      >
        <Icon name={workLog ? 'time' : 'time-outline'} color="accent" size={16} />
        {!isNarrow && !isLargeText && (
          <Text variant="caption" color="accent">
            {workLogLabel}
          </Text>
        )}
      </Touchable>
      <Text variant="label" color={getNetTone(subtotalCents)} isNumeric testID={`subtotal-${date}`}>
        {formatSignedMoney(subtotalCents)}
      </Text>
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  workLog: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
  },
});
