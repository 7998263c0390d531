import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { formatMetricValue } from '@/i18n/describeMetric';
import { describeMedianLabel, describeMetricHeading } from '@/i18n/describeResult';
import type { RowFilter } from '@/logic/results/resultRows';
import { hasOneAssignee, isHeadlineMetric, type ResultSummary } from '@/logic/results/resultSummary';
import { SPACING, TYPOGRAPHY } from '@/theme';

import { SecondaryMedians } from './SecondaryMedians';
import { StatusFilters } from './StatusFilters';
import { RatioBar } from '../../task/RatioBar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/Flex';
import { ChangeText } from '../ChangeText';

/** With less room beside the ratio, the medians move under it. */
const MIN_MEDIANS_WIDTH = 140;

interface SummaryCardProps {
  summary: ResultSummary;
  filter: RowFilter;
  onFilter(filter: RowFilter): void;
}

export const SummaryCard = memo(function SummaryCard({ summary, filter, onFilter }: SummaryCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWideLayout();
  const { counts, ratio, previousRatio, medians } = summary;
  const describeLabel = hasOneAssignee(summary) ? describeMetricHeading : describeMedianLabel;
  const headlineMedians = medians.filter(({ metric }) => isHeadlineMetric(metric, summary.keyMetric));
  return (
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <Row align="flex-start" wrap style={styles.figures}>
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
        <Row align="flex-start" style={styles.medians}>
          {headlineMedians.map(({ metric, value, change }) => (
            <View key={metric.id} style={styles.median}>
              <Figure value={formatMetricValue(metric, value, formatter)} label={describeLabel(metric, t)} />
              <ChangeText metric={metric} change={change} />
            </View>
          ))}
        </Row>
      </Row>
      {isWide && <SecondaryMedians summary={summary} />}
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
  figures: { rowGap: 0 },
  ratio: { flexGrow: 1 },
  ratioText: { minHeight: TYPOGRAPHY.figureLarge.lineHeight },
  medians: {
    flexGrow: 1.5,
    flexBasis: MIN_MEDIANS_WIDTH,
    marginTop: TYPOGRAPHY.figureLarge.lineHeight - TYPOGRAPHY.figureMedium.lineHeight,
  },
  median: { flex: 1 },
});
