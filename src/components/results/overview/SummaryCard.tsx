import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import {
  describeMetricChange,
  describeMetricName,
  describeMetricValue,
  formatMetricValue,
} from '@/i18n/describeMetric';
import { describeMedianLabel } from '@/i18n/describeResult';
import { joinParts } from '@/i18n/describeTask';
import type { RowFilter } from '@/logic/results/resultRows';
import type { ResultSummary, TeamMedian } from '@/logic/results/resultSummary';
import { SPACING, TYPOGRAPHY } from '@/theme';

import { StatusFilters } from './StatusFilters';
import { RatioBar } from '../../task/RatioBar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/Flex';
import { ChangeText } from '../ChangeText';

interface SummaryCardProps {
  summary: ResultSummary;
  filter: RowFilter;
  onFilter(filter: RowFilter): void;
}

export const SummaryCard = memo(function SummaryCard({ summary, filter, onFilter }: SummaryCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWideLayout();
  const { counts, ratio, previousRatio, medians, keyMetric } = summary;
  const isHeadline = ({ metric }: TeamMedian) => metric === keyMetric || metric.key === 'effort';
  const otherMedians = medians.filter((median) => !isHeadline(median) && median.value !== undefined);

  function describeMedian({ metric, value, change }: TeamMedian): string {
    const text = `${describeMetricName(metric, t)} ${describeMetricValue(metric, value, t, formatter)}`;
    return change?.difference ? `${text} (${describeMetricChange(metric, change, t, formatter)})` : text;
  }

  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <Row align="flex-start">
        <View style={styles.ratio}>
          <View accessible role="group" aria-label={t('results.ratioLabel', { ...ratio })}>
            <AppText variant="figureLarge" color="accent" style={styles.ratioText}>
              {ratio.completedCount}
              <AppText variant="figureMedium" color="textSecondary">{`/${ratio.totalCount}`}</AppText>
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('results.completed')}
            </AppText>
          </View>
          {previousRatio && (
            <AppText variant="figureSmall" color="textSecondary">
              {t('results.previousRatio', { ...previousRatio })}
            </AppText>
          )}
        </View>
        {medians.filter(isHeadline).map(({ metric, value, change }) => (
          <View key={metric.id} style={styles.median}>
            <Figure
              value={formatMetricValue(metric, value, formatter)}
              label={describeMedianLabel(metric, t)}
            />
            <ChangeText metric={metric} change={change} />
          </View>
        ))}
      </Row>
      {otherMedians.length > 0 && (
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {t('results.otherMedians', { medians: joinParts(otherMedians.map(describeMedian)) })}
        </AppText>
      )}
      <View>
        <RatioBar counts={counts} />
        <StatusFilters counts={counts} filter={filter} onFilter={onFilter} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  wideCard: { flex: 1, justifyContent: 'space-between', paddingTop: SPACING.lg },
  ratio: { flexGrow: 1, minWidth: '28%' },
  ratioText: { minHeight: TYPOGRAPHY.figureLarge.lineHeight },
  median: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '28%',
    marginTop: TYPOGRAPHY.figureLarge.lineHeight - TYPOGRAPHY.figureMedium.lineHeight,
  },
});
