import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** moment with time zone data. Import it from here, so that one data build is bundled. */
export { moment };

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date without a time zone, as `YYYY-MM-DD`. Sorts as a string. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return moment.tz(timeMs, timeZone).format('YYYY-MM-DD');
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  return moment.tz(timeMs, timeZone).format('HH:mm');
}

/** A time that daylight saving skips moves forward; one that occurs twice resolves to the first. */
export function getTimeMs(localDate: LocalDate, localTime: LocalTime, timeZone: string): number {
  return moment.tz(`${localDate} ${localTime}`, 'YYYY-MM-DD HH:mm', timeZone).valueOf();
}

export function getDayStartMs(localDate: LocalDate, timeZone: string): number {
  return getTimeMs(localDate, '00:00', timeZone);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(localDate: LocalDate): number {
  return new Date(localDate).getUTCDay() || 7;
}

/** The Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return addDays(localDate, 1 - getIsoWeekday(localDate));
}
