import { type Href, router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import type { PagedResult } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import type { Assignment } from '@/logic/model/assignment';
import { sortByValue } from '@/logic/sorting';
import { getDisplayStatus, isCompletedStatus } from '@/logic/status';

import { KindTile } from '../task/KindLabel';
import { AppText } from '../ui/AppText';
import { EmptyCard } from '../ui/EmptyCard';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';

interface TaskHistorySectionProps {
  history: PagedResult<Assignment>;
  getHref(assignment: Assignment): Href;
}

function getHistoryTime({ completedAt, dueAt }: Assignment): number {
  return completedAt ?? dueAt;
}

/** The assignments that are past due or completed, dated as on the Tasks tab. */
export function TaskHistorySection({ history, getHref }: TaskHistorySectionProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const currentTimeMs = useCurrentTime();
  const assignments = sortByValue(
    (history.result.data ?? []).filter(
      ({ status, dueAt }) => dueAt <= currentTimeMs || isCompletedStatus(status),
    ),
    getHistoryTime,
    'descending',
  );

  function renderAssignment(assignment: Assignment) {
    const { id, taskContent, effort } = assignment;
    const day = formatDay(getHistoryTime(assignment), currentTimeMs);
    const status = getDisplayStatus(assignment);
    return (
      <ListRow
        key={id}
        title={taskContent.title}
        leading={<KindTile kind={taskContent.kind} />}
        subtitle={
          <AppText variant="caption" color="textSecondary">
            <AppText variant="captionBold" color={status}>
              {t(`common.statuses.${status}`)}
            </AppText>
            {` · ${joinParts([day, effort && t('progress.tasks.effort', { effort })])}`}
          </AppText>
        }
        onPress={() => router.push(getHref(assignment))}
      />
    );
  }

  return (
    <Section title={t('progress.tasks.title')}>
      {assignments.length === 0 ? (
        <EmptyCard icon={ListChecks} message={t('progress.tasks.empty')} />
      ) : (
        <PagedList items={assignments} source={history} renderItem={renderAssignment} />
      )}
    </Section>
  );
}
