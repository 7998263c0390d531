import { sum } from 'd3-array';

import type { IntervalBlock, RunPlan } from './model/taskContent';

/** Every work interval of the plan in running order, each with the rest that follows it. */
export function expandIntervals(plan: RunPlan): IntervalBlock[] {
  return Array.from({ length: plan.repeats }, () => plan.intervals).flat();
}

export interface RunPlanTotals {
  workIntervalCount: number;
  /** The target distance, or the sum of the distance blocks. */
  workMeters: number;
  /** The sum of the timed blocks. */
  workSec: number;
  restSec: number;
}

export function getRunPlanTotals(plan: RunPlan): RunPlanTotals {
  const blocks = expandIntervals(plan);
  return {
    workIntervalCount: blocks.length,
    workMeters: plan.targetMeters ?? sum(blocks, (block) => block.workMeters),
    workSec: sum(blocks, (block) => block.workSec),
    restSec: sum(blocks, (block) => block.restSec),
  };
}

/** 5:00 per km. Used only to draw plans to scale and to estimate their length. */
const ESTIMATED_SEC_PER_METER = 0.3;

export function estimateWorkSec({ workSec = 0, workMeters = 0 }: Omit<IntervalBlock, 'restSec'>): number {
  return workSec + workMeters * ESTIMATED_SEC_PER_METER;
}
