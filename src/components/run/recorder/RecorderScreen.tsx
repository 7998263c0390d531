import { Redirect } from 'expo-router';
import { useContext } from 'react';

import { ActiveTeamContext, useActiveTeamResult } from '@/hooks/useActiveTeam';
import { useOwnAssignment } from '@/hooks/useOwnAssignments';
import { hasRunResult } from '@/logic/player/reportValues';
import { useLiveRunState } from '@/store/liveRun';

import { ActiveRunScreen } from './ActiveRunScreen';
import { RunStartScreen } from './RunStartScreen';
import { getLiveRunHref } from '../navigation';
import { RunFallbackScreen } from '../RunFallbackScreen';

function AssignmentStartScreen({ assignmentId }: { assignmentId: string }) {
  const result = useOwnAssignment(assignmentId);
  const assignment = result.data;
  if (!assignment) return <RunFallbackScreen result={result} />;
  const canRecord = hasRunResult(assignment.taskContent.kind) && assignment.cancelledAt === null;
  return canRecord ? (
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

  if (run === undefined) return <RunFallbackScreen />;
  if (run?.state.status === 'finished') return <Redirect href={getLiveRunHref(run)} />;
  if (run) return <ActiveRunScreen run={run} />;
  if (activeTeamResult.data === null || activeTeam?.isStaff) return <Redirect href="/" />;
  if (!activeTeam) return <RunFallbackScreen result={activeTeamResult} />;
  return assignmentId ? (
    <AssignmentStartScreen assignmentId={assignmentId} />
  ) : (
    <RunStartScreen assignment={null} />
  );
}
