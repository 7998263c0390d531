import { simulateRun } from '@dev/simulation/simulateRun';
import { buildFix, buildFixes, FOUR_BY_400_PLAN, STARTED_AT } from '@test/support/runFixes';

import { buildEvent, recordRun } from './recordRun';
import { applyRunEvents, createRunState } from '../engine';
import { computeLiveMetrics, getGpsQuality } from '../liveMetrics';
import { summarizeRun } from '../summary';

const TIMED_PLAN = { intervals: [{ workSec: 120, restSec: 60 }], repeats: 2 };

const listTimes = ({ announcements }) => announcements.map(({ second, type }) => `${second} ${type}`);

describe('intervals', () => {
  test('case 19: standing rests end on time from fixes alone, with each announcement once', () => {
    const result = recordRun(buildFixes([120, 3], [60, 0], [120, 3], [70, 0]), TIMED_PLAN);
    expect(listTimes(result)).toEqual([
      '0 work',
      '120 rest',
      '180 work',
      '300 rest',
      '360 intervalsFinished',
    ]);
    expect(result.metrics.intervals.map(({ idx, kind, sec }) => [idx, kind, sec])).toEqual([
      [1, 'work', 120],
      [1, 'rest', 60],
      [2, 'work', 120],
      [2, 'rest', 60],
    ]);
  });

  test('rejected fixes advance the interval clock', () => {
    const fixes = buildFixes([130, 3]).map((fix) => ({ ...fix, accuracyM: 80 }));
    expect(listTimes(recordRun(fixes, TIMED_PLAN))).toEqual(['0 work', '120 rest']);
  });

  test('a manual pause stops the interval clock', () => {
    const fixes = buildFixes([200, 3]);
    const result = recordRun(
      [
        ...fixes.slice(0, 101),
        buildEvent('pause', 100),
        ...fixes.slice(101, 145),
        buildEvent('resume', 145),
        ...fixes.slice(145),
      ],
      TIMED_PLAN,
    );
    expect(listTimes(result)).toEqual(['0 work', '165 rest']);
    expect(result.metrics.intervals[0]).toMatchObject({ sec: 120, meters: 360 });
  });

  test('after a gap only the current phase is announced', () => {
    const { announcements } = recordRun([buildEvent('tick', 0), buildEvent('tick', 200)], TIMED_PLAN);
    expect(announcements).toMatchObject([
      { type: 'work', idx: 1, workIntervalCount: 2 },
      { type: 'work', idx: 2, workIntervalCount: 2 },
    ]);
  });

  test('a distance boundary is announced with the first fix past it, and its time is interpolated', () => {
    const result = recordRun(buildFixes([200, 3]), FOUR_BY_400_PLAN);
    expect(listTimes(result)).toEqual(['0 work', '134 rest', '194 work']);
    expect(result.metrics.intervals).toMatchObject([
      { kind: 'work', sec: 133.3, meters: 400, finished: true },
      { kind: 'rest', sec: 60, meters: 180, finished: true },
      { kind: 'work', sec: 6.7, meters: 20, finished: false },
    ]);
  });

  test('a late batch gives the boundaries of punctual fixes and one announcement', () => {
    const events = buildFixes([300, 4]).map((fix) => buildEvent('fix', 300, { fix }));
    const { state, announcements } = applyRunEvents(createRunState(STARTED_AT, FOUR_BY_400_PLAN), events);
    expect(announcements).toEqual([{ type: 'rest', restSec: 60 }]);
    const { metrics } = summarizeRun(applyRunEvents(state, [buildEvent('finish', 300)]).state);
    expect(metrics.intervals.map(({ sec }) => sec)).toEqual([100, 60, 100, 40]);
  });

  test('stopping at 97% ends a distance interval, with the rest counted from the stop', () => {
    const result = recordRun(buildFixes([97, 4], [70, 0]), FOUR_BY_400_PLAN);
    expect(listTimes(result)).toEqual(['0 work', '107 rest', '157 work']);
    expect(result.metrics.intervals[0]).toMatchObject({ sec: 97, meters: 388, finished: true });
  });

  test('stopping at 90% does not end a distance interval', () => {
    expect(listTimes(recordRun(buildFixes([90, 4], [70, 0]), FOUR_BY_400_PLAN))).toEqual(['0 work']);
  });

  test('drifting over the line after a stop adds no time to the interval', () => {
    const result = recordRun(buildFixes([133, 3], [70, 0.15]), FOUR_BY_400_PLAN);
    expect(result.metrics.intervals[0]).toMatchObject({ sec: 133, meters: 400 });
    expect(listTimes(result)).toEqual(['0 work', '140 rest', '193 work']);
  });

  test('Finish at 97% of the last interval completes it', () => {
    const plan = { intervals: [{ workMeters: 400, restSec: 0 }], repeats: 1 };
    expect(recordRun(buildFixes([97, 4]), plan).metrics.intervals).toMatchObject([
      { sec: 97, meters: 388, finished: true },
    ]);
  });

  test.each([1, 2, 3])(
    'a noisy 4 × 400 m at 4:00 per km gives four intervals near 96 s (seed %d)',
    (seed) => {
      const state = simulateRun({ startedAt: STARTED_AT, paceSecPerKm: 240, plan: FOUR_BY_400_PLAN, seed });
      const workIntervals = summarizeRun(state).metrics.intervals.filter(({ kind }) => kind === 'work');
      expect(workIntervals.map(({ sec, finished }) => finished && Math.abs(sec - 96) < 6)).toEqual([
        true,
        true,
        true,
        true,
      ]);
    },
  );
});

describe('kilometres and limits', () => {
  test('case 20: kilometres at 300 s and 630 s give a second split of 5:30, spoken and saved', () => {
    const { announcements, metrics } = recordRun(buildFixes([300, 1000 / 300], [360, 1000 / 330]));
    expect(announcements).toEqual([
      { second: 300, type: 'kilometer', km: 1, splitSec: 300 },
      { second: 630, type: 'kilometer', km: 2, splitSec: 330 },
    ]);
    expect(metrics.splitsKm.map(({ sec }) => sec)).toEqual([300, 330]);
  });

  test('a split leaves out standing time, and the best kilometre does not', () => {
    const { metrics } = recordRun(buildFixes([200, 2.5], [60, 0], [200, 2.5]));
    expect(metrics).toMatchObject({ splitsKm: [{ sec: 400 }], best1KmSec: 460 });
  });

  test('the best kilometre need not start at a kilometre mark', () => {
    expect(recordRun(buildFixes([200, 2.5], [250, 4], [200, 2.5])).metrics.best1KmSec).toBeCloseTo(250.4, 0);
  });

  test.each([
    [400, null],
    [1000, 250],
  ])('3 × %d m with standing rests give a best kilometre of %s', (workMeters, expectedSec) => {
    const work = [workMeters / 4, 4];
    const plan = { intervals: [{ workMeters, restSec: 60 }], repeats: 3 };
    expect(recordRun(buildFixes(work, [60, 0], work, [60, 0], work), plan).metrics.best1KmSec).toBe(
      expectedSec,
    );
  });

  test('the target distance is announced once', () => {
    const result = recordRun(buildFixes([450, 4]), { targetMeters: 1500, intervals: [], repeats: 1 });
    expect(listTimes(result)).toEqual(['250 kilometer', '375 targetReached']);
  });

  describe('a target time', () => {
    const plan = { intervals: [{ workSec: 300, restSec: 0 }], repeats: 1 };

    test('is announced after the kilometres and gives no intervals', () => {
      const result = recordRun(buildFixes([320, 4]), plan);
      expect(listTimes(result)).toEqual(['250 kilometer', '300 targetReached']);
      expect(result.metrics.intervals).toEqual([]);
    });

    test('is not reached by standing', () => {
      const { state, metrics } = recordRun(buildFixes([150, 4], [100, 0], [100, 4]), plan);
      expect(metrics.movingSec).toBeCloseTo(250, -1);
      expect(state.isTargetReached).toBe(false);
      expect(computeLiveMetrics(state).countdown?.remainingAmount).toBeCloseTo(50, -1);
    });

    test('counts down outside manual pauses', () => {
      const { state } = recordRun(
        [buildEvent('pause', 100), buildEvent('resume', 250), buildEvent('tick', 310)],
        plan,
      );
      expect(computeLiveMetrics(state).countdown).toEqual({ unit: 'sec', amount: 300, remainingAmount: 140 });
    });

    test('ends a simulated run', () => {
      const state = simulateRun({ startedAt: STARTED_AT, paceSecPerKm: 240, plan });
      expect(state.currentTimeMs).toBe(STARTED_AT + 300_000);
    });
  });

  test('a run finishes after six hours and is kept', () => {
    const result = recordRun([
      ...buildFixes([100, 3]),
      buildEvent('tick', 21_700),
      buildEvent('tick', 21_800),
    ]);
    expect(listTimes(result)).toEqual(['21700 timeLimitReached']);
    expect(result.metrics).toMatchObject({ distanceM: 300, endedAt: STARTED_AT + 21_600_000 });
  });

  test('a run that is finished while paused ends at the pause', () => {
    const { metrics } = recordRun([
      ...buildFixes([100, 3]),
      buildEvent('pause', 100),
      buildEvent('tick', 5000),
    ]);
    expect(metrics).toMatchObject({ endedAt: STARTED_AT + 100_000, movingSec: 100, pausedSec: 0 });
  });
});

describe('live metrics', () => {
  test('a distance interval counts down metres', () => {
    expect(computeLiveMetrics(recordRun(buildFixes([65, 4]), FOUR_BY_400_PLAN).state)).toEqual({
      elapsedSec: 65,
      distanceM: expect.closeTo(260),
      paceSecPerKm: expect.closeTo(250),
      steps: null,
      isAutoPaused: false,
      countdown: { unit: 'm', amount: 400, remainingAmount: expect.closeTo(140) },
    });
  });

  test('a standing rest counts down seconds and has no pace', () => {
    expect(
      computeLiveMetrics(recordRun(buildFixes([100, 4], [25, 0]), FOUR_BY_400_PLAN).state),
    ).toMatchObject({
      paceSecPerKm: null,
      isAutoPaused: true,
      countdown: { unit: 'sec', amount: 60, remainingAmount: 35 },
    });
  });

  test.each([
    [5, 0, 'good'],
    [20, 0, 'fair'],
    [26, 0, 'poor'],
    [5, 11_000, 'searching'],
  ])('an accuracy of %d m at an age of %d ms is %s', (accuracyM, ageMs, expectedQuality) => {
    expect(getGpsQuality(buildFix(0, 0, { accuracyM }), STARTED_AT + ageMs)).toBe(expectedQuality);
  });
});
