import { range } from 'd3-array';

import { buildOccurrence, listIds } from '@test/support/plannerDocuments';

import { buildListRows, groupOccurrences } from '../taskSections';

const NOON = '2027-01-14T12:00+01:00';

function groupIds(occurrences, currentTime = NOON) {
  return groupOccurrences(occurrences, Date.parse(currentTime)).map((section) => [
    section.name,
    ...listIds(section.occurrences),
  ]);
}

test('sections are in display order, with future dates ascending and past dates descending', () => {
  const closed = { statuses: ['done', 'missed', 'excused'] };
  expect(
    groupIds([
      buildOccurrence('eightDaysAgo', '2027-01-06T23:59+01:00', closed),
      buildOccurrence('sevenDaysAgo', '2027-01-07T00:00+01:00', closed),
      buildOccurrence('yesterdayClosed', '2027-01-13T18:00+01:00', closed),
      buildOccurrence('yesterdayOpen', '2027-01-13T18:00+01:00'),
      buildOccurrence('nextWeek', '2027-01-21T18:00+01:00'),
      buildOccurrence('midnight', '2027-01-15T00:00+01:00'),
      buildOccurrence('tonight', '2027-01-14T23:59+01:00'),
      buildOccurrence('morningDone', '2027-01-14T08:00+01:00', { statuses: ['done'] }),
    ]),
  ).toEqual([
    ['today', 'morningDone', 'tonight'],
    ['overdue', 'yesterdayOpen'],
    ['upcoming', 'midnight', 'nextWeek'],
    ['recent', 'yesterdayClosed', 'sevenDaysAgo'],
    ['earlier', 'eightDaysAgo'],
  ]);
});

test.each([
  ['2027-01-13T23:59+01:00', 'upcoming'],
  ['2027-01-14T00:00+01:00', 'today'],
  ['2027-01-14T17:59+01:00', 'today'],
  ['2027-01-14T18:00+01:00', 'overdue'],
])('at %s an open task due on 14 January at 18:00 is in section %s', (currentTime, expectedSection) => {
  expect(groupIds([buildOccurrence('task', '2027-01-14T18:00+01:00')], currentTime)).toEqual([
    [expectedSection, 'task'],
  ]);
});

test('days end at midnight on the device, also on a day of 23 hours', () => {
  const occurrence = buildOccurrence('task', '2027-03-29T00:30+02:00');
  expect(groupIds([occurrence], '2027-03-28T12:00Z')).toEqual([['upcoming', 'task']]);
});

test('a repeat appears once under upcoming, with its next date that is still assigned', () => {
  const buildDate = (day, fields) =>
    buildOccurrence(`day${day}`, `2027-01-${day}T18:00+01:00`, { taskId: 'repeat', ...fields });
  expect(
    groupIds([
      buildDate(14),
      buildDate(17),
      buildDate(16),
      buildDate(15, { cancelReason: 'skipped', statuses: ['done'] }),
    ]),
  ).toEqual([
    ['today', 'day14'],
    ['upcoming', 'day16'],
  ]);
});

test('an archived date with an early result is listed once its due time has passed', () => {
  const occurrence = buildOccurrence('task', '2027-01-15T18:00+01:00', {
    cancelReason: 'archived',
    statuses: ['done'],
  });
  expect(groupIds([occurrence])).toEqual([]);
  expect(groupIds([occurrence], '2027-01-16T12:00+01:00')).toEqual([['recent', 'task']]);
});

describe('buildListRows', () => {
  const buildSection = (name, count) => ({
    name,
    occurrences: range(count).map((index) => ({ id: `${name}${index}` })),
  });
  const summarizeRows = (rows) =>
    rows.map((row) => row.sectionName ?? row.occurrences?.length ?? `${row.hiddenCount} hidden`);
  const sections = [buildSection('upcoming', 8), buildSection('recent', 7)];

  test('only upcoming is collapsed, to six cards', () => {
    expect(summarizeRows(buildListRows(sections, 3, false))).toEqual([
      'upcoming',
      3,
      3,
      '2 hidden',
      'recent',
      3,
      3,
      1,
    ]);
  });

  test('an expanded list holds every card under distinct row keys', () => {
    const rows = buildListRows(sections, 3, true);
    expect(summarizeRows(rows)).toEqual(['upcoming', 3, 3, 2, 'recent', 3, 3, 1]);
    expect(new Set(rows.map(({ key }) => key)).size).toBe(8);
  });
});
