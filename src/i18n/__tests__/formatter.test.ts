import { formatter } from '@test/support/englishLocale';

test.each([
  ['2027-01-08T03:00', '2027-01-09T18:00', 'in a day'],
  ['2027-01-08T22:00', '2027-01-10T07:00', 'in 2 days'],
  ['2027-01-08T00:30', '2027-01-08T23:30', 'in 23 hours'],
  ['2027-01-08T23:00', '2027-01-09T07:00', 'in 8 hours'],
  ['2027-01-08T12:00', '2027-01-08T11:55', '5 minutes ago'],
])('at %s, the due time %s is "%s"', (currentTime, dueTime, expectedText) => {
  expect(formatter.formatRelativeTime(Date.parse(dueTime), Date.parse(currentTime))).toBe(expectedText);
});
