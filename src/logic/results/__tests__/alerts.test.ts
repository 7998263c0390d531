import type { DisplayStatus, PlayerResult } from '@/logic/model/assignment';
import { DAY_MS } from '@/logic/time';

import { findOccurrenceAlerts, findTeamAlerts } from '../alerts';
import { buildOccurrence, CURRENT_TIME_MS } from './buildOccurrence';

test.each<[string, Partial<PlayerResult>, string[]]>([
  ['pain at the default limit', { metrics: { pain: 4 } }, []],
  ['pain above the default limit', { metrics: { pain: 5 } }, ['pain']],
  ['soreness 6', { metrics: { soreness: 6 } }, []],
  ['soreness 7', { metrics: { soreness: 7 } }, ['soreness']],
  ['4 of 5 sets', { metrics: { planRatio: 4 / 5 } }, []],
  ['7 of 9 sets', { metrics: { planRatio: 7 / 9 } }, ['underPlan']],
  ['a plain completion', {}, []],
  ['a note without a review', { notePreview: 'Tired' }, ['note']],
  ['a note changed after its review', { notePreview: 'Tired', reviewed: false }, ['note']],
  ['a reviewed note', { notePreview: 'Tired', reviewed: true }, []],
  ['status missed', { status: 'missed' }, ['missed']],
  ['status open', { status: 'open' }, ['overdue']],
  ['status excused', { status: 'excused' }, []],
])('alerts of a past-due result with %s', (_description, result, expectedTypes) => {
  const occurrence = buildOccurrence(-0.5, { mia: { status: 'done', ...result } });
  expect(findOccurrenceAlerts(occurrence, CURRENT_TIME_MS).map(({ type }) => type)).toEqual(expectedTypes);
});

test('a painLimit of 0 is not replaced by the default', () => {
  const occurrence = buildOccurrence(-1, { mia: { status: 'done', metrics: { pain: 1 } } }, { painLimit: 0 });
  expect(findOccurrenceAlerts(occurrence, CURRENT_TIME_MS)).toMatchObject([{ type: 'pain' }]);
});

test.each([
  [[5, 6, 6, 9], 1],
  [[5, 6, 7, 9], 0],
  [[2, 2, 10], 0],
])('efforts %j raise %i alerts', (efforts, expectedCount) => {
  const entries = [...efforts, undefined].map((effort, index) => [
    `player${index}`,
    { status: 'done', effort },
  ]);
  expect(
    findOccurrenceAlerts(buildOccurrence(-1, Object.fromEntries(entries)), CURRENT_TIME_MS),
  ).toHaveLength(expectedCount);
});

describe('findTeamAlerts', () => {
  test.each<[DisplayStatus[], object[]]>([
    [['missed', 'missed'], [{ type: 'missed' }]],
    [['missed', 'excused', 'missed', 'missed'], [{ type: 'missedStreak', missedCount: 3 }]],
    [
      ['missed', 'missed', 'missed', 'open'],
      [{ type: 'missedStreak', missedCount: 3 }, { type: 'overdue' }],
    ],
    [['missed', 'missed', 'late', 'missed'], [{ type: 'missed' }]],
    [['missed', 'missed', 'missed', 'done'], []],
  ])('statuses %j, earliest first', (statuses, expectedAlerts) => {
    const occurrences = statuses.map((status, index) =>
      buildOccurrence(index - statuses.length, { mia: { status } }),
    );
    expect(findTeamAlerts(occurrences, CURRENT_TIME_MS)).toMatchObject(expectedAlerts);
  });

  test.each([
    [-0.1, []],
    [-5, [{ type: 'missedStreak', missedCount: 3 }]],
  ])('three misses and a task that is not due yet, completed on day %d', (dayOffset, expectedAlerts) => {
    const occurrences = [
      ...[-4, -3, -2].map((missedDayOffset) =>
        buildOccurrence(missedDayOffset, { mia: { status: 'missed' } }),
      ),
      buildOccurrence(0.3, { mia: { status: 'done', completedAt: CURRENT_TIME_MS + dayOffset * DAY_MS } }),
    ];
    expect(findTeamAlerts(occurrences, CURRENT_TIME_MS)).toMatchObject(expectedAlerts);
  });

  test('includes early completions and recent uploads, and omits reviewed results and those older than 14 days', () => {
    const painfulResult = { status: 'done', metrics: { pain: 8 } } as const;
    const occurrences = [
      buildOccurrence(-15, {
        old: painfulResult,
        late: { ...painfulResult, uploadedAt: CURRENT_TIME_MS - DAY_MS },
      }),
      buildOccurrence(-13, {
        noted: { status: 'done', notePreview: 'Tired' },
        reviewed: { ...painfulResult, reviewed: true },
      }),
      buildOccurrence(20, { early: painfulResult, upcoming: { status: 'open' } }),
    ];
    expect(findTeamAlerts(occurrences, CURRENT_TIME_MS).map(({ result }) => result.playerId)).toEqual([
      'early',
      'late',
      'noted',
    ]);
  });
});
