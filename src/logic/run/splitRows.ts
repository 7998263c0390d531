import { sum } from 'd3-array';

import type { RunMetrics } from './summary';

const MIN_REMAINDER_M = 10;

/** A kilometre or a work interval. */
export interface SplitRow {
  idx: number;
  meters: number;
  sec: number;
  steps: number | null;
  finished: boolean;
}

/** The full kilometres, and what was run after the last of them. */
export function listKilometerRows({ splitsKm, distanceM, movingSec, steps }: RunMetrics): SplitRow[] {
  const rows = splitsKm.map(({ km, ...split }) => ({ ...split, idx: km, meters: 1000, finished: true }));
  const meters = distanceM - 1000 * rows.length;
  if (meters < MIN_REMAINDER_M) return rows;
  const hasSteps = steps !== null && rows.every((row) => row.steps !== null);
  const remainder = {
    idx: rows.length + 1,
    meters,
    sec: Math.max(0, movingSec - sum(rows, (row) => row.sec)),
    steps: hasSteps ? Math.max(0, steps - sum(rows, (row) => row.steps)) : null,
    finished: false,
  };
  return [...rows, remainder];
}
