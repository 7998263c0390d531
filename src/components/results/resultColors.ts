import type { AlertType } from '@/logic/results/alerts';
import type { MetricChange } from '@/logic/results/resultMetrics';
import type { ColorName } from '@/theme';

export const COLOR_BY_ALERT_TYPE: Record<AlertType, ColorName> = {
  pain: 'missed',
  missedStreak: 'missed',
  soreness: 'missed',
  missed: 'missed',
  underPlan: 'late',
  highEffort: 'late',
  overdue: 'late',
  note: 'accent',
};

/** A worse value is not coloured: red and orange are kept for alerts. */
export function getChangeColor(change: MetricChange | undefined): ColorName {
  return change?.trend === 'better' ? 'done' : 'textSecondary';
}
