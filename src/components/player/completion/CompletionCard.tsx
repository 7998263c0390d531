import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompletionPending } from '@/hooks/useOwnAssignments';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricName, describeMetricUnit, formatMetricValue } from '@/i18n/describeMetric';
import { joinParts } from '@/i18n/describeTask';
import type { Assignment } from '@/logic/model/assignment';
import { indexById } from '@/logic/objects';
import { createResultMetric, getMetricValue, listTaskMetrics } from '@/logic/results/resultMetrics';
import { SPACING } from '@/theme';

import { StatusPill } from '../../task/StatusPill';
import { AppText } from '../../ui/AppText';
import { Card, Divider } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Column, Row } from '../../ui/Flex';
import { Pill } from '../../ui/Pill';

/** The status, metrics and note of a completed assignment. Test values are listed with the exercises. */
export function CompletionCard({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTimeMs = useCurrentTime();
  const isPending = useIsCompletionPending(assignment);
  const { status, completedAt, completedBy, runResult, runId, note } = assignment;
  const metricsById = indexById([
    ...listTaskMetrics(assignment.taskContent),
    createResultMetric('durationSec'),
  ]);
  const metrics = [...metricsById.values()].filter(
    (metric) => metric.key !== 'test' && getMetricValue(assignment, metric) !== undefined,
  );
  return (
    <Card style={styles.card}>
      <Row wrap>
        <StatusPill status={status} />
        {completedAt !== null && (
          <AppText variant="caption" color="textSecondary">
            {formatter.formatDayAndTime(completedAt, currentTimeMs)}
          </AppText>
        )}
        {completedBy === 'staff' && <Pill color="textSecondary" label={t('player.enteredByStaff')} />}
        {runResult && !runId && <Pill color="textSecondary" label={t('player.run.selfReported')} />}
        {isPending && <Pill icon={CloudUpload} label={t('common.waitingForUpload')} />}
      </Row>
      {metrics.length === 0 ? (
        <AppText color="textSecondary">{t('player.completion.noFigures')}</AppText>
      ) : (
        <Row wrap gap="md" align="flex-start">
          {metrics.map((metric, index) => (
            <View key={metric.id} style={styles.figure}>
              <Figure
                color={index === 0 ? 'accent' : 'text'}
                value={formatMetricValue(metric, getMetricValue(assignment, metric), formatter)}
                label={joinParts([describeMetricName(metric, t), describeMetricUnit(metric, t)])}
              />
            </View>
          ))}
        </Row>
      )}
      {note !== '' && (
        <>
          <Divider />
          <Column gap="none">
            <AppText variant="caption" color="textSecondary">
              {t('player.completion.note')}
            </AppText>
            <AppText>{note}</AppText>
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md }, figure: { flexGrow: 1, minWidth: '20%' } });
