import { createTaskQuery } from '@/firebase/queries/core';
import type { Occurrence } from '@/logic/model/assignment';

import { useLiveQuery } from '../useLiveQuery';

/** The task of `occurrence`; null reads nothing. */
export function useOccurrenceTask(occurrence: Occurrence | null) {
  return useLiveQuery(occurrence && createTaskQuery(occurrence.teamId, occurrence.taskId));
}
