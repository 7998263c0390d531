import { usePeriod } from '@/hooks/analysis/usePeriod';
import { useOwnAssignmentHistory } from '@/hooks/progress/useAssignmentHistory';
import { usePersonalBests } from '@/hooks/progress/usePersonalBests';
import { useRunHistory } from '@/hooks/progress/useRunHistory';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { combineQueryResults } from '@/hooks/useLiveQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { PLAYER_PERIOD_DAY_COUNT } from '@/logic/statistics/periods';
import { computeWeeklyVolumes, listSessions } from '@/logic/statistics/volume';

import { AchievementOffer } from './AchievementOffer';
import { ExerciseProgressSection } from './ExerciseProgressSection';
import { PersonalBestsSection } from './PersonalBestsSection';
import { ProgressSummary } from './ProgressSummary';
import { RunHistorySection } from './RunHistorySection';
import { SectionColumns } from './SectionColumns';
import { TaskHistorySection } from './TaskHistorySection';
import { WeeklyVolumeSection } from '../charts/WeeklyVolumeSection';
import { ShareButton } from '../feed/ShareButton';
import { Screen } from '../shell/Screen';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { QueryBoundary } from '../ui/QueryBoundary';

export function MyProgressScreen() {
  const { t } = useTranslation();
  const runScope = { userId: useActiveTeam().userId, teamId: null };
  const period = usePeriod(PLAYER_PERIOD_DAY_COUNT);
  const assignmentHistory = useOwnAssignmentHistory(period.weeksStartMs);
  const runHistory = useRunHistory(runScope, period.weeksStartMs);
  const result = combineQueryResults({
    assignments: assignmentHistory.result,
    runs: runHistory.result,
    bests: usePersonalBests(runScope),
  });
  return (
    <Screen isTab isFullWidth>
      <Row>
        <AppText role="heading" variant="title" fill>
          {t('progress.title')}
        </AppText>
        <ShareButton />
      </Row>
      <QueryBoundary result={result}>
        {({ assignments, runs, bests }) => (
          <SectionColumns
            primary={
              <>
                <ProgressSummary assignments={assignments} period={period} />
                <AchievementOffer />
                <WeeklyVolumeSection
                  volumes={computeWeeklyVolumes(listSessions(assignments, runs), period.weeks)}
                />
                <PersonalBestsSection bests={bests} />
                <ExerciseProgressSection assignments={assignments} />
              </>
            }
            secondary={
              <>
                <RunHistorySection history={runHistory} />
                <TaskHistorySection history={assignmentHistory} getHref={({ id }) => `/assignments/${id}`} />
              </>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
