import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Metric } from '@/components/ui/Metric';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { TextButton } from '@/components/ui/TextButton';
import { useWorkLogLabel } from '@/features/work-logs/hooks/use-work-log-label';
import type { WorkLog } from '@/features/work-logs/schema';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useSettings } from '@/providers/SettingsProvider';
import { useToday } from '@/providers/TodayProvider';
import { SPACING } from '@/theme/dimensions';

import { DailyTargetButton } from './DailyTargetButton';

interface Props {
  earningsCents: number;
  workLog: WorkLog | null;
}

export function TodayCard({ earningsCents, workLog }: Props): ReactNode {
  const navigation = useNavigation();
  const { home, workLogs } = useMessages();
  const { formatMoney } = useFormatters();
  const { dailyTargetCents } = useSettings();
  const workLogLabel = useWorkLogLabel(workLog);
  const today = useToday();

  return (
    <Card style={styles.card}>
      <SpacedRow>
        <Metric
          label={home.todayEarnings}
          value={formatMoney(earningsCents)}
          isFlexible
          testID="today-earnings"
        />
        <DailyTargetButton earningsCents={earningsCents} />
      </SpacedRow>
      {dailyTargetCents !== null && (
        <ProgressBar
          label={home.target.title}
          fraction={earningsCents / dailyTargetCents}
          color={earningsCents >= dailyTargetCents ? 'positive' : 'primary'}
        />
      )}
      <SpacedRow style={styles.actions}>
        <TextButton
          icon="time-outline"
          label={workLogLabel ?? workLogs.add}
          onPress={() => navigation.navigate('WorkLogForm', { date: today })}
        />
        <TextButton
          icon="calculator-outline"
          label={home.checkRide}
          onPress={() => navigation.navigate('RideCheck')}
        />
      </SpacedRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: 2 },
  actions: { marginTop: -6 },
});
