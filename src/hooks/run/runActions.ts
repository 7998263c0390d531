import { createRecentCompletionsQuery } from '@/firebase/queries/assignments';
import { createAssignmentQuery } from '@/firebase/queries/core';
import { i18n } from '@/i18n';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import type { Run } from '@/logic/model/run';
import { getTeamCollectionPath, getTeamDocumentPath } from '@/logic/paths';
import { createRunReport, detachRun, type RunDocuments } from '@/logic/run/documents';
import { createGpx } from '@/logic/run/gpx';
import { decodeRoute, type EncodedRoute } from '@/logic/run/route';
import { createCompletion } from '@/logic/status';
import { moment } from '@/logic/time';
import { getServices } from '@/services';
import { getRunRecorder } from '@/store/liveRun';
import { enqueueUpload } from '@/store/session';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';
import { createFreeRunFallback, createRunDeletion, createRunUpload } from '@/sync/runUploads';

import { useLiveQuery } from '../useLiveQuery';
import { createCompletionUpload } from '../useOwnAssignments';

export function getRunTitle({ taskTitle }: Run): string {
  return taskTitle ?? i18n.t('recorder.freeRun');
}

/** Queues the run and then its completion. The recording is deleted only once both are stored. */
export async function saveRecordedRun(
  documents: RunDocuments,
  assignment: Assignment | null,
  baseReport: CompletionReport,
): Promise<void> {
  const { run } = documents;
  const label = getRunTitle(run);
  await enqueueUpload(createRunUpload(documents, label));
  if (assignment) {
    const runReport = createRunReport(run, assignment.taskContent.runPlan);
    const report = { ...baseReport, durationSec: null, ...runReport };
    await enqueueUpload({
      ...createCompletionUpload(assignment, report, run.endedAt),
      fallback: createFreeRunFallback(run.id, label),
    });
  }
  await getRunRecorder().clearRun();
}

/** Returns a function that deletes the user's own `run`. An assignment that it completed stays completed. */
export function useRunDeletion(run: Run): () => Promise<void> {
  const { id: runId, userId, teamId, assignmentId } = run;
  const hasAssignment = teamId !== null && assignmentId !== null;
  const { data: assignment } = useLiveQuery(
    hasAssignment ? createAssignmentQuery(teamId, assignmentId) : null,
  );
  const { data: recentCompletions = [] } = useLiveQuery(
    hasAssignment ? createRecentCompletionsQuery(teamId, userId) : null,
  );

  function findCompletion() {
    if (!hasAssignment) return undefined;
    const { pendingItems } = useSyncState.getState();
    const completions = applyPendingWrites(
      recentCompletions,
      getTeamCollectionPath(teamId, 'completions'),
      pendingItems,
    );
    return (
      completions.find(({ id }) => id === assignmentId) ??
      (assignment && createCompletion(assignment, assignment, Date.now()))
    );
  }

  return async () => {
    const label = getRunTitle(run);
    const completion = findCompletion();
    if (completion?.runId === runId) {
      const path = getTeamDocumentPath(completion.teamId, 'completions', completion.id);
      const data = detachRun(completion, Date.now());
      await enqueueUpload({ clientId: path, label, writes: [{ type: 'set', path, data }] });
    }
    await enqueueUpload(createRunDeletion(runId, label));
  };
}

export function exportRunAsGpx(run: Run, route: EncodedRoute): Promise<void> {
  return getServices().contentSharer.shareTextFile({
    fileName: `homestretch-${moment(run.startedAt).format('YYYY-MM-DD-HHmm')}.gpx`,
    mimeType: 'application/gpx+xml',
    content: createGpx(getRunTitle(run), decodeRoute(route, run.startedAt)),
  });
}
