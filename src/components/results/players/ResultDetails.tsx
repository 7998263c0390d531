import { View } from 'react-native';

import { useAssignment } from '@/hooks/results/useAssignment';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricHeading, formatResultValue } from '@/i18n/describeResult';
import type { Review } from '@/logic/model/review';
import { getMetricValue, type ResultMetric } from '@/logic/results/resultMetrics';
import { computeAttemptChange, type ResultRow } from '@/logic/results/resultRows';
import { useIsOffline } from '@/store/syncState';
import { createStyles, SPACING } from '@/theme';

import { PlanComparison } from './PlanComparison';
import { ResultActions } from './ResultActions';
import { ResultMessages } from './ResultMessages';
import { AppText } from '../../ui/AppText';
import { Figure } from '../../ui/Figure';
import { Column, Row } from '../../ui/Flex';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { ChangeText } from '../ChangeText';

interface ResultDetailsProps {
  row: ResultRow;
  metrics: readonly ResultMetric[];
  /** A review of this result that the server may not have applied yet. */
  localReview: Review | undefined;
  /** Called with the text of the user's own earlier reply, or an empty string. */
  onReply(sentText: string): void;
}

/** What an open row shows. Its assignment is read only now, for the note, the sets and the review. */
export function ResultDetails({ row, metrics, localReview, onReply }: ResultDetailsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const isOffline = useIsOffline();
  const { userId } = useActiveTeam();
  const { result } = row;
  const { data: assignment, error, retryQuery } = useAssignment(result.assignmentId);
  const review = localReview ?? assignment?.latestReview ?? null;
  const sentText = review?.authorId === userId ? review.text : '';
  const isAbsent = result.status === 'excused' && Boolean(assignment?.excusal?.absenceId);
  const knownMetrics = metrics.filter((metric) => getMetricValue(result, metric) !== undefined);
  const hasReport = result.completedBy === 'player';
  const hasTests = knownMetrics.some(({ key }) => key === 'test');

  function renderComparison() {
    if (assignment !== undefined) return assignment && <PlanComparison assignment={assignment} />;
    if (!error && !isOffline) return result.metrics && <Skeleton cardCount={1} />;
    return (
      <Notice
        message={t('results.details.unavailable')}
        action={error ? { label: t('common.retry'), onPress: retryQuery } : undefined}
      />
    );
  }

  return (
    <Column style={[styles.details, isWide && styles.wideDetails]}>
      {hasReport && (
        <Column fill={isWide}>
          {knownMetrics.length > 0 ? (
            <Row align="flex-start" wrap style={styles.figures}>
              {knownMetrics.map((metric) => (
                <View key={metric.id} style={[styles.figure, hasTests && styles.halfFigure]}>
                  <Figure
                    value={formatResultValue(result, metric, formatter)}
                    label={describeMetricHeading(metric, t)}
                  />
                  <ChangeText metric={metric} change={computeAttemptChange(row, metric)} />
                </View>
              ))}
            </Row>
          ) : (
            <AppText color="textSecondary">{t('results.details.noValues')}</AppText>
          )}
          {isWide && renderComparison()}
        </Column>
      )}
      <Column fill={isWide}>
        {isAbsent && <AppText color="textSecondary">{t('results.details.away')}</AppText>}
        <ResultMessages row={row} note={assignment?.note ?? result.notePreview} review={review} />
        <ResultActions
          row={row}
          isAbsent={isAbsent}
          hasOwnReply={sentText !== ''}
          onReply={() => onReply(sentText)}
        />
      </Column>
      {/* Last on a phone, where up to 30 exercises would push the note and the actions off the screen. */}
      {hasReport && !isWide && renderComparison()}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  details: {
    padding: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  wideDetails: { flexDirection: 'row', gap: SPACING.xxl, padding: SPACING.lg },
  figures: { columnGap: SPACING.lg },
  figure: { flexGrow: 1, maxWidth: '100%' },
  halfFigure: { flexBasis: '40%' },
}));
