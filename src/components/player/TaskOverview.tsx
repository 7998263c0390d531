import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import { getDisplayStatus } from '@/logic/status';

import { ReviewCard } from './ReviewCard';
import { KindLabel } from '../task/KindLabel';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';

/** The header can truncate a longer title, so it is repeated in full. */
const MAX_HEADER_TITLE_LENGTH = 40;

/** The top of Task Detail: kind, due time, instructions and the staff's reply. */
export function TaskOverview({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTimeMs = useCurrentTime();
  const { timeZone } = useActiveTeam();
  const { dueAt, completedAt, latestReview } = assignment;
  const { title, kind, description, painLimit } = assignment.taskContent;
  const status = getDisplayStatus(assignment);
  const isOverdue = (status === 'open' || status === 'missed') && dueAt < currentTimeMs;
  return (
    <Column>
      <Row wrap justify="space-between">
        <KindLabel kind={kind} />
        <AppText color={isOverdue ? 'missed' : 'textSecondary'}>
          {t(isOverdue ? 'player.wasDue' : 'player.due', {
            dueAt: formatter.formatDueAt(dueAt, timeZone, currentTimeMs),
          })}
        </AppText>
      </Row>
      {title.length > MAX_HEADER_TITLE_LENGTH && <AppText variant="heading">{title}</AppText>}
      {(status === 'missed' || status === 'excused') && (
        <Notice
          severity={status === 'missed' ? 'warning' : 'info'}
          title={t(`common.statuses.${status}`)}
          message={t(`player.statusHints.${assignment.excusal?.isRescheduled ? 'rescheduled' : status}`)}
        />
      )}
      {description !== '' && <AppText selectable>{description}</AppText>}
      {painLimit !== null && completedAt === null && (
        <Notice
          icon={HeartPulse}
          title={t('player.pain.limit', { limit: painLimit })}
          message={t('player.pain.physio')}
        />
      )}
      {latestReview && <ReviewCard review={latestReview} currentTimeMs={currentTimeMs} />}
    </Column>
  );
}
