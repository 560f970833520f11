import type { ReactNode } from 'react';

import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { addCalendarDays, getYear } from '@/utils/dates';
import { capitalizeText } from '@/utils/text';

import { getPeriod, PERIOD_UNITS, type Period } from '../utils/periods';

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodControls({
  period: { unit, startDate, endDate },
  onChange,
}: Props): ReactNode {
  const { statistics } = useMessages();
  const { formatDate } = useFormatters();
  const { formatShortDate } = useDateLabels();
  const today = useToday();
  const isCurrent = endDate >= today;

  function formatTitle(): string {
    if (unit === 'year') return getYear(startDate);
    if (unit === 'month') return capitalizeText(formatDate(startDate, 'monthYear'));
    return `${formatDate(startDate, 'dayMonth')} – ${formatShortDate(endDate)}`;
  }

  return (
    <>
      <SegmentedControl
        label={statistics.period}
        options={PERIOD_UNITS.map((value) => ({ value, label: statistics.units[value] }))}
        value={unit}
        onChange={(newUnit) => onChange(getPeriod(newUnit, isCurrent ? today : endDate))}
      />
      <PeriodStepper
        title={formatTitle()}
        previous={{
          label: statistics.previousPeriod,
          onPress: () => onChange(getPeriod(unit, addCalendarDays(startDate, -1))),
        }}
        next={{
          label: statistics.nextPeriod,
          onPress: () => onChange(getPeriod(unit, addCalendarDays(endDate, 1))),
          disabled: isCurrent,
        }}
      />
    </>
  );
}
