import { useState } from 'react';

import { createOccurrenceQuery, createTaskQuery } from '@/firebase/queries/core';
import { type EditTarget, getEditTarget } from '@/logic/editor/editTarget';
import { previewSchedule } from '@/logic/editor/scheduleValues';
import type { LocalDate } from '@/logic/time';
import { useIsOffline } from '@/store/syncState';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { type QueryResult, useLiveQuery } from '../useLiveQuery';

/** Withholds a cached copy until the server has answered once, because a form reads its source only at the start. */
function useConfirmedResult<Data>(result: QueryResult<Data>): QueryResult<Data> {
  const isOffline = useIsOffline();
  const [isConfirmed, setIsConfirmed] = useState(false);
  if (!isConfirmed && (result.isLive || isOffline)) setIsConfirmed(true);
  return isConfirmed ? result : { ...result, data: undefined };
}

export function useDuplicatedOccurrence(occurrenceId?: string) {
  const { teamId } = useActiveTeam();
  return useConfirmedResult(useLiveQuery(occurrenceId ? createOccurrenceQuery(teamId, occurrenceId) : null));
}

interface EditedTask {
  editTarget: EditTarget;
  readOnlyReason: 'archived' | 'past' | null;
}

/** Its data is null if the task, or its date `localDate`, does not exist. */
export function useEditedTask(taskId: string, localDate: LocalDate | null): QueryResult<EditedTask | null> {
  const { teamId, timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const result = useConfirmedResult(useLiveQuery(createTaskQuery(teamId, taskId)));
  const task = result.data;
  if (!task) return { ...result, data: task };
  const editTarget = getEditTarget(task, localDate, { timeZone, currentTimeMs });
  if (!editTarget) return { ...result, data: null };
  const { dates, laterDateCount } = previewSchedule(
    editTarget.savedDefinition.schedule,
    timeZone,
    currentTimeMs,
  );
  const pastReason = dates.length + laterDateCount === 0 ? 'past' : null;
  return { ...result, data: { editTarget, readOnlyReason: task.archived ? 'archived' : pastReason } };
}
