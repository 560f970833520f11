import { useDeferredValue, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { createStylesHook } from '@/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/theme/dimensions';
import { sumBy } from '@/utils/numbers';
import { capitalizeText, joinDetails } from '@/utils/text';

import { BarPlot, type AmountBar } from './BarPlot';
import { Deferred } from './Deferred';
import { Text } from './Text';

const AXIS_GAP = 6;
const AXIS_HEIGHT = 16;
const AXIS_LABEL_WIDTH = 44;

interface Props {
  title: string;
  bars: readonly AmountBar[];
  dateStyle: 'weekdayDayMonth' | 'month';
  height: number;
}

/** A bar chart as wide as a card's content. A tap shows the nearest bar's period and amount. */
export function AmountChart({ title, bars, dateStyle, height }: Props): ReactNode {
  // A chart is the slowest part of a screen, so it mounts and updates after the figures around it.
  const deferredBars = useDeferredValue(bars);
  return (
    <View style={{ height: height + AXIS_GAP + AXIS_HEIGHT }}>
      <Deferred>
        <ChartContent title={title} bars={deferredBars} dateStyle={dateStyle} height={height} />
      </Deferred>
    </View>
  );
}

function ChartContent({ title, bars, dateStyle, height }: Props): ReactNode {
  const styles = useStyles();
  const { common } = useMessages();
  const { formatDate, formatMoney } = useFormatters();
  const { cardContentWidth: width } = useLayout();
  const [selectedDate, setSelectedDate] = useState<string>();

  const slotWidth = width / bars.length;
  const selectedIndex = bars.findIndex((bar) => bar.date === selectedDate);
  const selectedBar = bars[selectedIndex];
  const highestBar = bars.reduce((highest, bar) =>
    bar.amountCents > highest.amountCents ? bar : highest,
  );
  const total = formatMoney(sumBy(bars, (bar) => bar.amountCents));

  function describeBar(bar: AmountBar): string {
    return joinDetails(
      capitalizeText(formatDate(bar.date, dateStyle)),
      formatMoney(bar.amountCents),
    );
  }

  // A bar is narrower than a fingertip, so the whole chart is the touch target.
  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    const bar = bars[Math.floor(nativeEvent.locationX / slotWidth)];
    setSelectedDate(bar === selectedBar ? undefined : bar?.date);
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
      <BarPlot bars={bars} selectedDate={selectedDate} width={width} height={height} />
      <View style={styles.axis}>
        {bars.map(
          (bar, index) =>
            bar.axisLabel !== null && (
              <Text
                key={bar.date}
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
  axis: { height: AXIS_HEIGHT, marginTop: AXIS_GAP },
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
