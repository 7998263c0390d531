import 'moment/locale/de';

import type { TFunction } from 'i18next';

import { formatDuration, UNKNOWN_VALUE_TEXT } from '@/logic/formatDuration';
import type { Language } from '@/logic/model/common';
import { DAY_MS, type LocalDate, moment } from '@/logic/time';

type OptionalNumber = number | null | undefined;

const DATE_PATTERNS = {
  en: {
    dayMonth: 'D MMM',
    short: 'ddd, D MMM',
    long: 'dddd, D MMMM',
    withYear: 'D MMM YYYY',
    weekday: 'ddd',
    month: 'MMMM YYYY',
  },
  de: {
    dayMonth: 'D. MMM',
    short: 'dd, D. MMM',
    long: 'dddd, D. MMMM',
    withYear: 'D. MMM YYYY',
    weekday: 'dd',
    month: 'MMMM YYYY',
  },
} satisfies Record<Language, Record<string, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS.en;
export type Formatter = ReturnType<typeof createFormatter>;

/** Times are shown in the device's time zone. Every number format shows an unknown value as "–". */
export function createFormatter(language: Language, t: TFunction, uses24HourClock: boolean) {
  const patterns = DATE_PATTERNS[language];
  const timePattern = uses24HourClock || language === 'de' ? 'HH:mm' : 'h:mm A';
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const createMoment = (value: number | LocalDate) => moment(value).locale(language);

  function formatNumber(value: OptionalNumber, maximumFractionDigits = 0, minimumFractionDigits = 0): string {
    if (value === null || value === undefined) return UNKNOWN_VALUE_TEXT;
    const key = `${minimumFractionDigits}:${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  function formatDate(value: number | LocalDate, style: DateStyle = 'short'): string {
    return createMoment(value).format(patterns[style]);
  }

  /** "18:00", in `timeZone` if it is given. */
  function formatTime(timeMs: number, timeZone?: string): string {
    return (timeZone ? createMoment(timeMs).tz(timeZone) : createMoment(timeMs)).format(timePattern);
  }

  function getDayOffset(value: number | LocalDate, currentTimeMs: number): number {
    return createMoment(value).startOf('day').diff(moment(currentTimeMs).startOf('day'), 'days');
  }

  /** "Today", "Tomorrow", "Yesterday", or the short date. */
  function formatDay(value: number | LocalDate, currentTimeMs: number): string {
    const dayOffset = getDayOffset(value, currentTimeMs);
    if (dayOffset === 0) return t('common.today');
    if (Math.abs(dayOffset) === 1) return t(dayOffset > 0 ? 'common.tomorrow' : 'common.yesterday');
    return formatDate(value, Math.abs(dayOffset) > 300 ? 'withYear' : 'short');
  }

  /** "5 minutes ago", "in 2 hours" or "in 3 days". Days are calendar days, so that it agrees with `formatDay`. */
  function formatRelativeTime(timeMs: number, currentTimeMs: number): string {
    const dayOffset = getDayOffset(timeMs, currentTimeMs);
    const offsetMs = timeMs - currentTimeMs;
    // By default moment rounds 22 hours to a day and 26 days to a month.
    return dayOffset === 0 || Math.abs(offsetMs) < DAY_MS
      ? moment.duration(offsetMs).locale(language).humanize(true, { h: Infinity })
      : moment.duration(dayOffset, 'days').locale(language).humanize(true, { d: Infinity });
  }

  /** "18:00", or "12:00 (18:00 team time)" on a device whose clock differs from the team's. */
  function formatDueTime(dueAt: number, teamTimeZone: string): string {
    const localTime = formatTime(dueAt);
    const teamTime = formatTime(dueAt, teamTimeZone);
    return localTime === teamTime ? localTime : t('common.timeWithTeamTime', { localTime, teamTime });
  }

  /** "1 h 30 min" or "1 min 5.3 s": unlike "1:30", it has only one reading. */
  function formatDurationWithUnits(durationSec: number): string {
    const parts = [
      ['h', Math.floor(durationSec / 3600)],
      ['min', Math.floor(durationSec / 60) % 60],
      ['sec', durationSec % 60],
    ] as const;
    return parts
      .filter(([unit, value]) => value > 0 || (unit === 'sec' && durationSec === 0))
      .map(([unit, value]) => t(`units.${unit}`, { value: formatNumber(value, 2) }))
      .join(' ');
  }

  return {
    language,
    formatNumber,
    formatDuration,
    formatDurationWithUnits,
    formatDate,
    formatTime,
    formatDay,
    formatDueTime,
    /** "Tomorrow, 18:00", with team time beside it for a traveller. */
    formatDueAt: (dueAt: number, teamTimeZone: string, currentTimeMs: number) =>
      `${formatDay(dueAt, currentTimeMs)}, ${formatDueTime(dueAt, teamTimeZone)}`,
    /** "Yesterday, 17:30". */
    formatDayAndTime: (timeMs: number, currentTimeMs: number) =>
      `${formatDay(timeMs, currentTimeMs)}, ${formatTime(timeMs)}`,
    formatRelativeTime,
    formatWeekday: (isoWeekday: number, style: 'short' | 'long' = 'short') =>
      createMoment(0)
        .isoWeekday(isoWeekday)
        .format(style === 'long' ? 'dddd' : patterns.weekday),
    /** The text of a number field: the language's decimal separator and no grouping. */
    formatInputNumber: (value: number) =>
      String(Number(value.toFixed(3))).replace('.', formatNumber(0.5, 1).charAt(1)),
    /** `ratio` from 0 to 1. */
    formatPercent: (ratio: OptionalNumber) =>
      ratio === null || ratio === undefined
        ? UNKNOWN_VALUE_TEXT
        : t('units.percent', { value: formatNumber(ratio * 100) }),
    /** The number of kilometres, without a unit: "1.62". */
    formatKilometers: (meters: OptionalNumber, fractionDigits = 2) =>
      formatNumber(
        meters === null || meters === undefined ? null : meters / 1000,
        fractionDigits,
        fractionDigits,
      ),
    /** "400 m" or "7.5 km". */
    formatDistance: (meters: number) =>
      Math.round(meters) < 1000
        ? t('units.m', { value: formatNumber(meters) })
        : t('units.km', { value: formatNumber(meters / 1000, 2) }),
    /** "45 s", "2 min" or "2:30 min". */
    formatSeconds: (seconds: number) =>
      seconds <= 90
        ? t('units.sec', { value: formatNumber(seconds) })
        : t('units.min', {
            value:
              seconds % 60 === 0 || seconds >= 3600 ? formatNumber(seconds / 60) : formatDuration(seconds),
          }),
    /** "Mia, Ada and Zoe". */
    formatList: (items: readonly string[]) =>
      items.length < 2
        ? (items[0] ?? '')
        : t('common.listEnd', { start: items.slice(0, -1).join(', '), last: items.at(-1) }),
  };
}
