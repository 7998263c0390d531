import { createRecentCompletionsQuery } from '@/firebase/queries/assignments';
import { createAssignmentQuery } from '@/firebase/queries/core';
import type { Run } from '@/logic/model/run';
import { getTeamCollectionPath, getTeamDocumentPath } from '@/logic/paths';
import { detachRun } from '@/logic/run/documents';
import { createCompletion } from '@/logic/status';
import { enqueueUpload } from '@/store/session';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';
import { createRunDeletion } from '@/sync/runUploads';

import { getRunTitle } from './runActions';
import { replaceCachedRun } from './runCache';
import { useLiveQuery } from '../useLiveQuery';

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
    await replaceCachedRun(run, null);
  };
}
