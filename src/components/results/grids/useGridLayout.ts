import { useState } from 'react';

import { LAYOUT, SPACING } from '@/theme';

const NAME_WIDTH = { minimum: 80, wide: 150, maximum: 220 };

export type GridLayout = ReturnType<typeof useGridLayout>;

interface GridSize {
  tableWidth: number;
  columnCount: number;
  minCellWidth: number;
  /** The width of the columns that summarize a row. */
  summaryWidth: number;
  /** The column that the first page shown must end with, if there are enough before it. */
  initialLastIndex?: number;
  /** On a phone, moves the cells under the name if they need the room. */
  canStack?: boolean;
}

export function isNarrowGrid(tableWidth: number): boolean {
  return tableWidth < LAYOUT.dialogWidth;
}

/** Fits players × columns into `tableWidth`. Paging the columns keeps the names in view and the rows virtualized. */
export function useGridLayout({
  tableWidth,
  columnCount,
  minCellWidth,
  summaryWidth,
  initialLastIndex = 0,
  canStack = false,
}: GridSize) {
  const [chosenStartIndex, setChosenStartIndex] = useState<number | null>(null);
  const contentWidth = tableWidth - 2 * SPACING.md;
  const isNarrow = isNarrowGrid(tableWidth);
  const inlineCount = Math.floor(
    (contentWidth - (isNarrow ? NAME_WIDTH.minimum : NAME_WIDTH.wide) - summaryWidth) / minCellWidth,
  );
  const isStacked = canStack && isNarrow && inlineCount < columnCount;
  const pageSize = Math.min(columnCount, isStacked ? Math.floor(contentWidth / minCellWidth) : inlineCount);
  const startIndex = Math.max(
    0,
    Math.min(chosenStartIndex ?? initialLastIndex + 1 - pageSize, columnCount - pageSize),
  );
  return {
    isStacked,
    nameWidth: Math.min(NAME_WIDTH.maximum, contentWidth - summaryWidth - pageSize * minCellWidth),
    summaryWidth,
    columnCount,
    startIndex,
    endIndex: startIndex + pageSize,
    movePage: (pageOffset: number) => setChosenStartIndex(startIndex + pageOffset * pageSize),
  };
}
