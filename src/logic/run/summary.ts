import { bisectRight, groups, min, pairs, range } from 'd3-array';

import { findBestTimeSec } from './bestTime';
import type { RunState } from './engine';
import type { StepSample } from './events';
import { listValues } from './linkedList';
import { type EncodedRoute, encodeRoute, trimRoute } from './route';
import {
  clipRanges,
  convertToSec,
  getUnpausedMs,
  interpolateSeries,
  roundNumber,
  type TimeRange,
} from './series';
import { countSteps, getTotalSteps } from './steps';
import { getDistanceM, splitSegments, type TrackPoint } from './track';
import { MAX_SAMPLE_COUNT, type Run, type RunChart } from '../model/run';

const MIN_BUCKET_SEC = 5;
const MAX_BUCKET_COUNT = 720;

/** The fields of a run that come from the recording. */
export type RunMetrics = Omit<
  Run,
  'id' | 'userId' | 'teamId' | 'assignmentId' | 'taskTitle' | 'free' | 'effort' | 'note'
>;
export type ChartSamples = Omit<RunChart, 'id' | 'userId'>;

export interface RunSummary {
  metrics: RunMetrics;
  chart: ChartSamples;
  route: EncodedRoute;
  staffRoute: EncodedRoute;
}

function measureDistanceM(points: readonly TrackPoint[], { startMs, endMs }: TimeRange): number {
  const getDistanceAt = (timeMs: number) => interpolateSeries(points, 't', 'distanceM', timeMs);
  return Math.max(0, getDistanceAt(endMs) - getDistanceAt(startMs));
}

function getBucketSec({ startedAt, currentTimeMs }: RunState): number {
  return Math.max(MIN_BUCKET_SEC, Math.ceil((currentTimeMs - startedAt) / 1000 / MAX_BUCKET_COUNT));
}

/** A remainder shorter than a bucket gets no sample. */
function listBuckets(state: RunState): TimeRange[] {
  const boundaries = range(state.startedAt, state.currentTimeMs + 1, getBucketSec(state) * 1000);
  return pairs(boundaries, (startMs, endMs) => ({ startMs, endMs }));
}

/** The finished phases, and the one that Finish cut short. */
function listStartedPhases({ intervalProgress: { phases, phaseEnds }, startedAt, currentTimeMs }: RunState) {
  return phases
    .slice(0, phaseEnds.length + 1)
    .map(({ idx, kind }, index) => ({
      idx,
      kind,
      startMs: phaseEnds[index - 1]?.t ?? startedAt,
      endMs: phaseEnds[index]?.t ?? currentTimeMs,
      meters: phaseEnds[index]?.meters,
      finished: index < phaseEnds.length,
    }))
    .filter(({ finished, startMs, endMs }) => finished || endMs - startMs >= 1000);
}

/** Every time at which the summary needs a step count, in order. */
export function listStepBoundaries(state: RunState): number[] {
  const ranges = [...state.splits, ...listStartedPhases(state), ...listBuckets(state), ...state.manualPauses];
  const timesMs = ranges.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  return [...new Set([state.startedAt, ...timesMs, state.currentTimeMs])]
    .filter((timeMs) => timeMs <= state.currentTimeMs)
    .sort((left, right) => left - right);
}

function summarizeIntervals(
  state: RunState,
  points: readonly TrackPoint[],
  stepSamples: readonly StepSample[],
): Run['intervals'] {
  return listStartedPhases(state).map(({ idx, kind, meters, finished, ...timeRange }) => ({
    idx,
    kind,
    sec: convertToSec(getUnpausedMs(timeRange, state.manualPauses)),
    meters: roundNumber(meters ?? measureDistanceM(points, timeRange), 1),
    steps: countSteps(stepSamples, timeRange),
    finished,
  }));
}

/** The fastest `lengthM` that spans no planned rest. An interval of that length counts with its own time. */
function findRunBestSec(state: RunState, segments: readonly TrackPoint[][], lengthM: number): number | null {
  const phases = listStartedPhases(state);
  const restBoundsMs = phases.flatMap(({ kind, startMs, endMs }) =>
    kind === 'rest' ? [startMs, endMs] : [],
  );
  const subsegments = segments.flatMap((segment) =>
    groups(segment, ({ t }) => bisectRight(restBoundsMs, t)).map(([, points]) => points),
  );
  const intervalTimesSec = phases
    .filter(({ meters }) => meters === lengthM)
    .map(({ startMs, endMs }) => convertToSec(endMs - startMs));
  return min([findBestTimeSec(subsegments, lengthM), ...intervalTimesSec], (sec) => sec) ?? null;
}

/** `state` must be that of a finished run. */
export function summarizeRun(state: RunState): RunSummary {
  const { startedAt, currentTimeMs: endedAt, track } = state;
  const runRange = { startMs: startedAt, endMs: endedAt };
  const points = listValues(track.points);
  const segments = splitSegments(points);
  const stepSamples = listValues(state.stepLog.samples);
  const pauses = clipRanges([...state.manualPauses, ...listValues(track.autoPauses)], runRange).sort(
    (left, right) => left.startMs - right.startMs,
  );
  const movingMs = getUnpausedMs(runRange, pauses);
  const distanceM = roundNumber(getDistanceM(track), 1);
  const bucketSec = getBucketSec(state);
  const buckets = listBuckets(state);

  return {
    metrics: {
      startedAt,
      endedAt,
      movingSec: convertToSec(movingMs),
      pausedSec: convertToSec(endedAt - startedAt - movingMs),
      distanceM,
      steps: getTotalSteps(state.stepLog),
      // Auto-pause can take back drift that had completed a kilometre.
      splitsKm: state.splits
        .slice(0, Math.floor(distanceM / 1000))
        .map((split, index) => ({ km: index + 1, sec: split.sec, steps: countSteps(stepSamples, split) })),
      intervals: summarizeIntervals(state, points, stepSamples),
      best1KmSec: findRunBestSec(state, segments, 1000),
      best5KmSec: findRunBestSec(state, segments, 5000),
    },
    chart: {
      bucketSec,
      // The drift between the two ends of a pause is no speed.
      speedsMps: buckets.map((bucket) =>
        getUnpausedMs(bucket, pauses) > 0 ? roundNumber(measureDistanceM(points, bucket) / bucketSec, 2) : 0,
      ),
      steps: buckets.map((bucket) => countSteps(stepSamples, bucket)),
      pauses: pauses.slice(0, MAX_SAMPLE_COUNT).map(({ startMs, endMs }) => ({
        startSec: convertToSec(startMs - startedAt),
        durationSec: convertToSec(endMs - startMs),
      })),
    },
    route: encodeRoute(points, startedAt),
    staffRoute: encodeRoute(trimRoute(points), startedAt),
  };
}
