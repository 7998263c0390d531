import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pause from 'lucide-react-native/icons/pause';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { useReviewerName } from '@/hooks/player/useReviewerName';
import { useSessionDraft } from '@/hooks/player/useSessionDraft';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompletionPending } from '@/hooks/useOwnAssignments';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import { describeWorkload } from '@/i18n/describeWorkload';
import type { Assignment } from '@/logic/model/assignment';
import { getDisplayStatus } from '@/logic/status';
import { getFirstName } from '@/logic/text';

import { KindTile } from '../task/KindLabel';
import { StatusPill } from '../task/StatusPill';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon, type IconComponent } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

function RowAnnotation({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row gap="xs">
      <Icon icon={icon} color="accent" size={13} />
      <AppText variant="caption" color="accent" numberOfLines={1}>
        {text}
      </AppText>
    </Row>
  );
}

function ReviewAnnotation({ review }: { review: NonNullable<Assignment['latestReview']> }) {
  const { t } = useTranslation();
  const name = getFirstName(useReviewerName(review.authorId));
  return review.text ? (
    <RowAnnotation icon={MessageCircle} text={t('player.replyPreview', { name, text: review.text })} />
  ) : (
    <RowAnnotation icon={ThumbsUp} text={t('player.seenBy', { name })} />
  );
}

export function AssignmentRow({
  assignment,
  currentTimeMs,
}: {
  assignment: Assignment;
  currentTimeMs: number;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const isPending = useIsCompletionPending(assignment);
  const { canResume } = useSessionDraft(assignment);
  const { taskContent, dueAt, completedAt, latestReview } = assignment;
  const status = getDisplayStatus(assignment);
  const captionParts =
    completedAt === null
      ? [
          formatter.formatDueAt(dueAt, timeZone, currentTimeMs),
          status === 'open' && describeWorkload(taskContent, t, formatter),
        ]
      : [
          formatter.formatDay(completedAt, currentTimeMs),
          assignment.effort && t('progress.tasks.effort', { effort: assignment.effort }),
          assignment.completedBy === 'staff' && t('player.enteredByStaff'),
        ];
  return (
    <ListRow
      title={taskContent.title}
      leading={<KindTile kind={taskContent.kind} />}
      subtitle={
        <>
          <AppText variant="caption" color="textSecondary">
            {joinParts(captionParts)}
          </AppText>
          {latestReview && <ReviewAnnotation review={latestReview} />}
          {canResume && <RowAnnotation icon={Pause} text={t('player.session.inProgress')} />}
          {isPending && <RowAnnotation icon={CloudUpload} text={t('common.waitingForUpload')} />}
        </>
      }
      {...(status !== 'open' && status !== 'done' && { trailing: <StatusPill status={status} /> })}
      onPress={() => router.navigate(`/assignments/${assignment.id}`)}
    />
  );
}
