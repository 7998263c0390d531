import { min } from 'd3-array';

import { convertToSec, interpolateSeries } from './series';
import { DISTANCE_TOLERANCE_M, type TrackPoint } from './track';

/** The fastest stretch starts or ends on a point, so these are all the candidates. */
function listStretchDurationsMs(segment: readonly TrackPoint[], lengthM: number): number[] {
  const minStartM = (segment[0]?.distanceM ?? 0) - DISTANCE_TOLERANCE_M;
  const maxEndM = (segment.at(-1)?.distanceM ?? 0) + DISTANCE_TOLERANCE_M;
  const getTimeAt = (distanceM: number) => interpolateSeries(segment, 'distanceM', 't', distanceM);
  return segment.flatMap(({ t, distanceM }) => [
    ...(distanceM + lengthM <= maxEndM ? [getTimeAt(distanceM + lengthM) - t] : []),
    ...(distanceM - lengthM >= minStartM ? [t - getTimeAt(distanceM - lengthM)] : []),
  ]);
}

/** The fastest `lengthM` within one segment, standing time included; null if no segment is that long. */
export function findBestTimeSec(
  segments: readonly (readonly TrackPoint[])[],
  lengthM: number,
): number | null {
  const bestMs = min(segments, (segment) => min(listStretchDurationsMs(segment, lengthM)));
  return bestMs === undefined ? null : convertToSec(bestMs);
}
