import { isKnownTimeZone } from '../../time';
import { describeTimeZone, listTimeZones } from '../timeZones';

const JULY_MS = Date.UTC(2027, 6, 1);

test.each([
  ['Europe/Berlin', 'Berlin', 'Europe', 'UTC+2'],
  ['Asia/Kolkata', 'Kolkata', 'Asia', 'UTC+5:30'],
  ['Australia/Sydney', 'Sydney', 'Australia', 'UTC+10'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires', 'America, Argentina', 'UTC-3'],
  ['UTC', 'UTC', '', 'UTC+0'],
])('%s is described by city, region and offset', (timeZone, city, region, offsetText) => {
  expect(describeTimeZone(timeZone, JULY_MS)).toEqual({ timeZone, city, region, offsetText });
});

test('the list holds valid zones for every country and no legacy aliases', () => {
  const timeZones = listTimeZones(JULY_MS).map(({ timeZone }) => timeZone);
  expect(timeZones).toEqual(expect.arrayContaining(['UTC', 'Europe/Amsterdam', 'America/New_York']));
  expect(timeZones).not.toContain('US/Eastern');
  expect(timeZones.filter((timeZone) => !isKnownTimeZone(timeZone))).toEqual([]);
});
