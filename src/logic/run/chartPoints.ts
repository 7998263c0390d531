import { mean, range } from 'd3-array';

import type { ChartSamples } from './summary';

const KMH_PER_MPS = 3.6;
const TICK_STEPS_SEC = [5, 10, 15, 30, 60, 120, 180, 300, 600, 900, 1800, 3600, 7200];

/** The visible part of the time axis, in seconds since the start of the run. */
export interface ChartWindow {
  startSec: number;
  endSec: number;
}

export interface ChartPoint {
  timeSec: number;
  speedKmh: number;
  stepsPerMin: number | null;
}

export function getFullWindow({ speedsMps, bucketSec }: ChartSamples): ChartWindow {
  return { startSec: 0, endSec: speedsMps.length * bucketSec };
}

function overlapsPause({ pauses, bucketSec }: ChartSamples, bucketIndex: number): boolean {
  return pauses.some(
    ({ startSec, durationSec }) =>
      startSec < (bucketIndex + 1) * bucketSec && startSec + durationSec > bucketIndex * bucketSec,
  );
}

/** The step rate is that of running, so it leaves out the buckets that overlap a pause. */
function averageBuckets(chart: ChartSamples, startIndex: number, count: number): ChartPoint {
  const { bucketSec, speedsMps, steps } = chart;
  const speeds = speedsMps.slice(startIndex, startIndex + count);
  const meanSteps = mean(range(startIndex, startIndex + count), (index) =>
    overlapsPause(chart, index) ? null : steps[index],
  );
  return {
    timeSec: (startIndex + speeds.length / 2) * bucketSec,
    speedKmh: (mean(speeds) ?? 0) * KMH_PER_MPS,
    stepsPerMin: meanSteps === undefined ? null : (meanSteps * 60) / bucketSec,
  };
}

/** About `maxPointCount` points that cover `window`, each the mean of one or more buckets. */
export function listChartPoints(
  chart: ChartSamples,
  window: ChartWindow,
  maxPointCount: number,
): ChartPoint[] {
  const groupSize = Math.max(
    1,
    Math.ceil((window.endSec - window.startSec) / chart.bucketSec / maxPointCount),
  );
  const groupSec = groupSize * chart.bucketSec;
  const startIndex = Math.max(0, Math.floor(window.startSec / groupSec) - 1) * groupSize;
  const endIndex = Math.min(chart.speedsMps.length, (Math.ceil(window.endSec / groupSec) + 1) * groupSize);
  return range(startIndex, endIndex, groupSize).map((index) => averageBuckets(chart, index, groupSize));
}

/** The sample at `timeSec`, and the length of the pause that it falls into. */
export function readChartAtTime(
  chart: ChartSamples,
  timeSec: number,
): ChartPoint & { pauseSec: number | null } {
  const index = Math.min(chart.speedsMps.length - 1, Math.floor(timeSec / chart.bucketSec));
  const pause = chart.pauses.find(
    ({ startSec, durationSec }) => startSec <= timeSec && timeSec <= startSec + durationSec,
  );
  return { ...averageBuckets(chart, index, 1), timeSec, pauseSec: pause?.durationSec ?? null };
}

/** Round times in `window` that divide it into at most `maxStepCount` steps. */
export function listTimeTicks({ startSec, endSec }: ChartWindow, maxStepCount: number): number[] {
  const spanSec = endSec - startSec;
  const stepSec = TICK_STEPS_SEC.find((candidate) => spanSec / candidate <= maxStepCount) ?? spanSec;
  return range(Math.ceil(startSec / stepSec), Math.floor(endSec / stepSec) + 1).map(
    (index) => index * stepSec,
  );
}
