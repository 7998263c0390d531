import {
  buildSchedule,
  createScheduleValues,
  findScheduleIssue,
  getDefaultDueAt,
  previewSchedule,
} from '../scheduleValues';

const timeZone = 'Europe/Berlin';
/** A Thursday, 13:00 in Berlin. */
const currentTimeMs = Date.parse('2027-01-14T12:00Z');
const FRIDAY_DUE_AT = Date.parse('2027-01-15T17:00Z');

test.each([
  ['no requested date', null, '2027-01-14T12:00Z', '2027-01-15T17:00Z'],
  ['after midnight in team time', null, '2027-01-14T23:30Z', '2027-01-16T17:00Z'],
  ['a date in summer time', '2027-03-30', '2027-01-14T12:00Z', '2027-03-30T16:00Z'],
  ['today at 17:55', '2027-01-14', '2027-01-14T16:55Z', '2027-01-14T19:00Z'],
  ['today at 23:00', '2027-01-14', '2027-01-14T22:00Z', '2027-01-14T22:59Z'],
  ['a past date', '2027-01-02', '2027-01-14T12:00Z', '2027-01-15T17:00Z'],
])('the default due time for %s', (_name, requestedDate, currentTime, expectedTime) => {
  expect(getDefaultDueAt(requestedDate, timeZone, Date.parse(currentTime))).toBe(Date.parse(expectedTime));
});

describe('buildSchedule', () => {
  const values = createScheduleValues({ dueAt: FRIDAY_DUE_AT, repeatDays: null, repeatUntil: null });

  test('a new repeat runs for four weeks on the weekday of its date', () => {
    expect(buildSchedule({ ...values, isRepeating: true }, timeZone)).toEqual({
      dueAt: FRIDAY_DUE_AT,
      repeatDays: [5],
      repeatUntil: '2027-02-11',
    });
  });

  test('the weekday is that of the team’s time zone', () => {
    expect(buildSchedule({ ...values, isRepeating: true }, 'Pacific/Auckland').repeatDays).toEqual([6]);
  });

  test('a repeat that is switched off saves neither days nor an end date', () => {
    const schedule = buildSchedule({ ...values, repeatDays: [1], repeatUntil: '2027-03-01' }, timeZone);
    expect(schedule).toEqual({ dueAt: FRIDAY_DUE_AT, repeatDays: null, repeatUntil: null });
  });
});

describe('previewSchedule', () => {
  test('counts the dates beyond 60 days separately', () => {
    const schedule = { dueAt: FRIDAY_DUE_AT, repeatDays: [1], repeatUntil: '2027-04-05' };
    const { dates, laterDateCount } = previewSchedule(schedule, timeZone, currentTimeMs);
    expect([dates.length, dates.at(-1)?.localDate, laterDateCount]).toEqual([9, '2027-03-15', 3]);
  });

  test('a series that starts beyond 60 days has only later dates', () => {
    const schedule = { dueAt: Date.parse('2027-06-01T16:00Z'), repeatDays: [2], repeatUntil: '2027-06-15' };
    expect(previewSchedule(schedule, timeZone, currentTimeMs)).toEqual({ dates: [], laterDateCount: 3 });
  });

  test('leaves out past and skipped dates', () => {
    const schedule = { dueAt: Date.parse('2027-01-01T17:00Z'), repeatDays: [5], repeatUntil: '2027-01-29' };
    const { dates } = previewSchedule(schedule, timeZone, currentTimeMs, ['2027-01-22']);
    expect(dates.map(({ localDate }) => localDate)).toEqual(['2027-01-15', '2027-01-29']);
  });
});

test.each([
  ['a future one-off task', '2027-01-14T12:01Z', null, null, false, undefined],
  ['a one-off task due now', '2027-01-14T12:00Z', null, null, true, 'dueInPast'],
  ['a new repeat whose first date has passed', '2027-01-14T07:00Z', [4], '2027-02-04', false, 'dueInPast'],
  ['a new repeat from this morning on other days', '2027-01-14T07:00Z', [6], '2027-02-04', false, undefined],
  ['an edited repeat that has started', '2027-01-07T07:00Z', [4], '2027-02-04', true, undefined],
  ['a repeat without days', '2027-01-15T17:00Z', [], '2027-02-04', false, 'noWeekdays'],
  ['a repeat that ends before its first day', '2027-01-15T17:00Z', [1], '2027-01-17', false, 'noDates'],
])('the issue of %s', (_name, dueTime, repeatDays, repeatUntil, isEditing, expectedReason) => {
  const schedule = { dueAt: Date.parse(dueTime), repeatDays, repeatUntil };
  expect(findScheduleIssue(schedule, { timeZone, currentTimeMs, isEditing })?.reason).toBe(expectedReason);
});
