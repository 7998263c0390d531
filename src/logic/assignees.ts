import { KIND_DEFINITIONS } from './kinds';
import type { Assignees } from './model/task';
import type { TaskKind } from './model/taskContent';
import { type Absence, type Group, isActivePlayer, type Membership } from './model/team';
import type { LocalDate } from './time';

/** The ids of the active players that `assignees` covers now. Staff get no assignments. */
export function resolveAssignees(
  assignees: Assignees,
  memberships: readonly Membership[],
  groups: readonly Group[],
): string[] {
  const playerIds = memberships.filter(isActivePlayer).map((membership) => membership.userId);
  if (assignees.type === 'team') return playerIds;
  const selectedIds = new Set(
    assignees.type === 'players'
      ? assignees.playerIds
      : groups.filter((group) => assignees.groupIds.includes(group.id)).flatMap((group) => group.playerIds),
  );
  return playerIds.filter((playerId) => selectedIds.has(playerId));
}

/** The absence that excuses `playerId` from a task of `kind` due on `localDate`, if there is one. */
export function findExcusingAbsence(
  absences: readonly Absence[],
  playerId: string,
  kind: TaskKind,
  localDate: LocalDate,
): Absence | undefined {
  if (KIND_DEFINITIONS[kind].isMedical) return undefined;
  return absences.find(
    (absence) =>
      absence.playerId === playerId && absence.startDate <= localDate && localDate <= absence.endDate,
  );
}
