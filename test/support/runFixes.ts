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
