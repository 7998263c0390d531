import { max, maxIndex } from 'd3-array';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { useFormatter } from '@/hooks/useFormatter';
import { applyOpacity, createStyles, SPACING, TYPOGRAPHY, useColors } from '@/theme';

import type { BarSeries } from './BarChartCard';
import { computeAxisTicks, computeBarLayout, estimateLabelWidth } from './barChartLayout';
import { ChartLabel } from './ChartLabel';

const VALUE_LABEL_HEIGHT = 20;
const AXIS_LABEL_HEIGHT = 26;
const BAR_RADIUS = 4;
const EARLIER_BAR_OPACITY = 0.6;

interface BarPlotProps extends BarSeries {
  width: number;
  height: number;
}

export default function BarPlot({ bars, fractionDigits = 0, axisTicks, width, height }: BarPlotProps) {
  const styles = useStyles();
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const ticks = axisTicks ?? computeAxisTicks(max(bars, ({ value }) => value) ?? 0);
  const tickLabels = ticks.map((tick) => formatNumber(tick));
  const axisWidth = estimateLabelWidth(tickLabels) + SPACING.sm;
  const plotWidth = width - axisWidth;
  const { slotWidth, barWidth, labelWidth, labeledIndexes } = computeBarLayout(
    bars.map(({ label }) => label),
    plotWidth,
  );
  const valueWidth = estimateLabelWidth(bars.map(({ value }) => formatNumber(value, fractionDigits)));
  const highestIndex = maxIndex(bars, ({ value }) => value);

  const data = bars.map(({ label, value, color = 'accent' }, index): barDataItem => {
    const isLabeled = labeledIndexes.includes(index);
    return {
      value: value ?? 0,
      frontColor:
        index === bars.length - 1 ? colors[color] : applyOpacity(colors[color], EARLIER_BAR_OPACITY),
      labelComponent: () => isLabeled && <ChartLabel text={label} width={labelWidth} color="textSecondary" />,
      topLabelComponent: () =>
        (valueWidth <= slotWidth || index === highestIndex) && (
          <ChartLabel text={formatNumber(value, fractionDigits)} width={valueWidth} color="text" />
        ),
    };
  });

  return (
    <BarChart
      data={data}
      width={plotWidth}
      height={height - VALUE_LABEL_HEIGHT - AXIS_LABEL_HEIGHT}
      barWidth={barWidth}
      spacing={slotWidth - barWidth}
      initialSpacing={(slotWidth - barWidth) / 2}
      endSpacing={0}
      barBorderTopLeftRadius={BAR_RADIUS}
      barBorderTopRightRadius={BAR_RADIUS}
      topLabelContainerStyle={styles.valueLabel}
      maxValue={ticks.at(-1)}
      noOfSections={ticks.length - 1}
      yAxisLabelTexts={tickLabels}
      yAxisLabelWidth={axisWidth}
      yAxisTextStyle={styles.tickLabel}
      yAxisThickness={0}
      yAxisExtraHeight={VALUE_LABEL_HEIGHT}
      xAxisColor={colors.border}
      rulesColor={colors.surfaceRaised}
      rulesType="solid"
      disablePress
      disableScroll
    />
  );
}

const useStyles = createStyles((colors) => ({
  tickLabel: { ...TYPOGRAPHY.figureSmall, color: colors.textSecondary },
  valueLabel: { top: -VALUE_LABEL_HEIGHT, height: VALUE_LABEL_HEIGHT, justifyContent: 'center' },
}));
