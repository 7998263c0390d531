import type { z } from 'zod';

import { parseDecimal, parseDurationSec, parseInteger } from '@/logic/parseInput';

import { getFormatter, i18n } from '.';

/**
 * A zod error map that words issues for users: `schema.safeParse(value, { error: describeIssue })`,
 * or `zodResolver(schema, { error: describeIssue })`.
 */
export function describeIssue(
  issue: z.core.$ZodRawIssue,
  formatLimit = (limit: number) => getFormatter().formatNumber(limit, 2),
): string {
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'tooLong' : issue.origin === 'array' ? 'tooMany' : 'tooLarge';
    return i18n.t(`validation.${key}`, { maximum: formatLimit(Number(issue.maximum)) });
  }
  if (issue.code === 'too_small') {
    if (issue.origin === 'string' && issue.minimum === 1) return i18n.t('validation.required');
    const key = issue.origin === 'string' ? 'tooShort' : issue.origin === 'array' ? 'tooFew' : 'tooSmall';
    return i18n.t(`validation.${key}`, { minimum: formatLimit(Number(issue.minimum)) });
  }
  return i18n.t(
    issue.input === undefined || issue.input === '' ? 'validation.required' : 'validation.invalid',
  );
}

interface NumberFormat {
  parseText(text: string): number | null;
  /** The text that `parseText` reads back as `value`. */
  formatText(value: number): string;
  formatLimit?(limit: number): string;
  errorKey: 'notInteger' | 'notDecimal' | 'notDuration';
}

const formatPlainNumber = (value: number) => getFormatter().formatInputNumber(value);
const formatDistanceLimit = (meters: number) => getFormatter().formatDistance(meters);
const formatDurationLimit = (seconds: number) => getFormatter().formatSeconds(seconds);

/** How a number field is typed. Distances are stored in metres and durations in seconds. */
const NUMBER_FORMATS = {
  integer: { parseText: parseInteger, formatText: formatPlainNumber, errorKey: 'notInteger' },
  decimal: { parseText: parseDecimal, formatText: formatPlainNumber, errorKey: 'notDecimal' },
  kilograms: {
    parseText: (text) => parseDecimal(text.replace(/kg\s*$/i, '')),
    formatText: formatPlainNumber,
    formatLimit: (value) => i18n.t('units.kg', { value }),
    errorKey: 'notDecimal',
  },
  meters: {
    parseText: (text) => parseInteger(text.replace(/m\s*$/i, '')),
    formatText: formatPlainNumber,
    formatLimit: formatDistanceLimit,
    errorKey: 'notInteger',
  },
  kilometers: {
    parseText(text) {
      const kilometers = parseDecimal(text.replace(/km\s*$/i, ''));
      return kilometers === null ? null : Math.round(kilometers * 1000);
    },
    formatText: (meters) => formatPlainNumber(meters / 1000),
    formatLimit: formatDistanceLimit,
    errorKey: 'notDecimal',
  },
  /** A bare number is seconds. */
  seconds: {
    parseText: (text) => (/^\s*\d+[.,]\d+\s*$/.test(text) ? null : parseDurationSec(text, 'sec')),
    formatText: (seconds) => (seconds <= 90 ? String(seconds) : getFormatter().formatDuration(seconds)),
    formatLimit: formatDurationLimit,
    errorKey: 'notDuration',
  },
  /** A bare number is minutes. */
  minutes: {
    parseText: (text) => parseDurationSec(text, 'min'),
    formatText: (seconds) => getFormatter().formatDuration(seconds),
    formatLimit: formatDurationLimit,
    errorKey: 'notDuration',
  },
} satisfies Record<string, NumberFormat>;

export type NumberFormatName = keyof typeof NUMBER_FORMATS;

/** Reads a number field and checks it against the model's `schema`. Empty text gives neither a value nor an error. */
export function parseNumberField(
  text: string,
  formatName: NumberFormatName,
  schema: z.ZodType,
): { value?: number; error?: string } {
  if (text.trim() === '') return {};
  const format: NumberFormat = NUMBER_FORMATS[formatName];
  const value = format.parseText(text);
  if (value === null) return { error: i18n.t(`validation.${format.errorKey}`) };
  const error = schema.safeParse(value, { error: (issue) => describeIssue(issue, format.formatLimit) }).error
    ?.issues[0]?.message;
  return error ? { error } : { value };
}

export function formatNumberField(value: number | null | undefined, formatName: NumberFormatName): string {
  return value === null || value === undefined ? '' : NUMBER_FORMATS[formatName].formatText(value);
}
