import type { TFunction } from 'i18next';

import { isChecklist } from '@/logic/exercises';
import type { TaskContent } from '@/logic/model/taskContent';
import { computePlannedSessionSec } from '@/logic/player/sessionSteps';

import { describeRunPlan, joinParts } from './describeTask';
import type { Formatter } from './formatter';

/** "5 exercises · 8 min", or "3 items" for a list without amounts. Empty for a task without exercises. */
export function describeExerciseList(content: TaskContent, t: TFunction): string {
  const count = content.exercises.length;
  const sessionSec = computePlannedSessionSec(content);
  return joinParts([
    count && t(isChecklist(content) ? 'player.itemCount' : 'task.exerciseCount', { count }),
    sessionSec && t('units.min', { value: Math.ceil(sessionSec / 60) }),
  ]);
}

export function describeWorkload(content: TaskContent, t: TFunction, formatter: Formatter): string {
  return content.runPlan ? describeRunPlan(content.runPlan, t, formatter) : describeExerciseList(content, t);
}
