import { AUTO_PAUSE_SPEED_MPS } from './autoPause';
import { getActiveSec, getMovingSec, getRunTarget, type RunState } from './engine';
import type { GpsFix, RunTarget } from './events';
import { MAX_ACCURACY_M } from './fixFilter';
import { getCurrentPhase, getPhaseStartDistanceM, getPhaseTarget } from './intervals';
import { listValues } from './linkedList';
import { getTotalSteps } from './steps';
import { flushTrack, getDistanceM, type Track } from './track';

const GOOD_ACCURACY_M = 12;
const MAX_FIX_AGE_MS = 10_000;
const PACE_WINDOW_MS = 15_000;
const MIN_PACE_WINDOW_MS = 4000;
/** One noisy fix does not end the display of an auto-pause. */
const AUTO_PAUSE_HOLD_MS = 2000;

export type GpsQuality = 'searching' | 'poor' | 'fair' | 'good';

/** Fixes of `poor` quality are dropped. */
export function getGpsQuality(fix: GpsFix | null, currentTimeMs: number): GpsQuality {
  if (!fix || currentTimeMs - fix.t > MAX_FIX_AGE_MS) return 'searching';
  const accuracyM = fix.accuracyM ?? MAX_ACCURACY_M;
  if (accuracyM < 0 || accuracyM > MAX_ACCURACY_M) return 'poor';
  return accuracyM <= GOOD_ACCURACY_M ? 'good' : 'fair';
}

interface Countdown extends RunTarget {
  remainingAmount: number;
}

export interface LiveMetrics {
  /** Without manual pauses. */
  elapsedSec: number;
  distanceM: number;
  paceSecPerKm: number | null;
  steps: number | null;
  isAutoPaused: boolean;
  /** Of the current interval or the run's target. */
  countdown: Countdown | null;
}

function computeCurrentPace(track: Track, currentTimeMs: number): number | null {
  const last = track.points?.value;
  if (!last || currentTimeMs - last.t > MAX_FIX_AGE_MS) return null;
  const startMs = Math.max(last.t - PACE_WINDOW_MS, track.autoPauses?.value.endMs ?? 0);
  const [first = last] = listValues(track.points, ({ t, startsSegment }) => startsSegment || t <= startMs);
  if (last.t - first.t < MIN_PACE_WINDOW_MS) return null;
  const speedMps = ((last.distanceM - first.distanceM) * 1000) / (last.t - first.t);
  return speedMps < AUTO_PAUSE_SPEED_MPS ? null : 1000 / speedMps;
}

function computeCountdown(state: RunState, track: Track): Countdown | null {
  const { intervalProgress, isTargetReached } = state;
  const phase = getCurrentPhase(intervalProgress);
  const target = phase ? getPhaseTarget(phase) : getRunTarget(state);
  if (!target || isTargetReached) return null;
  const { unit, amount } = target;
  const getCompletedSec = () =>
    phase ? getActiveSec(state, intervalProgress.phaseStartMs) : getMovingSec(state, track);
  const completedAmount =
    unit === 'm' ? getDistanceM(track) - getPhaseStartDistanceM(intervalProgress, track) : getCompletedSec();
  return { unit, amount, remainingAmount: Math.min(amount, Math.max(0, amount - completedAmount)) };
}

export function computeLiveMetrics(state: RunState): LiveMetrics {
  const track = flushTrack(state.track);
  const isRecording = state.status === 'recording';
  const timeSincePauseMs = (track.points?.value.t ?? 0) - (track.autoPauses?.value.endMs ?? -Infinity);
  return {
    elapsedSec: Math.floor(getActiveSec(state, state.startedAt)),
    distanceM: getDistanceM(track),
    paceSecPerKm: isRecording ? computeCurrentPace(track, state.currentTimeMs) : null,
    steps: getTotalSteps(state.stepLog),
    isAutoPaused: isRecording && timeSincePauseMs <= AUTO_PAUSE_HOLD_MS,
    countdown: computeCountdown(state, track),
  };
}
