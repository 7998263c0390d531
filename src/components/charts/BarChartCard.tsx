import { max, maxIndex } from 'd3-array';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { useFormatter } from '@/hooks/useFormatter';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { applyOpacity, type ColorName, createStyles, SPACING, TYPOGRAPHY, useColors } from '@/theme';

import { computeAxisTicks, computeBarLayout, estimateLabelWidth } from './barChartLayout';
import { ChartLabel } from './ChartLabel';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyCard';

const PLOT_HEIGHT = 108;
const VALUE_LABEL_HEIGHT = 20;
const CHART_HEIGHT = PLOT_HEIGHT + VALUE_LABEL_HEIGHT + 26;
const BAR_RADIUS = 4;
const EARLIER_BAR_OPACITY = 0.6;

export interface ChartBar {
  label: string;
  /** null is unknown. */
  value: number | null;
  /** The bar in words, for the chart's text alternative. */
  description: string;
  color?: ColorName;
}

interface BarChartCardProps {
  /** Names the values, their unit and the horizontal axis: "Kilometres per week". */
  caption: string;
  /** Earliest first; the last one is highlighted. */
  bars: readonly ChartBar[];
  fractionDigits?: number;
  /** A fixed scale, evenly spaced from 0. */
  axisTicks?: readonly number[];
  /** Replaces the chart when there are no bars. */
  emptyMessage?: string;
}

function Plot({ bars, fractionDigits = 0, axisTicks, width }: BarChartCardProps & { width: number }) {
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
      height={PLOT_HEIGHT}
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

export function BarChartCard(props: BarChartCardProps) {
  const { caption, bars, emptyMessage = caption } = props;
  const styles = useStyles();
  const { width, onLayout } = useMeasuredWidth();
  if (bars.length === 0) return <EmptyCard icon={ChartColumn} message={emptyMessage} />;
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={[caption, ...bars.map(({ description }) => description)].join('. ')}
        onLayout={onLayout}
        style={styles.chart}
      >
        {width > 0 && <Plot {...props} width={width} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { height: CHART_HEIGHT },
  tickLabel: { ...TYPOGRAPHY.figureSmall, color: colors.textSecondary },
  valueLabel: { top: -VALUE_LABEL_HEIGHT, height: VALUE_LABEL_HEIGHT, justifyContent: 'center' },
}));
