import { group, range } from 'd3-array';

import type { Occurrence } from '../model/assignment';
import { sortByValue, type SortDirection } from '../sorting';
import { moment } from '../time';
import { countOccurrenceStatuses } from './taskFilter';

const RECENT_DAYS = 7;

/** Keeps the latest results within reach below a long plan. A multiple of every column count. */
const COLLAPSED_UPCOMING_COUNT = 6;

/** In display order. */
const SORT_DIRECTION_BY_SECTION = {
  today: 'ascending',
  overdue: 'descending',
  upcoming: 'ascending',
  recent: 'descending',
  earlier: 'descending',
} as const satisfies Record<string, SortDirection>;

type SectionName = keyof typeof SORT_DIRECTION_BY_SECTION;

interface TaskSection {
  name: SectionName;
  occurrences: Occurrence[];
}

export type TaskListRow = { key: string } & (
  | { type: 'heading'; sectionName: SectionName }
  | { type: 'cards'; occurrences: Occurrence[] }
  | { type: 'expander'; hiddenCount: number }
);

function keepFirstPerTask(occurrences: readonly Occurrence[]): Occurrence[] {
  return [...group(occurrences, ({ taskId }) => taskId).values()].flatMap((dates) => dates.slice(0, 1));
}

/**
 * Groups occurrences by due time and leaves out empty sections. Days are the device's, like the dates on
 * the cards. `overdue` holds those past due with an open assignment; `upcoming` only the next date of each task.
 */
export function groupOccurrences(occurrences: readonly Occurrence[], currentTimeMs: number): TaskSection[] {
  const getMidnightMs = (dayOffset: number) =>
    moment(currentTimeMs).add(dayOffset, 'days').startOf('day').valueOf();
  const recentStartMs = getMidnightMs(-RECENT_DAYS);
  const todayStartMs = getMidnightMs(0);
  const tomorrowStartMs = getMidnightMs(1);

  function getSectionName(occurrence: Occurrence): SectionName {
    const { dueAt } = occurrence;
    if (dueAt >= tomorrowStartMs) return 'upcoming';
    if (dueAt <= currentTimeMs && countOccurrenceStatuses(occurrence).open > 0) return 'overdue';
    if (dueAt >= todayStartMs) return 'today';
    return dueAt >= recentStartMs ? 'recent' : 'earlier';
  }

  // A skipped or archived date that someone completed early appears only once it is history.
  const listedOccurrences = occurrences.filter(
    ({ cancelReason, dueAt }) => !cancelReason || dueAt <= currentTimeMs,
  );
  const occurrencesBySection = group(listedOccurrences, getSectionName);
  return (Object.keys(SORT_DIRECTION_BY_SECTION) as SectionName[]).flatMap((name) => {
    const members = occurrencesBySection.get(name);
    if (!members) return [];
    const sortedMembers = sortByValue(members, ({ dueAt }) => dueAt, SORT_DIRECTION_BY_SECTION[name]);
    return { name, occurrences: name === 'upcoming' ? keepFirstPerTask(sortedMembers) : sortedMembers };
  });
}

/** Flattens sections into the rows of a virtualized list with `columnCount` cards per row. */
export function buildListRows(
  sections: readonly TaskSection[],
  columnCount: number,
  isUpcomingExpanded: boolean,
): TaskListRow[] {
  return sections.flatMap(({ name, occurrences }) => {
    const isCollapsed = name === 'upcoming' && !isUpcomingExpanded;
    const visibleOccurrences = isCollapsed ? occurrences.slice(0, COLLAPSED_UPCOMING_COUNT) : occurrences;
    const hiddenCount = occurrences.length - visibleOccurrences.length;
    const rows: TaskListRow[] = [{ type: 'heading', key: name, sectionName: name }];
    for (const startIndex of range(0, visibleOccurrences.length, columnCount)) {
      const rowOccurrences = visibleOccurrences.slice(startIndex, startIndex + columnCount);
      rows.push({
        type: 'cards',
        key: rowOccurrences.map(({ id }) => id).join(),
        occurrences: rowOccurrences,
      });
    }
    if (hiddenCount > 0) rows.push({ type: 'expander', key: `${name}:expander`, hiddenCount });
    return rows;
  });
}
