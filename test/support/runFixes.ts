import { offsetPosition } from '@/logic/run/geodesy';
import { advanceRunner, createRunner, measureFix } from '@dev/simulation/runner';

export const STARTED_AT = Date.UTC(2027, 0, 14, 17);
export const FOUR_BY_400_PLAN = { intervals: [{ workMeters: 400, restSec: 60 }], repeats: 4 };

/** One degree of a great circle on the mean Earth sphere. */
export const METERS_PER_DEGREE = 111_195.08;

/** An exact fix `northM` north of the start, `second` seconds into the run. */
export function buildFix(second, northM, overrides = {}) {
  return {
    t: STARTED_AT + second * 1000,
    lat: 48 + northM / METERS_PER_DEGREE,
    lon: 11,
    accuracyM: 5,
    speed: null,
    ...overrides,
  };
}

/** One exact fix per second, from second 0, of a run due north. Each leg is `[durationSec, speedMps]`. */
export function buildFixes(...legs) {
  const fixes = [buildFix(0, 0, { speed: legs[0][1] })];
  let northM = 0;
  for (const [durationSec, speed] of legs) {
    for (let second = 0; second < durationSec; second++) {
      northM += speed;
      fixes.push(buildFix(fixes.length, northM, { speed }));
    }
  }
  return fixes;
}

export function removeSpeeds(fixes) {
  return fixes.map((fix) => ({ ...fix, speed: null }));
}

/** The simulator's error starts at 0, and has its full size after this time. */
const ERROR_SETTLING_SEC = 150;

/** Adds the simulator's position and speed errors to exact `fixes` that are one second apart. */
export function addNoise(fixes, { seed, noiseM, errorCorrelation }) {
  let runner = createRunner({ seed, noiseM, errorCorrelation, lapLengthM: 400 });
  while (runner.elapsedSec < ERROR_SETTLING_SEC) runner = advanceRunner(runner, 0);
  return fixes.map((fix) => {
    runner = advanceRunner(runner, 0);
    const { speed } = measureFix({ ...runner, speedMps: fix.speed }, fix.t);
    return { ...fix, ...offsetPosition(fix, runner.positionError), speed };
  });
}
