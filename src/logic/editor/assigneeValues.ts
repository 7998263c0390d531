import type { AssigneeValues } from './formValues';
import { findExcusingAbsence } from '../assignees';
import { KIND_DEFINITIONS } from '../kinds';
import type { Assignees } from '../model/task';
import type { TaskKind } from '../model/taskContent';
import type { Absence, Group, Membership } from '../model/team';
import type { LocalDate } from '../time';

/** Who can be selected. */
export interface AssigneeOptions {
  /** Active players only. */
  players: readonly Membership[];
  groups: readonly Group[];
}

export function createAssigneeValues(assignees?: Assignees): AssigneeValues {
  return { type: null, groupIds: [], playerIds: [], ...assignees };
}

function filterExistingIds(selectedIds: readonly string[], documents: readonly { id: string }[]): string[] {
  const selectedIdSet = new Set(selectedIds);
  return documents.map(({ id }) => id).filter((id) => selectedIdSet.has(id));
}

/** Leaves out deleted groups and former players, so the result's list can be empty. */
export function buildAssignees(values: AssigneeValues, kind: TaskKind, options: AssigneeOptions): Assignees {
  const type = values.type ?? KIND_DEFINITIONS[kind].defaultAssigneeType;
  if (type === 'groups') return { type, groupIds: filterExistingIds(values.groupIds, options.groups) };
  if (type === 'players') return { type, playerIds: filterExistingIds(values.playerIds, options.players) };
  return { type };
}

export function findEmptySelectionField(assignees: Assignees): 'groupIds' | 'playerIds' | null {
  if (assignees.type === 'groups' && assignees.groupIds.length === 0) return 'groupIds';
  return assignees.type === 'players' && assignees.playerIds.length === 0 ? 'playerIds' : null;
}

/** The absences that excuse one of `playerIds` on at least one of `localDates`. */
export function filterExcusingAbsences(
  absences: readonly Absence[],
  playerIds: readonly string[],
  kind: TaskKind,
  localDates: readonly LocalDate[],
): Absence[] {
  const playerIdSet = new Set(playerIds);
  return absences.filter(
    (absence) =>
      playerIdSet.has(absence.playerId) &&
      localDates.some((localDate) => findExcusingAbsence([absence], absence.playerId, kind, localDate)),
  );
}
