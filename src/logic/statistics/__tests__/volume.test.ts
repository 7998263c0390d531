import { HOUR_MS } from '@/logic/time';
import { buildRunDocument } from '@test/support/statisticsDocuments';

import { createPeriod } from '../periods';
import { computeVolume, computeWeeklyVolumes, listSessions } from '../volume';

const TIME_ZONE = 'Europe/Berlin';
const { weeks } = createPeriod(30, '2027-01-07', TIME_ZONE);

describe('periods', () => {
  test('30 days end today and are divided into weeks, the first one partial', () => {
    const period = createPeriod(30, '2027-01-07', TIME_ZONE);
    expect(period.startMs).toBe(Date.parse('2026-12-08T23:00Z'));
    expect(period.endMs).toBe(Date.parse('2027-01-07T23:00Z'));
    expect(period.columns.map(({ startDate }) => startDate)).toEqual([
      '2026-12-09',
      '2026-12-14',
      '2026-12-21',
      '2026-12-28',
      '2027-01-04',
    ]);
    expect(period.weeksStartMs).toBe(Date.parse('2026-11-29T23:00Z'));
  });

  test('the day on which daylight saving starts has 23 hours', () => {
    const { columns } = createPeriod(7, '2027-03-29', TIME_ZONE);
    expect(columns.map(({ startMs, endMs }) => (endMs - startMs) / HOUR_MS)).toEqual([
      24, 24, 24, 24, 24, 23, 24,
    ]);
  });
});

describe('volume', () => {
  test('case 10: runs on 3 January at 19:00Z and 23:30Z fall into different weeks of a Berlin team', () => {
    const runs = [
      buildRunDocument({ endedAt: Date.parse('2027-01-03T19:00Z'), distanceM: 3000 }),
      buildRunDocument({ endedAt: Date.parse('2027-01-03T23:30Z'), distanceM: 4000 }),
    ];
    expect(
      computeWeeklyVolumes(listSessions([], runs), weeks).filter(({ sessionCount }) => sessionCount > 0),
    ).toMatchObject([
      { startDate: '2026-12-28', distanceM: 3000 },
      { startDate: '2027-01-04', distanceM: 4000 },
    ]);
  });

  test.each([
    [
      'typed totals',
      { metrics: { distanceM: 1500, durationSec: 480 } },
      { distanceM: 1500, sessionCount: 1, load: 40 },
    ],
    ['no totals', {}, { distanceM: 1600, sessionCount: 1, load: 35 }],
    [
      'a second run',
      { runId: 'second', metrics: { distanceM: 2000, durationSec: 600 } },
      { distanceM: 3600, sessionCount: 2, load: 50 },
    ],
  ])(
    'the volume of a run whose task was undone and completed with %s',
    (_description, fields, expectedVolume) => {
      const run = buildRunDocument({ assignmentId: 'assignment', distanceM: 1600, movingSec: 420 });
      const sessions = listSessions(
        [{ id: 'assignment', status: 'done', completedAt: 1, effort: 5, ...fields }],
        [run],
      );
      expect(computeVolume(sessions)).toEqual(expectedVolume);
    },
  );

  test('a recorded task run counts once, beside typed-in and free runs', () => {
    const sessions = listSessions(
      [
        {
          status: 'done',
          completedAt: 1,
          runId: 'recorded',
          effort: 6,
          metrics: { distanceM: 5000, durationSec: 1500 },
        },
        { status: 'late', completedAt: 2, metrics: { distanceM: 7500, durationSec: 2700 } },
        { status: 'missed' },
      ],
      [
        buildRunDocument({ id: 'recorded', effort: 6 }),
        buildRunDocument({ distanceM: 2000, movingSec: 600, effort: 3 }),
      ],
    );
    expect(computeVolume(sessions)).toEqual({ distanceM: 14_500, sessionCount: 3, load: 6 * 25 + 3 * 10 });
  });

  test('load is unknown without an effort or a duration, and 0 without sessions', () => {
    const sessions = listSessions([{ status: 'done', completedAt: 1, effort: 5 }], [buildRunDocument()]);
    expect(computeVolume(sessions).load).toBeNull();
    expect(computeVolume([]).load).toBe(0);
  });
});
