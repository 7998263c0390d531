import { sum } from 'd3-array';

import type { IntervalBlock, RunPlan } from './model/taskContent';

/** Every work interval of the plan in running order, each with the rest that follows it. A target time has none. */
export function expandIntervals(plan: RunPlan): IntervalBlock[] {
  if (getTargetSec(plan)) return [];
  return Array.from({ length: plan.repeats }, () => plan.intervals).flat();
}

export interface RunPlanTotals {
  workIntervalCount: number;
  /** The target distance, or the sum of the distance blocks. */
  workMeters: number;
  /** The target time, or the sum of the timed blocks. */
  workSec: number;
  restSec: number;
}

export function getRunPlanTotals(plan: RunPlan): RunPlanTotals {
  const blocks = expandIntervals(plan);
  return {
    workIntervalCount: blocks.length,
    workMeters: plan.targetMeters ?? sum(blocks, (block) => block.workMeters),
    workSec: getTargetSec(plan) ?? sum(blocks, (block) => block.workSec),
    restSec: sum(blocks, (block) => block.restSec),
  };
}

/** 5:00 per km. Used only to draw plans to scale and to estimate their length. */
const ESTIMATED_SEC_PER_METER = 0.3;

export function estimateWorkSec({ workSec = 0, workMeters = 0 }: Omit<IntervalBlock, 'restSec'>): number {
  return workSec + workMeters * ESTIMATED_SEC_PER_METER;
}

/** The target time of a continuous run, which is stored as one timed block without rest or repeats. */
export function getTargetSec({ intervals, repeats }: RunPlan): number | undefined {
  const [block] = intervals;
  return intervals.length * repeats === 1 && block?.restSec === 0 ? block.workSec : undefined;
}
