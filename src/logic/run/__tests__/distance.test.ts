import fc from 'fast-check';

import {
  buildFix,
  buildFixes,
  FOUR_BY_400_PLAN,
  METERS_PER_DEGREE,
  removeSpeeds,
  STARTED_AT,
} from '@test/support/runFixes';

import { buildEvent, recordRun } from './recordRun';
import { runChartSchema, runRouteSchema, runSchema } from '../../model/run';
import { createRunDocuments } from '../documents';
import { decodeRoute } from '../route';

const shiftNorth = (fix, meters) => ({ ...fix, lat: fix.lat + meters / METERS_PER_DEGREE });

describe('filter and smoothing', () => {
  test('the window is centred and shrinks to 1, 3, 5, 5, 3, 1 points', () => {
    const { route } = recordRun([0, 9, 12, 15, 24, 30].map((northM, second) => buildFix(second, northM)));
    const [points] = decodeRoute(route, STARTED_AT);
    expect(points.map(({ lat }) => Math.round((lat - 48) * METERS_PER_DEGREE))).toEqual([
      0, 7, 12, 18, 23, 30,
    ]);
  });

  test.each([
    ['an accuracy of 26 m', { accuracyM: 26 }, 297],
    ['a negative accuracy', { accuracyM: -1 }, 297],
    ['a non-finite latitude', { lat: NaN }, 297],
    ['a time in the future', { t: STARTED_AT + 200_000 }, 297],
    ['a time that does not increase', { t: STARTED_AT + 99_000 }, 297],
    ['an accuracy of 25 m', { accuracyM: 25 }, 300],
    ['an unknown accuracy', { accuracyM: null }, 300],
  ])('a last fix with %s', (_description, overrides, expectedDistanceM) => {
    const lastEvent = buildEvent('fix', 100, { fix: buildFix(100, 300, overrides) });
    expect(recordRun([...buildFixes([99, 3]), lastEvent]).metrics.distanceM).toBe(expectedDistanceM);
  });

  test('a cached fix from before the start adds no distance', () => {
    const cachedEvent = buildEvent('fix', 0, { fix: buildFix(-60, -100) });
    expect(recordRun([cachedEvent, ...buildFixes([100, 3])]).metrics.distanceM).toBe(300);
  });

  test('case 12: 300 m walked during a manual pause do not count', () => {
    const fixes = buildFixes([200, 2.5], [200, 1.5], [200, 2.5]);
    const { metrics, route } = recordRun([
      ...fixes.slice(0, 201),
      buildEvent('pause', 200),
      ...fixes.slice(201, 400),
      buildEvent('resume', 400),
      ...fixes.slice(400),
    ]);
    expect(metrics).toMatchObject({ distanceM: 1000, movingSec: 400, pausedSec: 200, best1KmSec: null });
    expect(metrics.splitsKm).toEqual([{ km: 1, sec: 400, steps: null }]);
    expect(route.segmentStartIndexes).toEqual([0, 201]);
  });

  test('case 13: a first fix 2 km off is ignored', () => {
    const fixes = buildFixes([1, 0], [200, 3]);
    fixes[0] = buildFix(0, 2000, { accuracyM: 10 });
    expect(recordRun(fixes).metrics.distanceM).toBe(600);
  });

  test('three consistent fixes after a jump start a segment, with no distance across the jump', () => {
    const { metrics, route } = recordRun(
      buildFixes([201, 3]).map((fix, second) => shiftNorth(fix, second > 100 ? 500 : 0)),
    );
    expect(metrics.distanceM).toBe(600);
    expect(route.segmentStartIndexes).toEqual([0, 101]);
  });

  test('case 14: 80 s without a fix count as a straight line and no pause', () => {
    const fixes = buildFixes([280, 3]).filter((_fix, second) => second <= 100 || second >= 180);
    expect(recordRun(fixes).metrics).toMatchObject({ distanceM: 840, pausedSec: 0 });
  });

  test('case 21: a 150 m spike leaves the best kilometre at 5:00', () => {
    const fixes = buildFixes([900, 1000 / 300]);
    fixes[450] = shiftNorth(fixes[450], 150);
    expect(recordRun(fixes).metrics).toMatchObject({ distanceM: 3000, best1KmSec: 300, best5KmSec: null });
  });

  test('case 22: a batch that is delivered twice changes nothing', () => {
    const fixes = buildFixes([200, 3]);
    const { metrics } = recordRun([...fixes.slice(0, 120), ...fixes.slice(90)]);
    expect(metrics).toMatchObject({ distanceM: 600, movingSec: 200 });
  });

  test('case 22: a run across the antimeridian keeps its distance', () => {
    const fixes = buildFixes([200, 3]).map((fix, second) => {
      const lon = 180 + (3 * second - 300) / METERS_PER_DEGREE;
      return { ...fix, lat: 0, lon: lon > 180 ? lon - 360 : lon };
    });
    expect(recordRun(fixes).metrics.distanceM).toBe(600);
  });
});

// Without speeds, the 5 m radius also takes in one second of running at each edge of a stop.
describe.each([
  ['with device speeds', (fixes) => fixes, 0],
  ['without device speeds', removeSpeeds, 1],
])('auto-pause %s', (_description, prepareFixes, edgeSec) => {
  test('case 15: 15 s of 40 m accuracy at 3 m/s are no pause', () => {
    const fixes = buildFixes([200, 3]).map((fix, second) =>
      second > 60 && second <= 75 ? { ...fix, accuracyM: 40 } : fix,
    );
    expect(recordRun(prepareFixes(fixes)).metrics).toMatchObject({ distanceM: 600, pausedSec: 0 });
  });

  test('case 16: standing 60 s with one 0.7 m/s sample is one pause of 60 s', () => {
    const fixes = buildFixes([100, 3], [60, 0], [100, 3]).map((fix, second) => ({
      ...fix,
      speed: fix.speed || (second === 130 ? 0.7 : 0.1),
    }));
    const { chart, metrics } = recordRun(prepareFixes(fixes));
    expect(chart.pauses).toEqual([{ startSec: 100 - edgeSec, durationSec: 60 + 2 * edgeSec }]);
    expect(metrics).toMatchObject({ distanceM: 600, movingSec: 200 - 2 * edgeSec });
  });

  test('standing 7 s is no pause', () => {
    expect(recordRun(prepareFixes(buildFixes([60, 3], [7, 0], [60, 3]))).metrics.pausedSec).toBe(0);
  });

  test('walking at 0.8 m/s is no pause', () => {
    expect(recordRun(prepareFixes(buildFixes([100, 0.8]))).metrics).toMatchObject({
      distanceM: 80,
      pausedSec: 0,
    });
  });

  test('case 17: standing 120 s without fixes leaves 660 s of moving time', () => {
    const fixes = buildFixes([600, 3], [120, 0], [60, 3]).filter(
      (_fix, second) => second <= 600 || second >= 720,
    );
    expect(recordRun(prepareFixes(fixes)).metrics).toMatchObject({
      movingSec: 660 - edgeSec,
      pausedSec: 120 + edgeSec,
    });
  });
});

describe('auto-pause interrupted without device speeds', () => {
  test('case 18: drift that leaves the 5 m radius once a minute adds no distance', () => {
    const fixes = buildFixes([600, 0]).map((fix, second) =>
      shiftNorth(fix, second % 60 >= 30 && second % 60 < 35 ? 3 : -3),
    );
    const { chart, metrics } = recordRun(removeSpeeds(fixes));
    expect(chart.pauses).toEqual([{ startSec: 0, durationSec: 600 }]);
    expect(metrics.distanceM).toBe(0);
  });

  test('a 20 m sprint separates two pauses', () => {
    const { chart, metrics } = recordRun(removeSpeeds(buildFixes([30, 0], [4, 5], [30, 0])));
    expect(chart.pauses).toHaveLength(2);
    expect(metrics.distanceM).toBe(20);
  });

  test('a pause does not extend across a manual pause', () => {
    const fixes = removeSpeeds(buildFixes([30, 0], [4, 2], [30, 0]));
    const { metrics } = recordRun([
      ...fixes.slice(0, 31),
      buildEvent('pause', 30),
      buildEvent('resume', 34),
      ...fixes.slice(34),
    ]);
    expect(metrics.distanceM).toBe(0);
  });
});

test('any sequence of events gives documents that satisfy the schemas', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom(
      'fix',
      'fix',
      'fix',
      'fix',
      'fix',
      'fix',
      'tick',
      'pause',
      'resume',
      'resume',
      'steps',
    ),
    durationSec: fc.constantFrom(-5, 0, 0.2, 1, 1, 1, 1, 4, 30, 120),
    speed: fc.constantFrom(0, 0.2, 4, 4, 11, 500, NaN),
    delaySec: fc.constantFrom(0, 0, -2, 20),
    count: fc.nat(5000),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 150, size: 'max' }), (steps) => {
      let second = 0;
      let northM = 0;
      const events = steps.map(({ type, durationSec, speed, delaySec, count }) => {
        second += durationSec;
        northM += (speed || 0) * durationSec;
        const fix = buildFix(second - delaySec, northM, { speed });
        return buildEvent(type, second, { fix, samples: [{ t: fix.t, count }] });
      });
      const { run, details } = createRunDocuments(recordRun(events, FOUR_BY_400_PLAN), {
        id: 'run',
        userId: 'player',
        teamId: null,
        assignmentId: null,
        taskTitle: null,
        effort: null,
        note: '',
      });
      runSchema.parse(run);
      runChartSchema.parse(details[0]);
      runRouteSchema.parse(details[1]);
      expect(run.movingSec + run.pausedSec).toBeCloseTo((run.endedAt - run.startedAt) / 1000, 0);
    }),
    { numRuns: 300, seed: 1 },
  );
});
