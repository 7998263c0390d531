import { sum } from 'd3-array';

import { computePace } from '../metrics';
import type { Run } from '../model/run';
import { listFinishedWorkIntervals, MIN_TASK_RUN_METERS } from '../run/documents';

/** A shorter distance can be GPS drift alone, so it has no pace and is no achievement. */
export function isMeasurableDistance(distanceM: number): boolean {
  return distanceM >= MIN_TASK_RUN_METERS;
}

/** The pace is total time over total distance, so a long run weighs more than a short one. */
export function computeRunTotals(runs: readonly Pick<Run, 'distanceM' | 'movingSec'>[]) {
  const distanceM = sum(runs, (run) => run.distanceM);
  const total = { sec: sum(runs, (run) => run.movingSec), meters: distanceM };
  return { distanceM, paceSecPerKm: isMeasurableDistance(distanceM) ? computePace([total]) : undefined };
}

/** As in Task Results, an interval run has the pace of its finished work intervals. */
export function computeRunPace(run: Run): number | undefined {
  if (!isMeasurableDistance(run.distanceM)) return undefined;
  const workIntervals = listFinishedWorkIntervals(run);
  return workIntervals.length > 0 ? computePace(workIntervals) : computeRunTotals([run]).paceSecPerKm;
}
