import type { TFunction } from 'i18next';

import type { Exercise, IntervalBlock, RunPlan, TestUnit } from '@/logic/model/taskContent';
import { getTargetSec } from '@/logic/runPlan';

import type { Formatter } from './formatter';

/** Joins the parts of a caption with a middle dot, leaving out empty ones. */
export function joinParts(parts: readonly (string | false | 0 | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "3 × 10 · 12 kg · each side · rest 60 s". Empty for a plain checklist item. */
export function describeExercise(exercise: Exercise, t: TFunction, formatter: Formatter): string {
  const { sets = 1, reps, durationSec, weightKg, side, restSec, test } = exercise;
  const durationText = durationSec && formatter.formatSeconds(durationSec);
  const amountText = reps ? String(reps) : durationText;
  const repeatedText = amountText ? `${sets} × ${amountText}` : t('units.sets', { count: sets });
  const singleText = reps ? t('units.repCount', { count: reps }) : durationText;
  return joinParts([
    sets > 1 ? repeatedText : singleText,
    reps && durationText,
    weightKg && t('units.kg', { value: formatter.formatNumber(weightKg, 2) }),
    side && t(`task.sides.${side}`),
    restSec && t('task.rest', { duration: formatter.formatSeconds(restSec) }),
    test && t('task.measuredIn', { unit: t(`task.testUnits.${test.unit}`) }),
  ]);
}

export function describeTestValue(value: number, unit: TestUnit, t: TFunction, formatter: Formatter): string {
  return t(`units.${unit}`, { value: formatter.formatNumber(value, 2) });
}

/** "400 m" or "2 min". */
export function describeWork({ workMeters, workSec = 0 }: IntervalBlock, formatter: Formatter): string {
  return workMeters ? formatter.formatDistance(workMeters) : formatter.formatSeconds(workSec);
}

/** "5 km", "30 min", "4 × 400 m" or "3 × (400 m + 200 m)". */
export function describeRunAmount(plan: RunPlan, formatter: Formatter): string {
  const { targetMeters, intervals, repeats } = plan;
  if (targetMeters) return formatter.formatDistance(targetMeters);
  const workText = intervals.map((block) => describeWork(block, formatter)).join(' + ');
  if (intervals.length > 1) return repeats > 1 ? `${repeats} × (${workText})` : workText;
  return getTargetSec(plan) ? workText : `${repeats} × ${workText}`;
}

/** The amount, with the rest if the plan has one block: "4 × 400 m · rest 60 s". */
export function describeRunPlan(plan: RunPlan, t: TFunction, formatter: Formatter): string {
  const restSec = plan.intervals.length === 1 && plan.intervals[0]?.restSec;
  return joinParts([
    describeRunAmount(plan, formatter),
    restSec && t('task.rest', { duration: formatter.formatSeconds(restSec) }),
  ]);
}
