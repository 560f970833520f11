import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';

const SAMPLE_AMOUNT_CENTS = 1_234_550;

/** Shows an amount and a date as the current locale and currency format them. */
export function FormatSample({ hint }: { hint: string }): ReactNode {
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();

  return (
    <Card variant="summary">
      <SpacedRow>
        <Text variant="metric" isNumeric testID="format-sample">
          {formatMoney(SAMPLE_AMOUNT_CENTS)}
        </Text>
        <Text variant="label" color="textMuted">
          {formatDate(today, 'dayMonthYear')}
        </Text>
      </SpacedRow>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        {hint}
      </Text>
    </Card>
  );
}
