import type { TFunction } from 'i18next';

import { describeExercise, describeRunPlan, describeTestValue, joinParts } from '@/i18n/describeTask';
import type { Formatter } from '@/i18n/formatter';
import type { ExerciseResult } from '@/logic/model/completion';
import type { TaskContent } from '@/logic/model/taskContent';
import { groupDoneSets } from '@/logic/player/exerciseResults';
import { computePlannedSessionSec } from '@/logic/player/sessionSteps';

/** "5 exercises · 8 min", or "3 items" for a list without amounts. Empty for a task without exercises. */
export function describeExercises(content: TaskContent, t: TFunction): string {
  const count = content.exercises.length;
  const sessionSec = computePlannedSessionSec(content);
  const hasAmounts =
    content.circuit !== null ||
    content.exercises.some(({ sets, reps, durationSec, test }) => sets ?? reps ?? durationSec ?? test);
  return joinParts([
    count && t(hasAmounts ? 'task.exerciseCount' : 'player.itemCount', { count }),
    sessionSec && t('units.min', { value: Math.ceil(sessionSec / 60) }),
  ]);
}

export function describeWorkload(content: TaskContent, t: TFunction, formatter: Formatter): string {
  return content.runPlan ? describeRunPlan(content.runPlan, t, formatter) : describeExercises(content, t);
}

/** "4.52 s", "2 × 10 · 12 kg + 8 reps · 10 kg", "Done" or "Not done". */
export function describeExerciseResult(
  { planned, sets, testValue }: ExerciseResult,
  t: TFunction,
  formatter: Formatter,
): string {
  if (planned.test && testValue !== undefined)
    return describeTestValue(testValue, planned.test.unit, t, formatter);
  const groups = groupDoneSets(sets);
  if (groups.length === 0) return t('player.notDone');
  return groups
    .map(
      (group) =>
        describeExercise({ name: planned.name, ...group }, t, formatter) || t('common.statuses.done'),
    )
    .join(' + ');
}
