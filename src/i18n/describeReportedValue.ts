import type { TFunction } from 'i18next';

import type { ReportedValue } from '@/logic/player/implausibleValues';
import { createResultMetric } from '@/logic/results/resultMetrics';

import { describeMetricValue } from './describeMetric';
import { describeTestValue } from './describeTask';
import type { Formatter } from './formatter';

function describeSubject(subject: ReportedValue['subject'], t: TFunction): string {
  if (typeof subject !== 'string') return subject.exerciseName;
  return subject === 'durationSec' ? t('player.timeTaken') : t(`task.metrics.${subject}`);
}

/** "Squat: 425 kg (plan: 20 kg)". */
export function describeReportedValue(
  { subject, unit, value, reference }: ReportedValue,
  t: TFunction,
  formatter: Formatter,
): string {
  function describeAmount(amount: number): string {
    if (subject === 'distanceM' || subject === 'paceSecPerKm')
      return describeMetricValue(createResultMetric(subject), amount, t, formatter);
    return unit === 'sec'
      ? formatter.formatDurationWithUnits(amount)
      : describeTestValue(amount, unit, t, formatter);
  }

  const text = `${describeSubject(subject, t)}: ${describeAmount(value)}`;
  return reference
    ? t(`player.implausible.${reference.source}`, { text, amount: describeAmount(reference.value) })
    : text;
}
