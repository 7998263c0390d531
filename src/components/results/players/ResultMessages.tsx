import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet } from 'react-native';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUploadPending } from '@/hooks/usePendingWrites';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { formatResultTime } from '@/i18n/describeResult';
import { joinParts } from '@/i18n/describeTask';
import type { Review } from '@/logic/model/review';
import { getReviewId, getTeamDocumentPath } from '@/logic/paths';
import type { ResultRow } from '@/logic/results/resultRows';
import { getFirstName } from '@/logic/text';
import { type ColorName, SPACING } from '@/theme';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';

type ShownReview = Pick<Review, 'authorId' | 'text' | 'createdAt'>;

function Message({ caption, text, color }: { caption: string; text: string; color: ColorName }) {
  return (
    <Card stripColor={color} style={styles.message}>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

function ReviewMessage({ row: { result }, review }: { row: ResultRow; review: ShownReview }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { teamId } = useActiveTeam();
  const isPending = useIsUploadPending(
    getTeamDocumentPath(teamId, 'reviews', getReviewId(result.assignmentId, review.authorId)),
  );
  const author = useRoster().data?.membershipsByUserId.get(review.authorId);
  const caption = joinParts([
    t(review.text ? 'results.review.replyFrom' : 'results.review.acknowledgedBy', {
      name: author ? getFirstName(author.displayName) : t('common.roles.coach'),
    }),
    isPending ? t('common.waitingForUpload') : formatResultTime(review.createdAt, result.dueAt, formatter),
  ]);
  if (review.text) return <Message caption={caption} text={review.text} color="accent" />;
  return (
    <Row>
      <Icon icon={CheckCheck} color="done" size={16} />
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </Row>
  );
}

interface ResultMessagesProps {
  row: ResultRow;
  note: string | undefined;
  review: ShownReview | null;
}

/** The player's note and the latest review. */
export function ResultMessages({ row, note, review }: ResultMessagesProps) {
  const { t } = useTranslation();
  return (
    <>
      {note ? (
        <Message
          caption={t('results.details.noteFrom', { name: getFirstName(row.name) })}
          text={note}
          color={row.result.kind}
        />
      ) : null}
      {review && <ReviewMessage row={row} review={review} />}
    </>
  );
}

const styles = StyleSheet.create({ message: { gap: 2, paddingVertical: SPACING.md } });
