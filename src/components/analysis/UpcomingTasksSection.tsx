import type { Href } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import { sortByValue } from '@/logic/sorting';

import { AssignmentStatusRow } from '../progress/AssignmentStatusRow';
import { EmptyCard } from '../ui/EmptyCard';
import { PagedList } from '../ui/PagedList';
import { Section } from '../ui/Section';

const INITIAL_ROW_COUNT = 3;

interface UpcomingTasksSectionProps {
  assignments: readonly Assignment[];
  getHref(assignment: Assignment): Href;
}

/** The assignments that are neither due yet nor completed, earliest first. */
export function UpcomingTasksSection({ assignments, getHref }: UpcomingTasksSectionProps) {
  const { t } = useTranslation();
  const { formatDueAt } = useFormatter();
  const { timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const upcomingAssignments = sortByValue(
    assignments.filter(({ status, dueAt }) => status === 'open' && dueAt > currentTimeMs),
    ({ dueAt }) => dueAt,
  );
  return (
    <Section title={t('analysis.player.upcoming')}>
      {upcomingAssignments.length === 0 ? (
        <EmptyCard icon={CalendarClock} message={t('analysis.player.noUpcoming')} />
      ) : (
        <PagedList
          items={upcomingAssignments}
          initialCount={INITIAL_ROW_COUNT}
          renderItem={(assignment) => (
            <AssignmentStatusRow
              key={assignment.id}
              assignment={assignment}
              caption={formatDueAt(assignment.dueAt, timeZone, currentTimeMs)}
              href={getHref(assignment)}
            />
          )}
        />
      )}
    </Section>
  );
}
