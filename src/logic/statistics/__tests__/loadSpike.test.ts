import { DAY_MS, HOUR_MS } from '@/logic/time';

import { findLoadSpike } from '../loadSpike';
import { createPeriod } from '../periods';

const { weeks } = createPeriod(30, '2027-01-10', 'Europe/Berlin');

const getEveningMs = (weekIndex, dayIndex) => weeks[weekIndex].startMs + dayIndex * DAY_MS + 18 * HOUR_MS;

/** One session on the Saturday of each week whose load is not 0, by a player who had tasks before those weeks. */
function buildHistory(loads, fields = {}) {
  const sessions = loads.flatMap((load, weekIndex) =>
    load === 0 ? [] : { endedAt: getEveningMs(weekIndex, 5), distanceM: 0, load },
  );
  return { joinedAt: 0, assignments: [{ dueAt: weeks[0].startMs - DAY_MS }], sessions, ...fields };
}

test.each([
  [
    'over 1.5 times the mean',
    [900, 100, 300, 200, 200, 301],
    { week: 'current', load: 301, baselineLoad: 200 },
  ],
  ['exactly 1.5 times the mean', [900, 100, 300, 200, 200, 300], null],
  [
    'in the week that just ended',
    [200, 200, 200, 200, 400, 0],
    { week: 'previous', load: 400, baselineLoad: 200 },
  ],
  [
    'after weeks without training',
    [200, 200, 200, 0, 0, 200],
    { week: 'current', load: 200, baselineLoad: 100 },
  ],
  ['after a long absence', [0, 0, 0, 0, 200, 200], { week: 'current', load: 200, baselineLoad: 50 }],
  ['after weeks of unknown load', [200, 200, 200, null, null, 200], null],
  ['without any earlier load', [0, 0, 0, 0, 0, 500], null],
])('a load %s', (_description, loads, expectedSpike) => {
  expect(findLoadSpike(buildHistory(loads), weeks)).toEqual(expectedSpike);
});

test.each([
  ['joined last Friday', [0, 0, 0, 0, 100, 300], { joinedAt: getEveningMs(4, 4), assignments: [] }],
  ['rejoined two weeks ago', [300, 0, 0, 100, 300, 300], { joinedAt: getEveningMs(3, 4) }],
  [
    'got a first task long after joining',
    [0, 0, 0, 300, 300, 300],
    { assignments: [{ dueAt: getEveningMs(3, 0) }] },
  ],
  ['started on the Saturday of the first baseline week', [0, 20, 300, 300, 300, 400], { assignments: [] }],
])('a player who %s has no baseline', (_description, loads, fields) => {
  expect(findLoadSpike(buildHistory(loads, fields), weeks)).toBeNull();
});

test('a player who started on a Monday has a baseline in the fifth week', () => {
  const startMs = getEveningMs(1, 0);
  const history = buildHistory([0, 200, 200, 200, 200, 400], {
    joinedAt: startMs,
    assignments: [{ dueAt: startMs }],
  });
  expect(findLoadSpike(history, weeks)).toEqual({ week: 'current', load: 400, baselineLoad: 200 });
});

test('a baseline that the loaded weeks cut off is not used', () => {
  expect(findLoadSpike(buildHistory([900, 200, 200, 200, 400, 0]), weeks.slice(1))).toBeNull();
});
