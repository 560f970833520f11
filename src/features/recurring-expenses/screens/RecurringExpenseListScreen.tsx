import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { ScreenProps } from '@/config/routes';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { RecurringExpenseRow } from '../components/RecurringExpenseRow';
import { listRecurringExpenses } from '../repository';
import { calculateMonthlyAverageCents } from '../utils/recurrence';

export function RecurringExpenseListScreen({
  navigation,
}: ScreenProps<'RecurringExpenseList'>): ReactNode {
  const messages = useMessages().recurringExpenses;
  const { formatMoney } = useFormatters();
  const query = useDatabaseQuery(['recurringExpenses'], listRecurringExpenses);

  return (
    <Screen
      title={messages.title}
      footer={
        <Button
          label={messages.add}
          onPress={() => navigation.navigate('RecurringExpenseForm', {})}
        />
      }
    >
      <ScrollArea>
        <QueryContent query={query}>
          {(rules) =>
            rules.length === 0 ? (
              <EmptyState icon="repeat" color="seriesPurple" {...messages.empty} />
            ) : (
              <>
                <SummaryCard
                  label={messages.monthlyAverage}
                  value={formatMoney(calculateMonthlyAverageCents(rules))}
                />
                <ListCard>
                  {rules.map((rule) => (
                    <RecurringExpenseRow key={rule.id} rule={rule} />
                  ))}
                </ListCard>
                <Footnote text={messages.footnote} />
              </>
            )
          }
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
