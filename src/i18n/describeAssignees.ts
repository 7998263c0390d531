import type { TFunction } from 'i18next';

import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { Assignees } from '@/logic/model/task';
import type { Group } from '@/logic/model/team';

import type { Formatter } from './formatter';

/** "Whole team", "Goalkeepers and Defence" or "3 players". Empty for groups while `groups` is undefined. */
export function describeAssignees(
  assignees: Assignees,
  groups: readonly Group[] | undefined,
  t: TFunction,
  formatter: Formatter,
): string {
  if (assignees.type === 'team') return t('planner.assignees.team');
  if (assignees.type === 'players') return t('common.playerCount', { count: assignees.playerIds.length });
  if (!groups) return '';
  const groupNames = getAssigneeNames(assignees, { players: [], groups }, t);
  return formatter.formatList(groupNames) || t('planner.card.deletedGroup');
}

/** The names of the selected groups or players, or "Whole team". */
export function getAssigneeNames(
  assignees: Assignees,
  { players, groups }: AssigneeOptions,
  t: TFunction,
): string[] {
  if (assignees.type === 'team') return [t('editor.assignees.types.team')];
  return assignees.type === 'groups'
    ? groups.filter(({ id }) => assignees.groupIds.includes(id)).map((group) => group.name)
    : players.filter(({ id }) => assignees.playerIds.includes(id)).map((player) => player.displayName);
}

const MAX_LISTED_NAMES = 4;

/** "Mia and Ada", or "Mia, Ada, Lea and 9 more". */
export function abbreviateNames(names: readonly string[], t: TFunction, formatter: Formatter): string {
  if (names.length <= MAX_LISTED_NAMES) return formatter.formatList(names);
  const listedNames = names.slice(0, MAX_LISTED_NAMES - 1);
  return formatter.formatList([
    ...listedNames,
    t('editor.summary.more', { nameCount: names.length - listedNames.length }),
  ]);
}
