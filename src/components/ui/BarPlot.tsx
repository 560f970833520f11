import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { SPACING } from '@/theme/dimensions';
import { useColors } from '@/theme/ThemeProvider';
import type { CalendarDate } from '@/utils/dates';

const BAR_WIDTH_RATIO = 0.7;
const MIN_BAR_HEIGHT = 3;
// Without a stable focusedBarIndex array, BarChart sets state on mount and renders every bar twice.
const NO_FOCUSED_BARS: number[] = [];

export interface AmountBar {
  /** The first date of the bar's period. */
  date: CalendarDate;
  axisLabel: string | null;
  amountCents: number;
  isCurrent: boolean;
}

interface Props {
  bars: readonly AmountBar[];
  selectedDate: CalendarDate | undefined;
  width: number;
  height: number;
}

/** Draws only the bars, each centered in an equal share of `width`. */
export function BarPlot({ bars, selectedDate, width, height }: Props): ReactNode {
  const colors = useColors();
  const barWidth = (width / bars.length) * BAR_WIDTH_RATIO;
  const gap = width / bars.length - barWidth;
  const maxCents = Math.max(1, ...bars.map((bar) => bar.amountCents));

  function getBarColor(bar: AmountBar): string {
    if (bar.date === selectedDate) return colors.text;
    if (bar.amountCents === 0) return colors.border;
    return bar.isCurrent ? colors.seriesGreen : colors.seriesBlue;
  }

  return (
    <View testID="bar-plot" style={[styles.plot, { height, paddingLeft: gap / 2 }]}>
      <BarChart
        data={bars.map((bar) => ({
          value: Math.max((bar.amountCents / maxCents) * height, MIN_BAR_HEIGHT),
          frontColor: getBarColor(bar),
          labelComponent: () => null,
        }))}
        width={width}
        height={height}
        maxValue={height}
        barWidth={barWidth}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        barBorderRadius={Math.min(barWidth / 2, SPACING.sm)}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={0}
        focusedBarIndex={NO_FOCUSED_BARS}
        hideAxesAndRules
        disableScroll
        disablePress
      />
    </View>
  );
}

// The library reserves room for axis labels below the bars, which AmountChart draws itself.
const styles = StyleSheet.create({ plot: { overflow: 'hidden' } });
