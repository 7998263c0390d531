import type { TFunction } from 'i18next';

import { describeRunPlan, joinParts } from '@/i18n/describeTask';
import type { Formatter } from '@/i18n/formatter';
import type { TaskContent } from '@/logic/model/taskContent';
import { computePlannedSessionSec } from '@/logic/player/sessionSteps';

/** "4 × 400 m · rest 60 s" or "5 exercises · 8 min". Empty for a task that has only instructions. */
export function describeWorkload(content: TaskContent, t: TFunction, formatter: Formatter): string {
  if (content.runPlan) return describeRunPlan(content.runPlan, t, formatter);
  const sessionSec = computePlannedSessionSec(content);
  return joinParts([
    content.exercises.length && t('task.exerciseCount', { count: content.exercises.length }),
    sessionSec && t('units.min', { value: Math.ceil(sessionSec / 60) }),
  ]);
}
