import { AUTO_PAUSE_WINDOW_MS, detectPause, slideAutoPauseWindow } from './autoPause';
import { detectDrift, type Drift, DRIFT_RADIUS_M, isNearCenter, slideDriftWindow } from './drift';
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
  /** Raw fixes of the current segment. */
  driftWindow: readonly GpsFix[];
}

export const EMPTY_TRACK: Track = {
  points: null,
  autoPauses: null,
  smoothingWindow: [],
  autoPauseWindow: [],
  driftWindow: [],
};

/** The auto-pause that lasts until the last point, if any. */
export function getCurrentPause({ autoPauses, points }: Track): TimeRange | null {
  return autoPauses && autoPauses.value.endMs === points?.value.t ? autoPauses.value : null;
}

function isPausedSince(track: Track, timeMs: number): boolean {
  return (getCurrentPause(track)?.startMs ?? Infinity) <= timeMs;
}

/** Replaces the pause that `pause` extends, if any, and drops the points after its start. */
function addAutoPause(track: Track, pause: TimeRange): Track {
  const earlierPauses = dropLastWhile(track.autoPauses, ({ endMs }) => endMs >= pause.startMs);
  return {
    ...track,
    points: dropLastWhile(track.points, ({ t }) => t > pause.startMs),
    autoPauses: appendValue(earlierPauses, pause),
  };
}

function appendPoint(track: Track, { t, lat, lon }: RoutePoint, startsSegment: boolean): Track {
  const stepM = track.points && !startsSegment ? computeDistanceM(track.points.value, { lat, lon }) : 0;
  const point = { t, lat, lon, distanceM: getDistanceM(track) + stepM, startsSegment };
  return { ...track, points: appendValue(track.points, point) };
}

function addSmoothedFix(previousTrack: Track, fix: GpsFix): Track {
  const autoPauseWindow = slideAutoPauseWindow(previousTrack.autoPauseWindow, fix);
  const pause = detectPause(autoPauseWindow, previousTrack.autoPauses?.value, previousTrack.points);
  const track = pause ? addAutoPause(previousTrack, pause) : previousTrack;
  return appendPoint({ ...track, autoPauseWindow }, fix, autoPauseWindow.length === 1);
}

/** The start of the segment if `drift` includes it, or else of the pause or point where it first nears its center. */
function findDriftStartTime({ points, autoPauses }: Track, drift: Drift): number | undefined {
  const firstFixMs = drift.fixes[0]?.t ?? 0;
  const driftPoints = listValues(points, ({ t }) => t <= firstFixMs);
  if (driftPoints[0]?.startsSegment && driftPoints[0].t === firstFixMs) return firstFixMs;
  const arrivalMs = drift.fixes.find((fix) => isNearCenter(drift, fix))?.t ?? Infinity;
  const pause = dropLastWhile(autoPauses, ({ startMs }) => startMs > arrivalMs)?.value;
  return pause && pause.endMs >= arrivalMs ? pause.startMs : driftPoints.find(({ t }) => t >= arrivalMs)?.t;
}

/** Turns drift up to the last point into one pause. Away from the center the runner may be leaving, unless `endsSegment`. */
function collapseDrift(track: Track, endsSegment: boolean): Track {
  const lastPoint = track.points?.value;
  if (!lastPoint || isPausedSince(track, track.driftWindow[0]?.t ?? 0)) return track;
  const drift = detectDrift(track.driftWindow);
  if (!drift || !(endsSegment || isNearCenter(drift, lastPoint))) return track;
  const startMs = findDriftStartTime(track, drift);
  if (startMs === undefined || lastPoint.t - startMs < AUTO_PAUSE_WINDOW_MS) return track;
  return appendPoint(addAutoPause(track, { startMs, endMs: lastPoint.t }), lastPoint, false);
}

/** The line across a pause stands for the way into it and out of it. A segment that is one pause has neither. */
function clearStationarySegment(track: Track): Track {
  const startPoint = track.points?.previous?.value;
  if (!track.points || !startPoint?.startsSegment || !isPausedSince(track, startPoint.t)) return track;
  const { value: endPoint, previous } = track.points;
  return computeDistanceM(startPoint, endPoint) <= 2 * DRIFT_RADIUS_M
    ? appendPoint({ ...track, points: previous }, { ...startPoint, t: endPoint.t }, false)
    : track;
}

/** The track with its two provisional points, as it would be if no further fix arrived. */
export function flushTrack(track: Track): Track {
  return { ...getProvisionalFixes(track.smoothingWindow).reduce(addSmoothedFix, track), smoothingWindow: [] };
}

/** No window and no distance connects the next fix to the previous one. */
export function endSegment(track: Track): Track {
  const finalTrack = clearStationarySegment(collapseDrift(flushTrack(track), true));
  return { ...finalTrack, autoPauseWindow: [], driftWindow: [] };
}

export function addAcceptedFix(previousTrack: Track, fix: GpsFix): Track {
  const previousFix = previousTrack.smoothingWindow.at(-1);
  const track = previousFix && isSignalGap(previousFix, fix) ? flushTrack(previousTrack) : previousTrack;
  const { window, finalFix } = slideWindow(track.smoothingWindow, fix);
  const smoothedTrack = finalFix ? addSmoothedFix(track, finalFix) : track;
  const driftWindow = slideDriftWindow(track.driftWindow, fix);
  return collapseDrift({ ...smoothedTrack, smoothingWindow: window, driftWindow }, false);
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
