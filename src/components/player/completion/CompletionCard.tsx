import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompletionPending } from '@/hooks/useOwnAssignments';
import { useTranslation } from '@/hooks/useTranslation';
import { describeCompletionMetrics } from '@/i18n/describeCompletion';
import type { Assignment } from '@/logic/model/assignment';
import { SPACING } from '@/theme';

import { StatusPill } from '../../task/StatusPill';
import { AppText } from '../../ui/AppText';
import { Card, Divider } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Column, Row } from '../../ui/Flex';
import { Pill } from '../../ui/Pill';

/** The window width that one column of metrics needs, with its share of the margins. */
const MIN_WIDTH_PER_COLUMN = 120;

/** The status, metrics and note of a completed assignment. Test values are listed with the exercises. */
export function CompletionCard({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTimeMs = useCurrentTime();
  const isPending = useIsCompletionPending(assignment);
  const { status, completedAt, completedBy, runResult, runId, note } = assignment;
  const metrics = describeCompletionMetrics(assignment, t, formatter);
  const maxColumnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_WIDTH_PER_COLUMN));
  const rowCount = Math.ceil(metrics.length / maxColumnCount);
  const columnCount = Math.ceil(metrics.length / rowCount);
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
        <Row wrap gap="none" align="flex-start" style={styles.grid}>
          {metrics.map((metric, index) => (
            <View key={metric.label} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
              <Figure {...metric} color={index === 0 ? 'accent' : 'text'} />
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

const styles = StyleSheet.create({ card: { gap: SPACING.md }, grid: { rowGap: SPACING.md } });
