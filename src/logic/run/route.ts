import { decode, encode } from '@googlemaps/polyline-codec';

import type { RoutePoint, TrackPoint } from './track';
import { MAX_SAMPLE_COUNT, type RunRoute } from '../model/run';

/** Staff see a route without this much of its start and of its end. */
export const TRIMMED_DISTANCE_M = 200;

const COORDINATE_PRECISION = 6;
const TIME_UNIT_MS = 100;
const DEFAULT_STEP_MS = 1000;
const MAX_TIME_ERROR_MS = 500;

export type EncodedRoute = Omit<RunRoute, 'id' | 'userId'>;

export function trimRoute(points: readonly TrackPoint[]): TrackPoint[] {
  const maxDistanceM = (points.at(-1)?.distanceM ?? 0) - TRIMMED_DISTANCE_M;
  return points.filter(({ distanceM }) => distanceM >= TRIMMED_DISTANCE_M && distanceM <= maxDistanceM);
}

/** A point follows its predecessor by one second; only the others get an (index, time offset) pair. */
function encodeTimes(points: readonly RoutePoint[], startedAt: number): string {
  const keyframes: [number, number][] = [];
  let offsetMs = -DEFAULT_STEP_MS;
  points.forEach(({ t }, index) => {
    if (Math.abs(t - startedAt - offsetMs - DEFAULT_STEP_MS) <= MAX_TIME_ERROR_MS) {
      offsetMs += DEFAULT_STEP_MS;
    } else {
      offsetMs = Math.max(offsetMs, Math.round((t - startedAt) / TIME_UNIT_MS) * TIME_UNIT_MS);
      keyframes.push([index, offsetMs / TIME_UNIT_MS]);
    }
  });
  return encode(keyframes, 0);
}

export function encodeRoute(points: readonly TrackPoint[], startedAt: number): EncodedRoute {
  return {
    points: encode(
      points.map(({ lat, lon }) => [lat, lon]),
      COORDINATE_PRECISION,
    ),
    times: encodeTimes(points, startedAt),
    segmentStartIndexes: points
      .flatMap(({ startsSegment }, index) => (startsSegment || index === 0 ? [index] : []))
      .slice(0, MAX_SAMPLE_COUNT),
  };
}

/** The route's segments, none of them empty. */
export function decodeRoute(route: EncodedRoute, startedAt: number): RoutePoint[][] {
  const timeOffsetsByIndex = new Map(decode(route.times, 0));
  let t = startedAt - DEFAULT_STEP_MS;
  const points = decode(route.points, COORDINATE_PRECISION).map(([lat, lon], index) => {
    const timeOffset = timeOffsetsByIndex.get(index);
    t = timeOffset === undefined ? t + DEFAULT_STEP_MS : startedAt + timeOffset * TIME_UNIT_MS;
    return { t, lat, lon };
  });
  return route.segmentStartIndexes
    .map((startIndex, index) => points.slice(startIndex, route.segmentStartIndexes[index + 1]))
    .filter((segment) => segment.length > 0);
}
