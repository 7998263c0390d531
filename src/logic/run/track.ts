import { detectPause, slideAutoPauseWindow } from './autoPause';
import type { GpsFix } from './events';
import { computeDistanceM, type Position } from './geodesy';
import { appendValue, dropLastWhile, type LinkedList, listValues } from './linkedList';
import { interpolateSeries, type TimeRange } from './series';
import { getProvisionalFixes, isSignalGap, slideWindow } from './smoothing';

/** Half of the precision at which distances are stored. */
export const DISTANCE_TOLERANCE_M = 0.05;

export interface RoutePoint extends Position {
  t: number;
}

export interface TrackPoint extends RoutePoint {
  /** From the start of the run. */
  distanceM: number;
  startsSegment: boolean;
}

export interface Track {
  points: LinkedList<TrackPoint>;
  autoPauses: LinkedList<TimeRange>;
  /** Raw fixes, the last two of which are not in `points` yet. */
  smoothingWindow: readonly GpsFix[];
  /** Smoothed fixes of the current segment; empty between segments. */
  autoPauseWindow: readonly GpsFix[];
}

export const EMPTY_TRACK: Track = {
  points: null,
  autoPauses: null,
  smoothingWindow: [],
  autoPauseWindow: [],
};

/** Replaces the pause that `pause` extends, if any, and drops the points after its start. */
function addAutoPause(track: Track, pause: TimeRange): Track {
  const earlierPauses = dropLastWhile(track.autoPauses, ({ endMs }) => endMs >= pause.startMs);
  return {
    ...track,
    points: dropLastWhile(track.points, ({ t }) => t > pause.startMs),
    autoPauses: appendValue(earlierPauses, pause),
  };
}

function addSmoothedFix(previousTrack: Track, fix: GpsFix): Track {
  const autoPauseWindow = slideAutoPauseWindow(previousTrack.autoPauseWindow, fix);
  const pause = detectPause(autoPauseWindow, previousTrack.autoPauses?.value, previousTrack.points);
  const track = pause ? addAutoPause(previousTrack, pause) : previousTrack;
  const startsSegment = autoPauseWindow.length === 1;
  const stepM = track.points && !startsSegment ? computeDistanceM(track.points.value, fix) : 0;
  const point = {
    t: fix.t,
    lat: fix.lat,
    lon: fix.lon,
    distanceM: getDistanceM(track) + stepM,
    startsSegment,
  };
  return { ...track, autoPauseWindow, points: appendValue(track.points, point) };
}

/** The track with its two provisional points, as it would be if no further fix arrived. */
export function flushTrack(track: Track): Track {
  return { ...getProvisionalFixes(track.smoothingWindow).reduce(addSmoothedFix, track), smoothingWindow: [] };
}

/** No window and no distance connects the next fix to the previous one. */
export function endSegment(track: Track): Track {
  return { ...flushTrack(track), autoPauseWindow: [] };
}

export function addAcceptedFix(previousTrack: Track, fix: GpsFix): Track {
  const previousFix = previousTrack.smoothingWindow.at(-1);
  const track = previousFix && isSignalGap(previousFix, fix) ? flushTrack(previousTrack) : previousTrack;
  const { window, finalFix } = slideWindow(track.smoothingWindow, fix);
  return { ...(finalFix ? addSmoothedFix(track, finalFix) : track), smoothingWindow: window };
}

export function getDistanceM(track: Track): number {
  return track.points?.value.distanceM ?? 0;
}

/** The cost grows with the number of points after `timeMs`. */
export function getDistanceAtTime(track: Track, timeMs: number): number {
  const recentPoints = listValues(track.points, ({ t }) => t < timeMs);
  return interpolateSeries(recentPoints, 't', 'distanceM', timeMs);
}

/** When the track reached `distanceM`, or null if it has not. */
export function findCrossingTime(track: Track, distanceM: number): number | null {
  const minDistanceM = distanceM - DISTANCE_TOLERANCE_M;
  if (getDistanceM(track) < minDistanceM) return null;
  const crossingStep = listValues(track.points, (point) => point.distanceM < minDistanceM).slice(0, 2);
  return Math.round(interpolateSeries(crossingStep, 'distanceM', 't', distanceM));
}

export function splitSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments.at(-1);
    if (segment && !point.startsSegment) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}
