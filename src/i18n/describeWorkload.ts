import type { TFunction } from 'i18next';

import type { TaskContent } from '@/logic/model/taskContent';
import { computePlannedSessionSec } from '@/logic/player/sessionSteps';

import { describeRunPlan, joinParts } from './describeTask';
import type { Formatter } from './formatter';

/** "5 exercises · 8 min", or "3 items" for a list without amounts. Empty for a task without exercises. */
export function describeExerciseList(content: TaskContent, t: TFunction): string {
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
  return content.runPlan ? describeRunPlan(content.runPlan, t, formatter) : describeExerciseList(content, t);
}
