import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';

import { usePeriod } from '@/hooks/analysis/usePeriod';
import { usePlayerAssignmentHistory } from '@/hooks/analysis/usePlayerAssignmentHistory';
import { usePersonalBests } from '@/hooks/progress/usePersonalBests';
import { useRunHistory } from '@/hooks/progress/useRunHistory';
import { useFormatter } from '@/hooks/useFormatter';
import { combineQueryResults } from '@/hooks/useLiveQuery';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { describeLoadSpike } from '@/i18n/describeLoadSpike';
import type { Assignment } from '@/logic/model/assignment';
import { isActivePlayer, type Membership } from '@/logic/model/team';
import { findLoadSpike } from '@/logic/statistics/loadSpike';
import type { PeriodDayCount } from '@/logic/statistics/periods';
import { computeWeeklyVolumes, listSessions } from '@/logic/statistics/volume';

import { AbsencesSection } from './AbsencesSection';
import { AssignTaskButton } from './AssignTaskButton';
import { KindRatesSection } from './KindRatesSection';
import { PainTrendSection } from './PainTrendSection';
import { PeriodControl } from './PeriodControl';
import { UpcomingTasksSection } from './UpcomingTasksSection';
import { WeeklyVolumeSection } from '../charts/WeeklyVolumeSection';
import { ExerciseProgressSection } from '../progress/ExerciseProgressSection';
import { PersonalBestsSection } from '../progress/PersonalBestsSection';
import { ProgressSummary } from '../progress/ProgressSummary';
import { RunHistorySection } from '../progress/RunHistorySection';
import { SectionColumns } from '../progress/SectionColumns';
import { TaskHistorySection } from '../progress/TaskHistorySection';
import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { Avatar } from '../ui/Avatar';
import { Notice } from '../ui/Notice';
import { QueryBoundary, QueryFallback } from '../ui/QueryBoundary';

function PlayerSections({
  membership,
  initialDayCount,
}: {
  membership: Membership;
  initialDayCount: PeriodDayCount;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { userId, teamId, joinedAt } = membership;
  const isActive = isActivePlayer(membership);
  // The rules close a player's runs to staff when the player leaves.
  const runScope = isActive ? { userId, teamId } : null;
  const [dayCount, setDayCount] = useState(initialDayCount);
  const period = usePeriod(dayCount);
  const assignmentHistory = usePlayerAssignmentHistory(userId, period.weeksStartMs);
  const runHistory = useRunHistory(runScope, period.weeksStartMs);
  const result = combineQueryResults({
    assignments: assignmentHistory.result,
    runs: runHistory.result,
    bests: usePersonalBests(runScope),
  });
  if (!result.data || result.error) return <QueryFallback result={result} />;

  const { assignments, runs, bests } = result.data;
  const freeRuns = runs.filter((run) => run.free);
  const sessions = listSessions(assignments, freeRuns);
  const volumes = computeWeeklyVolumes(sessions, period.weeks);
  const loadSpike = isActive && findLoadSpike({ joinedAt, assignments, sessions }, period.weeks);
  const getResultsHref = ({ occurrenceId }: Assignment) =>
    `/results/${occurrenceId}?playerId=${userId}` as const;
  return (
    <>
      {!isActive && <Notice title={t('common.formerPlayer')} message={t('analysis.player.formerPlayer')} />}
      {loadSpike && (
        <Notice severity="warning" icon={TrendingUp} message={describeLoadSpike(loadSpike, t, formatter)} />
      )}
      <SectionColumns
        primary={
          <>
            <PeriodControl value={dayCount} onChange={setDayCount} />
            <ProgressSummary assignments={assignments} period={period} />
            {isActive && <UpcomingTasksSection assignments={assignments} getHref={getResultsHref} />}
            <KindRatesSection assignments={assignments} period={period} />
            <WeeklyVolumeSection volumes={volumes} />
            <PainTrendSection assignments={assignments} />
            {isActive && <AbsencesSection playerId={userId} />}
          </>
        }
        secondary={
          <>
            <TaskHistorySection history={assignmentHistory} getHref={getResultsHref} />
            {isActive && <PersonalBestsSection bests={bests} />}
            {isActive && <RunHistorySection history={runHistory} />}
            <ExerciseProgressSection assignments={assignments} />
          </>
        }
      />
    </>
  );
}

/** One player's training, for staff. */
export function PlayerScreen({
  playerId,
  initialDayCount,
}: {
  playerId: string;
  initialDayCount: PeriodDayCount;
}) {
  const { t } = useTranslation();
  const rosterResult = useRoster();
  const data = rosterResult.data && (rosterResult.data.membershipsByUserId.get(playerId) ?? null);
  return (
    <Screen
      isFullWidth
      title={data?.displayName ?? t('common.roles.player')}
      headerActions={data && <Avatar name={data.displayName} />}
      footer={data && isActivePlayer(data) && <AssignTaskButton playerId={playerId} />}
      onBack={() => navigateBack('/progress')}
    >
      <QueryBoundary result={{ ...rosterResult, data }}>
        {(membership) => <PlayerSections membership={membership} initialDayCount={initialDayCount} />}
      </QueryBoundary>
    </Screen>
  );
}
