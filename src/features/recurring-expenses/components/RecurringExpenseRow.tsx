import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { joinDetails } from '@/utils/text';

import type { RecurringExpense } from '../schema';

export function RecurringExpenseRow({ rule }: { rule: RecurringExpense }): ReactNode {
  const navigation = useNavigation();
  const { frequencies, nextOn } = useMessages().recurringExpenses;
  const { formatMoney } = useFormatters();
  const { formatShortDate } = useDateLabels();

  return (
    <ListRow
      leading={<IconTile icon="repeat" color="seriesPurple" />}
      title={rule.name}
      subtitle={joinDetails(frequencies[rule.frequency], nextOn(formatShortDate(rule.nextDate)))}
      value={
        <Text variant="label" isNumeric>
          {formatMoney(rule.amountCents)}
        </Text>
      }
      onPress={() => navigation.navigate('RecurringExpenseForm', { ruleId: rule.id })}
    />
  );
}
