import type { SortDirection } from '../sorting';

export interface SortOrder<ColumnId extends string = string> {
  columnId: ColumnId;
  direction: SortDirection;
}

/** The order after choosing `columnId`: reversed if it is the sorted column, otherwise `initialDirection`. */
export function getNextSortOrder<ColumnId extends string>(
  sortOrder: SortOrder<ColumnId>,
  columnId: ColumnId,
  initialDirection: SortDirection,
): SortOrder<ColumnId> {
  if (sortOrder.columnId !== columnId) return { columnId, direction: initialDirection };
  return { columnId, direction: sortOrder.direction === 'ascending' ? 'descending' : 'ascending' };
}
