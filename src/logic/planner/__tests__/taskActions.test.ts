import { buildOccurrence } from '@test/support/plannerDocuments';

import { countUncompletedPlayers, listTaskActions } from '../taskActions';

const PAST = '2027-01-12T18:00Z';
const CURRENT = '2027-01-14T18:00Z';
const FUTURE = '2027-01-19T18:00Z';
const REUSE_ACTIONS = ['duplicate', 'saveTemplate'];

const buildTask = (repeatDays, endTime, archived = false) => ({
  repeatDays,
  endsAt: Date.parse(endTime),
  archived,
});
const buildDate = (dueTime, fields) => buildOccurrence('task', dueTime, fields);
const listPlayers = (occurrence) => Object.keys(occurrence.resultsByPlayerId).map((userId) => ({ userId }));
const listActions = (occurrence, task) =>
  listTaskActions(occurrence, task, listPlayers(occurrence), Date.parse(CURRENT));

test.each([
  ['an upcoming one-off task', buildDate(FUTURE), buildTask(null, FUTURE), ['editTask', 'move']],
  ['a one-off task at its due time', buildDate(CURRENT), buildTask(null, CURRENT), ['reschedule']],
  [
    'a task that everyone completed',
    buildDate(PAST, { statuses: ['done', 'late'] }),
    buildTask(null, PAST),
    [],
  ],
  [
    'an upcoming date of a repeat',
    buildDate(FUTURE),
    buildTask([2], FUTURE),
    ['editDate', 'editUpcoming', 'move', 'skip'],
  ],
  [
    'a past date of a running repeat',
    buildDate(PAST, { statuses: ['missed'] }),
    buildTask([2], FUTURE),
    ['reschedule', 'editUpcoming'],
  ],
  ['a date of a finished repeat', buildDate(PAST, { statuses: ['done'] }), buildTask([2], PAST), []],
  [
    'a skipped date',
    buildDate(FUTURE, { cancelReason: 'skipped' }),
    buildTask([2], FUTURE),
    ['restoreDate', 'editUpcoming'],
  ],
  [
    'a skipped date that has passed',
    buildDate(PAST, { cancelReason: 'skipped', statuses: [] }),
    buildTask([2], FUTURE),
    ['editUpcoming'],
  ],
  [
    'a date removed from its repeat',
    buildDate(FUTURE, { cancelReason: 'removed' }),
    buildTask([2], FUTURE),
    ['editUpcoming'],
  ],
])('the actions for %s', (_name, occurrence, task, expectedActions) => {
  expect(listActions(occurrence, task)).toEqual([...expectedActions, ...REUSE_ACTIONS, 'archive']);
});

test('an archived task is restored before it can be changed', () => {
  expect(listActions(buildDate(FUTURE, { cancelReason: 'archived' }), buildTask([2], FUTURE, true))).toEqual([
    ...REUSE_ACTIONS,
    'restoreTask',
  ]);
});

test('without the task, only its content can be reused', () => {
  expect(listActions(buildDate(FUTURE), null)).toEqual(REUSE_ACTIONS);
});

test('a reschedule covers open, missed and excused assignments', () => {
  const occurrence = buildDate(PAST, { statuses: ['done', 'late', 'open', 'missed', 'excused'] });
  expect(countUncompletedPlayers(occurrence, listPlayers(occurrence))).toBe(3);
});

test('a reschedule excludes former players and players who joined later', () => {
  const occurrence = buildDate(PAST, { statuses: ['missed', 'done'] });
  const activePlayers = [...listPlayers(occurrence).slice(1), { userId: 'newPlayer' }];
  expect(countUncompletedPlayers(occurrence, activePlayers)).toBe(0);
  expect(
    listTaskActions(occurrence, buildTask(null, PAST), activePlayers, Date.parse(CURRENT)),
  ).not.toContain('reschedule');
});

test.each([
  ['open', ['rescheduleAgain']],
  ['done', []],
])('with a rescheduled copy that is %s, the date offers %j', (status, expectedActions) => {
  const occurrence = buildDate(PAST, { statuses: ['missed'] });
  const copy = buildDate(FUTURE, { statuses: [status] });
  expect(
    listTaskActions(occurrence, buildTask(null, PAST), listPlayers(occurrence), Date.parse(CURRENT), copy),
  ).toEqual([...expectedActions, ...REUSE_ACTIONS, 'archive']);
});

test('a cancelled copy does not narrow the next reschedule', () => {
  const occurrence = buildDate(PAST, { statuses: ['missed', 'excused'] });
  const copy = buildDate(FUTURE, { statuses: [], cancelledAt: 1 });
  expect(countUncompletedPlayers(occurrence, listPlayers(occurrence), copy)).toBe(2);
});
