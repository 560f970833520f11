import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { ScreenProps } from '@/config/routes';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import type { CalendarDate } from '@/utils/dates';

import { BucketBar } from '../components/BucketBar';
import { BucketRow } from '../components/BucketRow';
import { DayStepper } from '../components/DayStepper';
import { useDayAllocation } from '../hooks/use-day-allocation';

export function AllocationScreen({ navigation }: ScreenProps<'Allocation'>): ReactNode {
  const { allocation, common, entries } = useMessages();
  const { formatMoney } = useFormatters();
  const { formatWeekdayDate } = useDateLabels();
  const today = useToday();
  // Null follows today, so the screen advances when a new day starts.
  const [pastDate, setPastDate] = useState<CalendarDate | null>(null);
  const query = useDayAllocation(pastDate ?? today);

  function handleDateChange(date: CalendarDate): void {
    setPastDate(date < today ? date : null);
  }

  return (
    <Screen
      isTabRoot
      title={common.tabs.allocation}
      accessory={<DayStepper date={pastDate ?? today} onChange={handleDateChange} />}
    >
      <ScrollArea>
        <QueryContent query={query}>
          {({ date, earningsCents, buckets }) => (
            <>
              <SummaryCard
                label={
                  earningsCents > 0
                    ? allocation.earnedOn(formatWeekdayDate(date))
                    : allocation.noEarnings
                }
                value={formatMoney(earningsCents)}
                valueColor={earningsCents > 0 ? 'text' : 'neutral'}
                action={
                  earningsCents === 0 && (
                    <Button
                      size="small"
                      label={entries.earning.add}
                      onPress={() => navigation.navigate('EntryForm', { kind: 'earning', date })}
                    />
                  )
                }
              >
                <BucketBar buckets={buckets} />
              </SummaryCard>
              <ListCard>
                {buckets.map((bucket) => (
                  <BucketRow key={bucket.key} bucket={bucket} date={date} />
                ))}
              </ListCard>
              <Button
                variant="secondary"
                label={allocation.editPercentages}
                onPress={() => navigation.navigate('AllocationForm')}
              />
              <Footnote text={allocation.suggestionOnly} />
            </>
          )}
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
