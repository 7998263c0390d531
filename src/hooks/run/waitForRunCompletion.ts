import type { Run } from '@/logic/model/run';
import { getTeamDocumentPath } from '@/logic/paths';
import { findPendingItem, useSyncState } from '@/store/syncState';

const RESPONSE_TIMEOUT_MS = 3000;

/** Resolves to true once the server has accepted the enqueued completion of `run`; to false on a refusal or a timeout. */
export function waitForRunCompletion({ teamId, assignmentId }: Run): Promise<boolean> {
  if (teamId === null || assignmentId === null) return Promise.resolve(false);
  const path = getTeamDocumentPath(teamId, 'completions', assignmentId);
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolveResult(false), RESPONSE_TIMEOUT_MS);
    const unsubscribe = useSyncState.subscribe(checkQueue);

    function resolveResult(isAccepted: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(isAccepted);
    }

    // A refused completion stays pending as its fallback, so its refusal is known before it leaves the queue.
    function checkQueue(): void {
      if (useSyncState.getState().refusedItems.some(({ clientId }) => clientId === path))
        resolveResult(false);
      else if (!findPendingItem(path)) resolveResult(true);
    }

    checkQueue();
  });
}
