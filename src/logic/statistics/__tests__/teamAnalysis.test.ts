import type { DisplayStatus } from '@/logic/model/assignment';
import type { Membership } from '@/logic/model/team';
import type { DatedResult } from '@/logic/results/datedResults';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { buildTaskContent } from '@dev/seed/taskContent';
import { buildRunDocument } from '@test/support/statisticsDocuments';

import { createPeriod } from '../periods';
import { type AnalysisFilter, analyzeTeam } from '../teamAnalysis';

const currentTimeMs = Date.parse('2027-01-14T20:00+01:00');

function buildMembership(userId: string, fields: Partial<Membership> = {}): Membership {
  return {
    id: userId,
    userId,
    teamId: 'u17',
    displayName: userId,
    role: 'player',
    active: true,
    joinedAt: 0,
    removedAt: null,
    ...fields,
  };
}

function buildResult(
  playerId: string,
  status: DisplayStatus,
  ageDays: number,
  fields: Partial<DatedResult> = {},
): DatedResult {
  const dueAt = currentTimeMs - ageDays * DAY_MS - HOUR_MS;
  const ids = { assignmentId: `${ageDays}_${playerId}`, occurrenceId: String(ageDays) };
  return {
    ...ids,
    playerId,
    status,
    dueAt,
    completedAt: dueAt,
    kind: 'strength',
    taskContent: buildTaskContent({}),
    ...fields,
  };
}

const MEMBERSHIPS = [
  buildMembership('ada'),
  buildMembership('coach', { role: 'coach' }),
  buildMembership('former', { active: false }),
  buildMembership('inactive', { active: false }),
  buildMembership('mia'),
  buildMembership('newcomer'),
];
const RECORDS = {
  results: [
    ...(['open', 'done', 'done', 'late', 'missed', 'excused'] as const).map((status, ageDays) =>
      buildResult('mia', status, ageDays),
    ),
    buildResult('mia', 'missed', 7),
    buildResult('ada', 'done', 2, { kind: 'run', metrics: { distanceM: 3000 } }),
    buildResult('ada', 'done', -1, { completedAt: currentTimeMs }),
    buildResult('former', 'missed', 3),
    buildResult('inactive', 'done', 9),
  ],
  freeRuns: [1, 8].map((ageDays) =>
    buildRunDocument({ userId: 'mia', endedAt: currentTimeMs - ageDays * DAY_MS }),
  ),
};

function analyzeWeek(filter: Partial<AnalysisFilter> = {}) {
  const period = createPeriod(7, '2027-01-14', 'Europe/Berlin');
  return analyzeTeam(MEMBERSHIPS, RECORDS, {
    period,
    filter: { group: null, kind: null, ...filter },
    currentTimeMs,
  });
}

test('rates leave out open, excused and not yet due tasks; former players stay while they have results', () => {
  const { players, ratio } = analyzeWeek();
  expect(players.map((player) => [player.playerId, player.ratio.rate, player.ratio.totalCount])).toEqual([
    ['ada', 1, 1],
    ['mia', 0.75, 4],
    ['newcomer', null, 0],
    ['former', 0, 1],
  ]);
  expect(ratio).toMatchObject({ completedCount: 4, totalCount: 6 });
});

test('the trend compares 67% with the 50% of the 7 days before', () => {
  expect(analyzeWeek().trend).toEqual({ dayCount: 7, pointChange: 17 });
});

test('the volume of the period includes early completions and free runs', () => {
  const { volume, weeklyVolumes } = analyzeWeek();
  expect(volume).toMatchObject({ distanceM: 8000, sessionCount: 6 });
  expect(weeklyVolumes.map(({ distanceM }) => distanceM)).toEqual([0, 0, 0, 0, 5000, 8000]);
});

test('free runs pass the kind filter as runs', () => {
  expect(analyzeWeek({ kind: 'run' })).toMatchObject({
    ratio: { totalCount: 1 },
    volume: { distanceM: 8000 },
  });
  expect(analyzeWeek({ kind: 'strength' })).toMatchObject({
    ratio: { totalCount: 5 },
    volume: { distanceM: 0 },
  });
});

test('a group filter limits the players and the totals', () => {
  const group = { id: 'defence', teamId: 'u17', name: 'Defence', playerIds: ['mia'] };
  expect(analyzeWeek({ group })).toMatchObject({
    players: [{ playerId: 'mia' }],
    ratio: { rate: 0.75 },
    volume: { distanceM: 5000 },
  });
});

test('no load is flagged before the free runs of the baseline have loaded', () => {
  const results = [0, 1, 7, 14, 21, 28, 35].map((ageDays) =>
    buildResult('mia', 'done', ageDays, { effort: 5, metrics: { durationSec: 1200 } }),
  );
  const options = {
    period: createPeriod(7, '2027-01-14', 'Europe/Berlin'),
    filter: { group: null, kind: null },
    currentTimeMs,
  };
  const getLoadSpike = (freeRuns) =>
    analyzeTeam([buildMembership('mia')], { results, freeRuns }, options).players[0].loadSpike;
  expect(getLoadSpike(undefined)).toBeNull();
  expect(getLoadSpike([])).toEqual({ week: 'current', load: 200, baselineLoad: 100 });
});
