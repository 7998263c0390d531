import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOwnAssignments } from '@/hooks/useOwnAssignments';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import {
  ASSIGNMENT_GROUP_NAMES,
  findNextAssignment,
  groupAssignments,
} from '@/logic/player/assignmentGroups';
import { moment } from '@/logic/time';

import { AssignmentSection } from './AssignmentSection';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { AchievementOffer } from '../progress/AchievementOffer';
import { StreakPill } from '../progress/StreakPill';
import { Greeting } from '../shell/Greeting';
import { Screen } from '../shell/Screen';
import { FloatingButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { QueryBoundary } from '../ui/QueryBoundary';

function AssignmentSections({ assignments }: { assignments: Assignment[] }) {
  const { t } = useTranslation();
  const currentTimeMs = useCurrentTime();
  if (assignments.length === 0)
    return <EmptyState icon={ListChecks} title={t('player.emptyTitle')} message={t('player.emptyMessage')} />;

  // The device's day, so that a section agrees with the "Today" and "Tomorrow" of its rows.
  const groups = groupAssignments(assignments, currentTimeMs, moment(currentTimeMs).endOf('day').valueOf());
  const nextAssignment = findNextAssignment(groups);
  return (
    <>
      {!nextAssignment && groups.overdue.length === 0 && (
        <Notice severity="success" title={t('player.caughtUpTitle')} message={t('player.caughtUpMessage')} />
      )}
      {ASSIGNMENT_GROUP_NAMES.map((groupName) => (
        <AssignmentSection
          key={groupName}
          groupName={groupName}
          assignments={groups[groupName]}
          nextAssignment={nextAssignment}
          currentTimeMs={currentTimeMs}
        />
      ))}
    </>
  );
}

export function PlayerTasksScreen() {
  const { t } = useTranslation();
  const assignmentsResult = useOwnAssignments();
  return (
    <Screen
      isTab
      floatingButton={
        <FloatingButton
          icon={Footprints}
          label={t('player.freeRun')}
          onPress={() => router.navigate('/runs/record')}
        />
      }
    >
      <Greeting accessory={<StreakPill />} />
      <NotificationPrompt />
      <AchievementOffer />
      <QueryBoundary result={assignmentsResult}>
        {(assignments) => <AssignmentSections assignments={assignments} />}
      </QueryBoundary>
    </Screen>
  );
}
