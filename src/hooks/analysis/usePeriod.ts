import { useMemo } from 'react';

import { createPeriod, type Period, type PeriodDayCount } from '@/logic/statistics/periods';

import { useActiveTeam } from '../useActiveTeam';
import { useCurrentDate } from '../useCurrentTime';

export function usePeriod(dayCount: PeriodDayCount): Period {
  const { timeZone } = useActiveTeam();
  const currentDate = useCurrentDate(timeZone);
  return useMemo(() => createPeriod(dayCount, currentDate, timeZone), [dayCount, currentDate, timeZone]);
}
