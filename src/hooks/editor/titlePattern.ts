import { getFormatter } from '@/i18n';
import { describeRunAmount } from '@/i18n/describeTask';
import type { TitlePattern } from '@/logic/editor/formValues';
import type { RunPlan, TaskContent } from '@/logic/model/taskContent';
import { getTargetSec } from '@/logic/runPlan';

/** With plain spaces, as a title is stored. */
function getAmountText(runPlan: RunPlan): string {
  return describeRunAmount(runPlan, getFormatter()).replace(/\s/g, ' ');
}

function hasIntervals(runPlan: RunPlan): boolean {
  return !runPlan.targetMeters && !getTargetSec(runPlan);
}

/** null unless the title names the task's run plan in whole words. */
export function findTitlePattern({ title, runPlan }: TaskContent): TitlePattern | null {
  if (!runPlan) return null;
  const amountText = getAmountText(runPlan);
  const startIndex = ` ${title} `.indexOf(` ${amountText} `);
  if (startIndex === -1) return null;
  return {
    prefix: title.slice(0, startIndex),
    suffix: title.slice(startIndex + amountText.length),
    hasIntervals: hasIntervals(runPlan),
  };
}

/** null if only one of `pattern` and `runPlan` has intervals, because words such as "Easy" then no longer apply. */
export function applyTitlePattern(pattern: TitlePattern, runPlan: RunPlan): string | null {
  if (pattern.hasIntervals !== hasIntervals(runPlan)) return null;
  return pattern.prefix + getAmountText(runPlan) + pattern.suffix;
}
