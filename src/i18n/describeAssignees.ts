import type { TFunction } from 'i18next';

import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { Assignees } from '@/logic/model/task';

import type { Formatter } from './formatter';

/**
 * "Whole team", "Goalkeepers and Defence", "Mia Kern", or "5 players" unless `players` holds all of them.
 * Empty for groups while `groups` is undefined.
 */
export function describeAssignees(
  assignees: Assignees,
  { groups, players = [] }: Partial<AssigneeOptions>,
  t: TFunction,
  formatter: Formatter,
): string {
  if (assignees.type === 'team') return t('planner.assignees.team');
  const names = getAssigneeNames(assignees, { players, groups: groups ?? [] }, t);
  if (assignees.type === 'groups')
    return groups ? formatter.formatList(names) || t('planner.card.deletedGroup') : '';
  const count = assignees.playerIds.length;
  if (count === 0) return t('planner.card.unassigned');
  return names.length === count ? formatter.formatList(names) : t('common.playerCount', { count });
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
