import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { Ref } from 'react';
import { View } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOwnAssignments } from '@/hooks/useOwnAssignments';
import { useScrollTarget } from '@/hooks/useScrollTarget';
import { useTranslation } from '@/hooks/useTranslation';
import {
  ASSIGNMENT_GROUP_NAMES,
  type AssignmentGroups,
  findNextAssignment,
  groupAssignments,
} from '@/logic/player/assignmentGroups';
import { moment } from '@/logic/time';

import { AssignmentSection } from './AssignmentSection';
import { OverduePill } from './OverduePill';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { AchievementOffer } from '../progress/AchievementOffer';
import { StreakPill } from '../progress/StreakPill';
import { Greeting } from '../shell/Greeting';
import { Screen } from '../shell/Screen';
import { FloatingButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { QueryBoundary } from '../ui/QueryBoundary';

interface AssignmentSectionsProps {
  groups: AssignmentGroups;
  currentTimeMs: number;
  overdueRef: Ref<View>;
}

function AssignmentSections({ groups, currentTimeMs, overdueRef }: AssignmentSectionsProps) {
  const { t } = useTranslation();
  const nextAssignment = findNextAssignment(groups);
  return (
    <>
      {!nextAssignment && groups.overdue.length === 0 && (
        <Notice severity="success" title={t('player.caughtUpTitle')} message={t('player.caughtUpMessage')} />
      )}
      {ASSIGNMENT_GROUP_NAMES.map((groupName) => (
        <AssignmentSection
          key={groupName}
          ref={groupName === 'overdue' ? overdueRef : undefined}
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
  const currentTimeMs = useCurrentTime();
  const { scrollRef, originRef, targetRef, scrollToTarget } = useScrollTarget();
  // The device's day, so that a section agrees with the "Today" and "Tomorrow" of its rows.
  const dayEndMs = moment(currentTimeMs).endOf('day').valueOf();
  const groups = groupAssignments(assignmentsResult.data ?? [], currentTimeMs, dayEndMs);
  return (
    <Screen
      isTab
      scrollRef={scrollRef}
      floatingButton={
        <FloatingButton
          icon={Footprints}
          label={t('player.freeRun')}
          onPress={() => router.navigate('/runs/record')}
        />
      }
    >
      <View ref={originRef} collapsable={false}>
        <Greeting
          accessory={
            <>
              <OverduePill count={groups.overdue.length} onPress={scrollToTarget} />
              <StreakPill />
            </>
          }
        />
      </View>
      <NotificationPrompt nextPrompt={<AchievementOffer />} />
      <QueryBoundary result={assignmentsResult}>
        {(assignments) =>
          assignments.length === 0 ? (
            <EmptyState icon={ListChecks} title={t('player.emptyTitle')} message={t('player.emptyMessage')} />
          ) : (
            <AssignmentSections groups={groups} currentTimeMs={currentTimeMs} overdueRef={targetRef} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
