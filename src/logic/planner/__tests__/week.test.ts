import { buildOccurrence, listIds } from '@test/support/plannerDocuments';

import { groupByDay, selectCopyableOccurrences, selectPlannedOccurrences } from '../week';

test('an occurrence is on the team-time day of its due time, also after a move', () => {
  const days = groupByDay(
    [
      buildOccurrence('afterMidnight', '2027-01-10T23:30Z'),
      buildOccurrence('moved', '2027-01-15T17:00Z', { localDate: '2027-01-12' }),
      buildOccurrence('beforeMidnight', '2027-01-17T22:59Z'),
    ],
    '2027-01-11',
    'Europe/Berlin',
  );
  expect(days.map(({ localDate, occurrences }) => [localDate, ...listIds(occurrences)])).toEqual([
    ['2027-01-11', 'afterMidnight'],
    ['2027-01-12'],
    ['2027-01-13'],
    ['2027-01-14'],
    ['2027-01-15', 'moved'],
    ['2027-01-16'],
    ['2027-01-17', 'beforeMidnight'],
  ]);
});

test('of the cancelled dates, the week keeps only skipped ones that are still upcoming', () => {
  const buildCancellation = (cancelReason) => ({ cancelReason, cancelledAt: 1, statuses: [] });
  const occurrences = [
    buildOccurrence('past', '2027-01-11T17:00Z'),
    buildOccurrence('skippedPast', '2027-01-12T17:00Z', buildCancellation('skipped')),
    buildOccurrence('skipped', '2027-01-15T17:00Z', buildCancellation('skipped')),
    buildOccurrence('archived', '2027-01-15T17:00Z', buildCancellation('archived')),
    buildOccurrence('removed', '2027-01-15T17:00Z', buildCancellation('removed')),
    buildOccurrence('archivedWithResult', '2027-01-16T17:00Z', {
      cancelReason: 'archived',
      statuses: ['done'],
    }),
  ];
  expect(listIds(selectPlannedOccurrences(occurrences, Date.parse('2027-01-14T12:00Z')))).toEqual([
    'past',
    'skipped',
    'archivedWithResult',
  ]);
});

test('repeats, archived tasks and tasks whose assignees are all gone are not copyable', () => {
  const dueTime = '2027-01-15T17:00Z';
  const occurrences = [
    buildOccurrence('oneOff', dueTime),
    buildOccurrence('repeat', dueTime, { repeatDays: [5] }),
    buildOccurrence('archived', dueTime, { cancelReason: 'archived' }),
    buildOccurrence('deletedGroup', dueTime, { assignees: { type: 'groups', groupIds: ['deleted'] } }),
    buildOccurrence('formerPlayer', dueTime, { assignees: { type: 'players', playerIds: ['zoe'] } }),
    buildOccurrence('twoPlayers', dueTime, { assignees: { type: 'players', playerIds: ['mia', 'zoe'] } }),
  ];
  expect(selectCopyableOccurrences(occurrences, { players: [{ id: 'mia' }], groups: [] })).toMatchObject([
    { id: 'oneOff' },
    { id: 'twoPlayers', assignees: { playerIds: ['mia'] } },
  ]);
});
