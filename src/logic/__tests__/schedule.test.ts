import { expandSchedule } from '../schedule';
import { getWeekStart } from '../time';

function expandToIso(dueAt, repeatDays, repeatUntil, currentTime = dueAt) {
  return expandSchedule(
    { dueAt: Date.parse(dueAt), repeatDays, repeatUntil },
    'Europe/Berlin',
    Date.parse(currentTime),
  ).map((date) => new Date(date.dueAt).toISOString().slice(0, 16));
}

test('case 1: Tuesdays at 18:00 in Berlin keep their wall-clock time across daylight saving', () => {
  expect(expandToIso('2027-03-23T17:00Z', [2], '2027-03-30')).toEqual([
    '2027-03-23T17:00',
    '2027-03-30T16:00',
  ]);
});

test('a skipped time moves forward and a repeated time takes the first', () => {
  expect(expandToIso('2027-03-21T01:30Z', [7], '2027-04-04')).toEqual([
    '2027-03-21T01:30',
    '2027-03-28T01:30',
    '2027-04-04T00:30',
  ]);
  expect(expandToIso('2027-10-24T00:30Z', [7], '2027-10-31')).toEqual([
    '2027-10-24T00:30',
    '2027-10-31T00:30',
  ]);
});

test('a series starts on the first chosen weekday and is generated 60 days ahead', () => {
  const dates = expandToIso('2027-01-04T17:00Z', [5], '2027-12-31');
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-01-08T17:00', '2027-03-05T17:00', 9]);
});

test('a one-off task has its date in team time, however far ahead', () => {
  const dueAt = Date.parse('2027-12-31T23:30Z');
  expect(expandSchedule({ dueAt }, 'Europe/Berlin', Date.parse('2027-01-01'))).toEqual([
    { localDate: '2028-01-01', dueAt },
  ]);
});

test('weeks start on Monday', () => {
  expect(['2027-01-03', '2027-01-04'].map(getWeekStart)).toEqual(['2026-12-28', '2027-01-04']);
});
