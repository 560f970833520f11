import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';
import { useColors } from '@/theme/ThemeProvider';
import { sumBy } from '@/utils/numbers';
import { joinDetails } from '@/utils/text';

import { Text } from './Text';

const BAR_WIDTH_RATIO = 0.7;
const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_WIDTH = 44;

export interface AmountBar {
  /** Names the bar's period, and is unique within a chart. */
  title: string;
  axisLabel: string | null;
  amountCents: number;
  isCurrent: boolean;
}

interface Props {
  title: string;
  bars: readonly AmountBar[];
  height: number;
}

/** A bar chart as wide as a card's content. A tap shows the nearest bar's period and amount. */
export function AmountChart({ title, bars, height }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { common } = useMessages();
  const { formatMoney } = useFormatters();
  const { cardContentWidth: width } = useLayout();
  const [selectedTitle, setSelectedTitle] = useState<string>();

  const slotWidth = width / bars.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const selectedIndex = bars.findIndex((bar) => bar.title === selectedTitle);
  const selectedBar = bars[selectedIndex];
  const highestBar = bars.reduce((highest, bar) =>
    bar.amountCents > highest.amountCents ? bar : highest,
  );
  const maxCents = Math.max(highestBar.amountCents, 1);
  const total = formatMoney(sumBy(bars, (bar) => bar.amountCents));

  function describeBar(bar: AmountBar): string {
    return joinDetails(bar.title, formatMoney(bar.amountCents));
  }

  function getBarColor(bar: AmountBar): string {
    if (bar === selectedBar) return colors.text;
    if (bar.amountCents === 0) return colors.border;
    return bar.isCurrent ? colors.seriesGreen : colors.seriesBlue;
  }

  // A bar is narrower than a fingertip, so the whole chart is the touch target.
  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const bar = bars[Math.floor(nativeEvent.locationX / slotWidth)];
    setSelectedTitle(bar === selectedBar ? undefined : bar?.title);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={common.chartSummary(title, total, describeBar(highestBar))}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTouch}
      style={styles.chart}
    >
      <View style={[styles.plot, { height, paddingLeft: (slotWidth - barWidth) / 2 }]}>
        <BarChart
          data={bars.map((bar) => ({
            value: Math.max((bar.amountCents / maxCents) * height, MIN_BAR_HEIGHT),
            frontColor: getBarColor(bar),
          }))}
          width={width}
          height={height}
          maxValue={height}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          initialSpacing={0}
          endSpacing={0}
          barBorderRadius={Math.min(barWidth / 2, SPACING.sm)}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          yAxisExtraHeight={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      <View style={styles.axis}>
        {bars.map(
          (bar, index) =>
            bar.axisLabel !== null && (
              <Text
                key={bar.title}
                variant="tab"
                color="textMuted"
                align="center"
                style={[styles.axisLabel, { left: (index + 0.5) * slotWidth }]}
              >
                {bar.axisLabel}
              </Text>
            ),
        )}
      </View>
      {selectedBar && (
        <View style={styles.tooltipTrack}>
          <View style={{ flexGrow: selectedIndex }} />
          <Text variant="captionStrong" color="card" isNumeric style={styles.tooltip}>
            {describeBar(selectedBar)}
          </Text>
          <View style={{ flexGrow: bars.length - 1 - selectedIndex }} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { pointerEvents: 'box-only' },
  plot: { overflow: 'hidden' },
  axis: { height: 16, marginTop: 6 },
  axisLabel: { position: 'absolute', width: AXIS_LABEL_WIDTH, marginLeft: -AXIS_LABEL_WIDTH / 2 },
  tooltipTrack: { position: 'absolute', top: -SPACING.md, left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
}));
