import { extent } from 'd3-array';
import { memo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricName, describeMetricValue, formatMetricValue } from '@/i18n/describeMetric';
import { joinParts } from '@/i18n/describeTask';
import { getMetricTarget, getMetricValue } from '@/logic/results/resultMetrics';
import type { ResultRow } from '@/logic/results/resultRows';
import type { ResultSummary } from '@/logic/results/resultSummary';
import { createStyles, SPACING, useColors } from '@/theme';

import { ComparisonMarkers, MARKER_SIZE } from './ComparisonMarkers';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';

const LINE_WIDTH = 2;

interface ComparisonChartProps {
  summary: ResultSummary;
  rows: readonly ResultRow[];
  sortedColumnId: string;
  highlightedPlayerId: string | null;
}

/** Every player against the team median and the target, in the sorted metric or else the first with values. */
export const ComparisonChart = memo(function ComparisonChart({
  summary: {
    medians,
    occurrence: { taskContent },
  },
  rows,
  sortedColumnId,
  highlightedPlayerId,
}: ComparisonChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const colors = useColors();
  const { size, handleLayout } = useLayoutSize();
  const plotWidth = size?.width ?? 0;
  const knownMedians = medians.filter(({ value }) => value !== undefined);
  const median = knownMedians.find(({ metric }) => metric.id === sortedColumnId) ?? knownMedians[0];
  if (!median) return null;
  const { metric } = median;

  const points = rows.flatMap(({ playerId, name, result }) => {
    const value = getMetricValue(result, metric);
    return value === undefined ? [] : [{ playerId, name, value }];
  });
  const isLimit = metric.key === 'pain';
  const referenceLines = (
    [
      { type: 'median', color: 'accent', value: median.value },
      {
        type: isLimit ? 'limit' : 'target',
        color: isLimit ? 'missed' : 'done',
        value: getMetricTarget(metric, taskContent),
      },
    ] as const
  ).flatMap(({ type, color, value }) =>
    value === undefined
      ? []
      : [
          {
            color,
            value,
            label: t(`results.chart.${type}`, { value: formatMetricValue(metric, value, formatter) }),
          },
        ],
  );

  const [axisStart = 0, axisEnd = 0] = extent([...points, ...referenceLines], ({ value }) => value);
  const axisValues = [...new Set([axisStart, axisEnd])];
  const getX = (value: number) =>
    MARKER_SIZE / 2 +
    (plotWidth - MARKER_SIZE) * (axisEnd === axisStart ? 0.5 : (value - axisStart) / (axisEnd - axisStart));

  const describeValue = (value: number | undefined) => describeMetricValue(metric, value, t, formatter);
  const [minimum, maximum] = extent(points, ({ value }) => value).map(describeValue);
  const metricName = describeMetricName(metric, t);
  const description = joinParts([
    t('results.chart.description', {
      metric: metricName,
      players: t('common.playerCount', { count: points.length }),
      minimum,
      maximum,
    }),
    ...referenceLines.map(({ label }) => label),
  ]);

  return (
    <Card style={styles.card}>
      <Column accessible role="img" aria-label={description} gap="xs">
        <Row wrap style={styles.legend}>
          <AppText variant="captionBold" numberOfLines={1} style={styles.title}>
            {metricName}
          </AppText>
          {referenceLines.map(({ color, label }) => (
            <Row key={color} gap="xs">
              <View style={[styles.legendLine, { backgroundColor: colors[color] }]} />
              <AppText variant="caption" color={color}>
                {label}
              </AppText>
            </Row>
          ))}
        </Row>
        <View style={styles.plot} onLayout={handleLayout}>
          {/* Offset by one line width, so that both lines show when the median equals the target. */}
          {plotWidth > 0 &&
            referenceLines.map(({ color, value }, index) => (
              <View
                key={color}
                style={[
                  styles.line,
                  {
                    left: getX(value) + (index - referenceLines.length / 2) * LINE_WIDTH,
                    backgroundColor: colors[color],
                  },
                ]}
              />
            ))}
          <ComparisonMarkers
            points={plotWidth > 0 ? points : []}
            assigneeCount={rows.length}
            getX={getX}
            color={taskContent.kind}
            highlightedPlayerId={highlightedPlayerId}
          />
        </View>
        <Row justify={axisValues.length > 1 ? 'space-between' : 'center'}>
          {axisValues.map((value) => (
            <AppText key={value} variant="figureSmall" color="textSecondary">
              {describeValue(value)}
            </AppText>
          ))}
        </Row>
      </Column>
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: SPACING.sm },
  legend: { rowGap: 0, columnGap: SPACING.md },
  title: { flexGrow: 1 },
  legendLine: { width: LINE_WIDTH, height: SPACING.md },
  plot: { paddingVertical: 2, borderBottomWidth: 1, borderColor: colors.border },
  line: { position: 'absolute', top: 0, bottom: -SPACING.xs, width: LINE_WIDTH },
}));
