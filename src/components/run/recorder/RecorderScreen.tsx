import { Redirect } from 'expo-router';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveTeamContext, useActiveTeamResult } from '@/hooks/useActiveTeam';
import type { QueryResult } from '@/hooks/useLiveQuery';
import { useOwnAssignment } from '@/hooks/useOwnAssignments';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import { useLiveRunState } from '@/store/liveRun';

import { ActiveRunScreen } from './ActiveRunScreen';
import { RunStartScreen } from './RunStartScreen';
import { Screen } from '../../shell/Screen';
import { QueryFallback } from '../../ui/QueryBoundary';
import { Skeleton } from '../../ui/Skeleton';
import { getLiveRunHref } from '../navigation';

function FallbackScreen({ result }: { result?: QueryResult<unknown> }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('task.kinds.run')}>{result ? <QueryFallback result={result} /> : <Skeleton />}</Screen>
  );
}

function AssignmentStartScreen({ assignmentId }: { assignmentId: string }) {
  const result = useOwnAssignment(assignmentId);
  const assignment = result.data;
  if (!assignment) return <FallbackScreen result={result} />;
  const isRunTask = KIND_DEFINITIONS[assignment.taskContent.kind].planField === 'runPlan';
  return isRunTask ? (
    <RunStartScreen assignment={assignment} />
  ) : (
    <Redirect href={`/assignments/${assignment.id}`} />
  );
}

/** Shows the active run if there is one, whichever `assignmentId` was asked for. */
export function RecorderScreen({ assignmentId }: { assignmentId?: string }) {
  const run = useLiveRunState((state) => state.run);
  const activeTeam = useContext(ActiveTeamContext);
  const activeTeamResult = useActiveTeamResult();

  if (run === undefined) return <FallbackScreen />;
  if (run?.state.status === 'finished') return <Redirect href={getLiveRunHref(run)} />;
  if (run) return <ActiveRunScreen run={run} />;
  if (activeTeamResult.data === null || activeTeam?.isStaff) return <Redirect href="/" />;
  if (!activeTeam) return <FallbackScreen result={activeTeamResult} />;
  return assignmentId ? (
    <AssignmentStartScreen assignmentId={assignmentId} />
  ) : (
    <RunStartScreen assignment={null} />
  );
}
