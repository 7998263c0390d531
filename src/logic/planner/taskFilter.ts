import { countStatuses, type StatusCounts } from '../completionRate';
import type { Occurrence } from '../model/assignment';
import type { Assignees } from '../model/task';
import type { TaskContent, TaskKind } from '../model/taskContent';
import { matchesSearchText } from '../text';

export const OCCURRENCE_STATES = ['open', 'missed', 'completed'] as const;
type OccurrenceState = (typeof OCCURRENCE_STATES)[number];

/** Within a criterion any value matches, and an empty list matches everything. All criteria must match. */
export interface TaskFilter {
  kinds: readonly TaskKind[];
  /** Forms one criterion with `groupIds`. */
  assigneeTypes: readonly Exclude<Assignees['type'], 'groups'>[];
  groupIds: readonly string[];
  states: readonly OccurrenceState[];
}

export const EMPTY_TASK_FILTER: TaskFilter = { kinds: [], assigneeTypes: [], groupIds: [], states: [] };

const PREDICATE_BY_STATE: Record<OccurrenceState, (counts: StatusCounts) => boolean> = {
  open: ({ open }) => open > 0,
  missed: ({ missed }) => missed > 0,
  completed: ({ done, late, missed, open }) => done + late > 0 && missed + open === 0,
};

export function countOccurrenceStatuses({ resultsByPlayerId }: Occurrence): StatusCounts {
  return countStatuses(Object.values(resultsByPlayerId));
}

export function countFilterValues({ kinds, assigneeTypes, groupIds, states }: TaskFilter): number {
  return kinds.length + assigneeTypes.length + groupIds.length + states.length;
}

export function isFilterActive(filter: TaskFilter, searchText: string): boolean {
  return countFilterValues(filter) > 0 || searchText.trim() !== '';
}

/** Searches the title and the exercise names. */
export function matchesTaskSearch({ title, exercises }: TaskContent, searchText: string): boolean {
  return matchesSearchText([title, ...exercises.map(({ name }) => name)].join('|'), searchText);
}

function matchesAssignees(assignees: Assignees, { assigneeTypes, groupIds }: TaskFilter): boolean {
  if (assigneeTypes.length + groupIds.length === 0) return true;
  return assignees.type === 'groups'
    ? assignees.groupIds.some((groupId) => groupIds.includes(groupId))
    : assigneeTypes.includes(assignees.type);
}

function matchesStates(occurrence: Occurrence, { states }: TaskFilter): boolean {
  if (states.length === 0) return true;
  const counts = countOccurrenceStatuses(occurrence);
  return states.some((state) => PREDICATE_BY_STATE[state](counts));
}

export function filterOccurrences(
  occurrences: readonly Occurrence[],
  filter: TaskFilter,
  searchText: string,
): readonly Occurrence[] {
  if (!isFilterActive(filter, searchText)) return occurrences;
  return occurrences.filter(
    (occurrence) =>
      (filter.kinds.length === 0 || filter.kinds.includes(occurrence.taskContent.kind)) &&
      matchesAssignees(occurrence.assignees, filter) &&
      matchesStates(occurrence, filter) &&
      matchesTaskSearch(occurrence.taskContent, searchText),
  );
}
