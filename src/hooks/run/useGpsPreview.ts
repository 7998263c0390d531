import { useEffect, useState } from 'react';

import type { GpsFix } from '@/logic/run/events';
import { getGpsQuality, type GpsQuality } from '@/logic/run/liveMetrics';
import { SECOND_MS } from '@/logic/time';
import { getServices } from '@/services';

import { useCurrentTime } from '../useCurrentTime';

/** The signal quality before a run. Observing it also warms up the receiver. */
export function useGpsPreview(isEnabled: boolean): GpsQuality {
  const [fix, setFix] = useState<GpsFix | null>(null);
  useEffect(() => (isEnabled ? getServices().locationSource.observeFixes(setFix) : undefined), [isEnabled]);
  return getGpsQuality(fix, useCurrentTime(5 * SECOND_MS));
}
