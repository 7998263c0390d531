import type { Period } from '@/logic/statistics/periods';
import { SPACING } from '@/theme/tokens';

export const GRID_PADDING = SPACING.md;
export const RATE_WIDTH = 54;
const MIN_NAME_WIDTH = 92;
const NAME_WIDTH_RATIO = 0.26;
const MAX_COLUMN_WIDTH = 64;
const MIN_COLUMN_WIDTH = 25;
/** Holds a ratio such as "10/12". */
const RATIO_COLUMN_WIDTH = 42;
const CELL_GAP = 3;

export type GridLayout = ReturnType<typeof computeGridLayout>;

/** Puts the cells between name and rate, or on a line of their own (`isStacked`) if they need its width. */
export function computeGridLayout(tableWidth: number, { columns, columnUnit }: Period) {
  // The card has a 1 px border.
  const rowWidth = tableWidth - 2 * (GRID_PADDING + 1);
  const nameWidth = Math.max(MIN_NAME_WIDTH, NAME_WIDTH_RATIO * rowWidth);
  const inlineWidth = Math.min(MAX_COLUMN_WIDTH, (rowWidth - nameWidth - RATE_WIDTH) / columns.length);
  const stackedWidth = rowWidth / columns.length;
  const showsRatios = columnUnit === 'week' && stackedWidth >= RATIO_COLUMN_WIDTH;
  const isStacked = inlineWidth < (showsRatios ? RATIO_COLUMN_WIDTH : MIN_COLUMN_WIDTH);
  const columnWidth = isStacked ? stackedWidth : inlineWidth;
  return { isStacked, columnWidth, cellWidth: columnWidth - CELL_GAP };
}
