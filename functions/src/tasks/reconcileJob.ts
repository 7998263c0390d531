import type { Task } from '@/logic/model/task';

import { runAllSteps, runForEachDocument } from '../concurrency';
import type { ServerContext } from '../context';
import { reconcileTask } from './reconcile';
import { reconcileTeam, TASK_CONCURRENCY } from './rosterChanges';
import { ROSTER_STATE_COLLECTION } from './rosterState';

/** Extends each repeat once a day, and finishes saves and roster changes that were interrupted. */
export async function reconcileDueTasks(context: ServerContext): Promise<void> {
  const createDueQuery = (collectionId: string) =>
    context.firestore.collectionGroup(collectionId).where('reconcileAt', '<=', context.currentTimeMs);
  await runAllSteps([
    () =>
      runForEachDocument(
        createDueQuery('tasks'),
        (snapshot) => reconcileTask(context, snapshot.data() as Task),
        TASK_CONCURRENCY,
      ),
    () =>
      runForEachDocument(
        createDueQuery(ROSTER_STATE_COLLECTION),
        ({ ref }) => reconcileTeam(context, ref.parent.parent!.id),
        TASK_CONCURRENCY,
      ),
  ]);
}
