import type { Href } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import type { PagedResult } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import type { Assignment } from '@/logic/model/assignment';
import { sortByValue } from '@/logic/sorting';
import { isCompletedStatus } from '@/logic/status';

import { AssignmentStatusRow } from './AssignmentStatusRow';
import { EmptyCard } from '../ui/EmptyCard';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';

interface TaskHistorySectionProps {
  history: PagedResult<Assignment>;
  getHref(assignment: Assignment): Href;
}

function getHistoryTime({ completedAt, dueAt }: Assignment): number {
  return completedAt ?? dueAt;
}

/** The assignments that are past due or completed, by day of completion, with the due date where it differs. */
export function TaskHistorySection({ history, getHref }: TaskHistorySectionProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatter();
  const currentTimeMs = useCurrentTime();
  const assignments = sortByValue(
    (history.result.data ?? []).filter(
      ({ status, dueAt }) => dueAt <= currentTimeMs || isCompletedStatus(status),
    ),
    getHistoryTime,
    'descending',
  );

  function renderAssignment(assignment: Assignment) {
    const { id, dueAt, effort } = assignment;
    const day = formatDay(getHistoryTime(assignment), currentTimeMs);
    const caption = joinParts([
      day,
      day !== formatDay(dueAt, currentTimeMs) && t('progress.tasks.dueDate', { date: formatDate(dueAt) }),
      effort && t('progress.tasks.effort', { effort }),
    ]);
    return (
      <AssignmentStatusRow key={id} assignment={assignment} caption={caption} href={getHref(assignment)} />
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
