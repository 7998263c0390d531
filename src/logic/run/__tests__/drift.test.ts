import { range } from 'd3-array';

import { addNoise, buildFixes, removeSpeeds } from '@test/support/runFixes';

import { recordRun } from './recordRun';
import { meetsTaskMinimum } from '../documents';

const FIRST_SEED = Number(process.env.PROPERTY_SEED ?? 1);
const STANDING_SEEDS = range(FIRST_SEED, FIRST_SEED + Number(process.env.PROPERTY_RUN_COUNT ?? 2));
const NOISE_MODELS = [
  ['white noise', 0],
  ['fast drift', 0.85],
  ['slow drift', 0.98],
];

const sampleFixes = (fixes, intervalSec) => fixes.filter((_fix, second) => second % intervalSec === 0);
const repeatLegs = (count, ...legs) => Array(count).fill(legs).flat();

function buildNoisyFixes(legs, { intervalSec = 1, hasSpeeds = false, ...noise }) {
  const fixes = sampleFixes(addNoise(buildFixes(...legs), { seed: 1, noiseM: 3, ...noise }), intervalSec);
  return hasSpeeds ? fixes : removeSpeeds(fixes);
}

const measureRun = (legs, signal, plan) => recordRun(buildNoisyFixes(legs, signal), plan).metrics;

describe.each([
  [1, true],
  [1, false],
  [5, true],
  [5, false],
])('a fix every %d s, device speeds: %s', (intervalSec, hasSpeeds) => {
  test.each(NOISE_MODELS)(
    'case 18: standing 10 minutes with 3 m of %s gives at most 15 m',
    (_description, errorCorrelation) => {
      const failedSeeds = STANDING_SEEDS.filter((seed) => {
        const metrics = measureRun([[600, 0]], { seed, errorCorrelation, intervalSec, hasSpeeds });
        return metrics.distanceM > 15 || meetsTaskMinimum(metrics);
      });
      expect(failedSeeds).toEqual([]);
    },
  );

  test('standing 10 minutes in the middle of a run is a pause', () => {
    const legs = [
      [30, 3],
      [600, 0],
      [30, 3],
    ];
    const metrics = measureRun(legs, { errorCorrelation: 0.85, intervalSec, hasSpeeds });
    expect(Math.abs(metrics.pausedSec - 600)).toBeLessThanOrEqual(20);
    expect(Math.abs(metrics.distanceM - 180)).toBeLessThanOrEqual(30);
  });

  // Smoothing and sparse fixes cut the turns, which sets the ratios under 1.
  test.each([
    ['walking at 0.8 m/s', [[300, 0.8]], 0.98],
    ['walking 12 m between stops', repeatLegs(5, [12, 1], [60, 0]), 0.9],
    ['running 90 m between stops', repeatLegs(3, [30, 3], [90, 0]), 0.98],
    ['20 m sprints with rests', repeatLegs(3, [4, 5], [60, 0], [4, -5], [60, 0]), 0.75],
    ['20 m shuttles', repeatLegs(20, [6, 20 / 6], [6, -20 / 6]), 0.55],
    ['single 20 m shuttles with rests', repeatLegs(4, [90, 0], [6, 20 / 6], [6, -20 / 6]), 0.6],
  ])('%s is no drift', (_description, legs, minRatio) => {
    const distanceM = legs.reduce((total, [durationSec, speed]) => total + durationSec * Math.abs(speed), 0);
    const metrics = measureRun(legs, { noiseM: 2, intervalSec, hasSpeeds });
    expect(metrics.distanceM).toBeGreaterThanOrEqual(minRatio * distanceM);
  });
});

test('a recording that is one pause has no distance, although its ends are 18 m apart', () => {
  expect(recordRun(buildFixes([600, 0.03])).metrics).toMatchObject({ distanceM: 0, pausedSec: 600 });
});

test('moving 120 m below the auto-pause speed keeps its distance', () => {
  expect(recordRun(buildFixes([300, 0.4])).metrics).toMatchObject({ distanceM: 120, pausedSec: 300 });
});

test('drift that is taken back after a rest has ended does not lengthen the next interval', () => {
  const plan = { intervals: [{ workMeters: 200, restSec: 25 }], repeats: 2 };
  const legs = [
    [50, 4],
    [90, 0],
    [70, 4],
  ];
  const endTimesSec = range(1, 21).map((seed) => {
    const { intervals } = measureRun(legs, { seed, errorCorrelation: 0, intervalSec: 5 }, plan);
    return intervals[0].sec + intervals[1].sec + intervals[2].sec;
  });
  // The runner passes the second 200 m at 190 s.
  expect(Math.max(...endTimesSec)).toBeLessThanOrEqual(192);
});
