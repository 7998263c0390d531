import { getFormatter, i18n } from '@/i18n';
import { describeWork } from '@/i18n/describeTask';
import { hasCircuit } from '@/logic/editor/exerciseFields';
import type { ContentValues } from '@/logic/editor/formValues';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import { taskTitleSchema } from '@/logic/model/taskContent';

import { runPlanFieldsSchema } from './fieldSchemas';
import { applyTitlePattern } from './titlePattern';

const MAX_NAMED_EXERCISES = 2;

type TitleSource = Pick<ContentValues, 'kind' | 'exercises' | 'runPlan' | 'circuit' | 'titlePattern'>;

function getRunTitle({ runPlan: values, titlePattern }: TitleSource): string | null {
  const runPlan = runPlanFieldsSchema.safeParse(values).data;
  if (!runPlan) return null;
  const patternTitle = titlePattern && applyTitlePattern(titlePattern, runPlan);
  if (patternTitle) return patternTitle;
  const { targetMeters, intervals, repeats } = runPlan;
  const formatter = getFormatter();
  if (intervals.length > 1)
    return i18n.t('editor.titles.mixedIntervals', { intervalCount: intervals.length * repeats });
  const work = intervals[0]
    ? describeWork(intervals[0], formatter)
    : formatter.formatDistance(targetMeters ?? 0);
  return repeats > 1
    ? i18n.t('editor.titles.intervals', { repeats, work })
    : i18n.t('editor.titles.run', { work });
}

function getContentTitle(content: TitleSource): string | null {
  if (KIND_DEFINITIONS[content.kind].planField === 'runPlan') return getRunTitle(content);
  if (hasCircuit(content)) return i18n.t('editor.titles.circuit', { count: content.circuit.rounds });
  const names = content.exercises.map(({ name }) => name.trim()).filter(Boolean);
  return names.length <= MAX_NAMED_EXERCISES ? names.join(' + ') : null;
}

/** A valid title that names the plan or the exercises, or else the kind. */
export function suggestTitle(content: TitleSource): string {
  return (
    taskTitleSchema.safeParse(getContentTitle(content)).data ?? i18n.t(`editor.kinds.${content.kind}.title`)
  );
}
