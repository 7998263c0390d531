import { useState } from 'react';

import type { Occurrence } from '@/logic/model/assignment';
import { selectCopyableOccurrences } from '@/logic/planner/week';

import { combineQueryResults } from '../useLiveQuery';
import { useGroups, useRoster } from '../useRoster';

/** The copyable tasks of a week. All start selected, except those that a reschedule created. */
export function useCopySelection(weekOccurrences: readonly Occurrence[]) {
  const [choicesByTaskId, setChoicesByTaskId] = useState<Record<string, boolean>>({});
  const { data: team, ...queryState } = combineQueryResults({ roster: useRoster(), groups: useGroups() });
  const occurrences =
    team && selectCopyableOccurrences(weekOccurrences, { players: team.roster.players, groups: team.groups });
  return {
    result: { ...queryState, data: occurrences },
    taskIds: (occurrences ?? [])
      .filter(({ taskId, rescheduledFromId }) => choicesByTaskId[taskId] ?? !rescheduledFromId)
      .map(({ taskId }) => taskId),
    setTaskSelected: (taskId: string, isSelected: boolean) =>
      setChoicesByTaskId((choices) => ({ ...choices, [taskId]: isSelected })),
  };
}
