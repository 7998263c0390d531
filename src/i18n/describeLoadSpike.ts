import type { TFunction } from 'i18next';

import type { LoadSpike } from '@/logic/statistics/loadSpike';

import type { Formatter } from './formatter';

/** "This week’s load of 900 is 1.8 times the usual 500". */
export function describeLoadSpike(
  { week, load, baselineLoad }: LoadSpike,
  t: TFunction,
  { formatNumber }: Formatter,
): string {
  return t(`analysis.loadSpike.${week}`, {
    load: formatNumber(load),
    baselineLoad: formatNumber(baselineLoad),
    ratio: formatNumber(load / baselineLoad, 1),
  });
}
