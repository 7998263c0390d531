import {
  buildFix,
  buildFixes,
  FOUR_BY_400_PLAN,
  METERS_PER_DEGREE,
  STARTED_AT,
} from '@test/support/runFixes';

import { buildEvent, recordRun } from './recordRun';
import { listChartPoints, listTimeTicks, readChartAtTime } from '../chartPoints';
import { panWindow, zoomWindow } from '../chartZoom';
import { createRunReport, meetsTaskMinimum } from '../documents';
import { computeBounds } from '../geodesy';
import { createGpx } from '../gpx';
import { decodeRoute } from '../route';
import { listKilometerRows } from '../splitRows';

/** Each reading is `[second, count]`. */
function buildStepEvent(readings, type = 'steps') {
  const samples = readings.map(([second, count]) => ({ t: STARTED_AT + second * 1000, count }));
  return buildEvent(type, readings.at(-1)[0], { samples });
}

/** A reading every 4 s at 3 steps per second, from a counter that stood at 9,000. */
function listReadings(durationSec) {
  return Array.from({ length: durationSec / 4 + 1 }, (_, index) => [4 * index, 9000 + 12 * index]);
}

describe('steps', () => {
  test('steps are split at kilometre and interval boundaries', () => {
    const { metrics, chart } = recordRun(
      [...buildFixes([300, 4]), buildStepEvent(listReadings(300))],
      FOUR_BY_400_PLAN,
    );
    expect(metrics.steps).toBe(900);
    expect(metrics.intervals.map(({ steps }) => steps)).toEqual([300, 180, 300, 120]);
    expect(listKilometerRows(metrics)).toEqual([
      { idx: 1, meters: 1000, sec: 250, steps: 750, finished: true },
      { idx: 2, meters: 200, sec: 50, steps: 150, finished: false },
    ]);
    expect(chart).toMatchObject({ bucketSec: 5, speedsMps: Array(60).fill(4), steps: Array(60).fill(15) });
  });

  test('case 24: 1,600 steps that arrive as one total are not spread over the intervals', () => {
    const plan = { intervals: [{ workMeters: 400, restSec: 0 }], repeats: 4 };
    const { metrics } = recordRun(
      [buildStepEvent([[0, 0]]), ...buildFixes([400, 4]), buildStepEvent([[400, 1600]])],
      plan,
    );
    expect(metrics.steps).toBe(1600);
    expect(metrics.intervals.map(({ steps }) => steps)).toEqual([null, null, null, null]);
    expect(listKilometerRows(metrics).map(({ steps }) => steps)).toEqual([null, null]);
  });

  test('a reset of the counter keeps the steps counted so far', () => {
    const readings = [
      [0, 9000],
      [50, 9150],
      [60, 0],
      [100, 120],
    ];
    expect(recordRun([...buildFixes([100, 3]), buildStepEvent(readings)]).metrics.steps).toBe(270);
  });

  test('steps during a manual pause do not count', () => {
    const events = [
      buildEvent('pause', 40),
      buildEvent('resume', 60),
      buildEvent('tick', 100),
      buildStepEvent(listReadings(100)),
    ];
    expect(recordRun(events).metrics.steps).toBe(240);
  });

  test('the step history replaces the live readings', () => {
    const liveEvent = buildStepEvent([
      [0, 0],
      [100, 280],
    ]);
    const events = [liveEvent, buildEvent('finish', 100), buildStepEvent(listReadings(100), 'stepHistory')];
    expect(recordRun(events).metrics.steps).toBe(300);
  });
});

describe('routes', () => {
  const getNorthM = ({ lat }) => Math.round((lat - 48) * METERS_PER_DEGREE);

  test('irregular times survive encoding', () => {
    const seconds = [4, 5, 6, 7, 20, 27.5, 100, 101];
    const [points] = decodeRoute(
      recordRun(seconds.map((second) => buildFix(second, 4 * second))).route,
      STARTED_AT,
    );
    expect(points.map(({ t }) => (t - STARTED_AT) / 1000)).toEqual(seconds);
    expect(points.map(getNorthM)).toEqual([16, 20, 24, 28, 80, 110, 400, 404]);
  });

  test('the staff route lacks the first and last 200 m', () => {
    const [points] = decodeRoute(recordRun(buildFixes([300, 3])).staffRoute, STARTED_AT);
    expect([getNorthM(points[0]), getNorthM(points.at(-1))]).toEqual([201, 699]);
  });

  test('the staff route of a run under 400 m is empty', () => {
    expect(recordRun(buildFixes([130, 3])).staffRoute).toEqual({
      points: '',
      times: '',
      segmentStartIndexes: [],
    });
  });

  test('bounds can span the antimeridian', () => {
    expect(
      computeBounds([
        { lat: 1, lon: 179 },
        { lat: 3, lon: -177 },
      ]),
    ).toEqual({ center: { lat: 2, lon: -179 }, latSpan: 2, lonSpan: 4 });
  });

  test('GPX has one trkseg per segment and an escaped name', () => {
    const gpx = createGpx('Hills & <sprints>', [[{ lat: 48, lon: 11.5, t: STARTED_AT }], [buildFix(9, 0)]]);
    expect(gpx).toContain('<name>Hills &#38; &#60;sprints&#62;</name>');
    expect(gpx).toContain(
      '<trkpt lat="48.000000" lon="11.500000"><time>2027-01-14T17:00:00.000Z</time></trkpt>',
    );
    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  });
});

describe('saving to a task', () => {
  test.each([
    [60, 50, true],
    [59.9, 500, false],
    [600, 49.9, false],
  ])('%d s and %d m meet the minimum: %s', (movingSec, distanceM, expected) => {
    expect(meetsTaskMinimum({ movingSec, distanceM })).toBe(expected);
  });

  test('the report lists only finished work intervals', () => {
    const { metrics } = recordRun(buildFixes([200, 4]), FOUR_BY_400_PLAN);
    expect(
      createRunReport({ ...metrics, id: 'run', effort: 7, note: '' }, FOUR_BY_400_PLAN).runResult,
    ).toEqual({
      planned: FOUR_BY_400_PLAN,
      distanceM: 800,
      movingSec: 200,
      workIntervals: [{ sec: 100, meters: 400 }],
    });
  });
});

describe('chart', () => {
  const chart = {
    bucketSec: 5,
    speedsMps: [2, 3, 0, 5],
    steps: [14, 16, 0, null],
    pauses: [{ startSec: 10, durationSec: 5 }],
  };

  test('buckets are averaged when the plot has too few pixels for them', () => {
    expect(listChartPoints(chart, { startSec: 0, endSec: 20 }, 2)).toEqual([
      { timeSec: 5, speedKmh: 9, stepsPerMin: 180 },
      { timeSec: 15, speedKmh: 9, stepsPerMin: null },
    ]);
  });

  test('the readout gives the bucket and the pause at a time', () => {
    expect(readChartAtTime(chart, 2)).toEqual({
      timeSec: 2,
      speedKmh: 7.2,
      stepsPerMin: 168,
      pauseSec: null,
    });
    expect(readChartAtTime(chart, 12)).toMatchObject({ speedKmh: 0, pauseSec: 5 });
    expect(readChartAtTime(chart, 20)).toMatchObject({ speedKmh: 18 });
  });

  test('time ticks are round', () => {
    expect(listTimeTicks({ startSec: 100, endSec: 560 }, 4)).toEqual([120, 240, 360, 480]);
  });

  test('zoom keeps the focal time in position and stays between 30 s and the whole run', () => {
    const window = { startSec: 0, endSec: 600 };
    expect(zoomWindow(window, 2, 0.25, 600)).toEqual({ startSec: 75, endSec: 375 });
    expect(zoomWindow(window, 1000, 1, 600)).toEqual({ startSec: 570, endSec: 600 });
    expect(zoomWindow({ startSec: 75, endSec: 375 }, 0.1, 0.9, 600)).toEqual(window);
  });

  test('panning stops at both ends', () => {
    const window = { startSec: 100, endSec: 300 };
    expect(panWindow(window, -1, 600)).toEqual({ startSec: 0, endSec: 200 });
    expect(panWindow(window, 5, 600)).toEqual({ startSec: 400, endSec: 600 });
  });
});
