import { sortByValue } from '../sorting';
import { moment } from '../time';

interface TimeZoneDescription {
  timeZone: string;
  city: string;
  /** Empty for UTC. */
  region: string;
  /** Such as "UTC+5:30". */
  offsetText: string;
}

export function describeTimeZone(timeZone: string, currentTimeMs: number): TimeZoneDescription {
  const segments = timeZone.replaceAll('_', ' ').split('/');
  const offset = moment.tz(currentTimeMs, timeZone).format('Z');
  return {
    timeZone,
    city: segments.at(-1) ?? timeZone,
    region: segments.slice(0, -1).join(', '),
    offsetText: `UTC${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`,
  };
}

/** The zones that are in use in some country, and UTC, sorted by city. Legacy aliases are left out. */
export function listTimeZones(currentTimeMs: number): TimeZoneDescription[] {
  const timeZones = new Set([
    'UTC',
    ...moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country)),
  ]);
  return sortByValue(
    [...timeZones].map((timeZone) => describeTimeZone(timeZone, currentTimeMs)),
    ({ city }) => city,
  );
}
