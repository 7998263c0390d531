import type { z } from 'zod';

import {
  parseDecimal,
  parseDistanceM,
  parseDurationSec,
  parseExactDurationSec,
  parseInteger,
  parseLength,
  parseRunTimeSec,
  parseWeightKg,
  stripCountLabel,
} from '@/logic/parseInput';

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
  /** `value` with its unit, for messages. */
  describeValue?(value: number): string;
  /** A number with more digits after its separator may be meant in another unit, or as thousands. Default 0. */
  usualFractionDigits?: number;
  errorKey: 'notInteger' | 'notDecimal' | 'notDuration';
}

const formatPlainNumber = (value: number) => getFormatter().formatInputNumber(value);
const describeDistance = (meters: number) => getFormatter().formatDistance(meters);
const describeDuration = (seconds: number) => getFormatter().formatDurationWithUnits(seconds);

function createDecimalFormat(unit: 'kg' | 'm' | 'cm', parseText: NumberFormat['parseText']): NumberFormat {
  return {
    parseText,
    formatText: formatPlainNumber,
    describeValue: (value) => i18n.t(`units.${unit}`, { value: getFormatter().formatNumber(value, 2) }),
    usualFractionDigits: unit === 'cm' ? 1 : 2,
    errorKey: 'notDecimal',
  };
}

const MINUTES_FORMAT: NumberFormat = {
  parseText: (text) => parseDurationSec(text, 'min'),
  formatText: (seconds) => getFormatter().formatDuration(seconds),
  describeValue: describeDuration,
  errorKey: 'notDuration',
};

/**
 * How a number field is typed. Each takes a bare number in the unit of its name and converts related units.
 * Running distances are stored in metres and durations in seconds.
 */
const NUMBER_FORMATS = {
  integer: {
    parseText: (text) => parseInteger(stripCountLabel(text)),
    formatText: formatPlainNumber,
    errorKey: 'notInteger',
  },
  decimal: {
    parseText: (text) => parseDecimal(stripCountLabel(text)),
    formatText: formatPlainNumber,
    errorKey: 'notDecimal',
  },
  kilograms: createDecimalFormat('kg', parseWeightKg),
  centimeters: createDecimalFormat('cm', (text) => parseLength(text, 'cm')),
  decimalMeters: createDecimalFormat('m', (text) => parseLength(text, 'm')),
  meters: {
    parseText: (text) => parseDistanceM(text, 'm'),
    formatText: formatPlainNumber,
    describeValue: describeDistance,
    errorKey: 'notInteger',
  },
  kilometers: {
    parseText: (text) => parseDistanceM(text, 'km'),
    formatText: (meters) => formatPlainNumber(meters / 1000),
    describeValue: describeDistance,
    usualFractionDigits: 2,
    errorKey: 'notDecimal',
  },
  decimalSeconds: {
    parseText: parseExactDurationSec,
    formatText: formatPlainNumber,
    describeValue: describeDuration,
    usualFractionDigits: 2,
    errorKey: 'notDecimal',
  },
  seconds: {
    parseText: (text) => (/^\s*\d+[.,]\d+\s*$/.test(text) ? null : parseDurationSec(text, 'sec')),
    formatText: (seconds) => (seconds <= 90 ? String(seconds) : getFormatter().formatDuration(seconds)),
    describeValue: (seconds) => getFormatter().formatSeconds(seconds),
    errorKey: 'notDuration',
  },
  minutes: MINUTES_FORMAT,
  runMinutes: { ...MINUTES_FORMAT, parseText: parseRunTimeSec },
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
  const error = schema.safeParse(value, { error: (issue) => describeIssue(issue, format.describeValue) })
    .error?.issues[0]?.message;
  return error ? { error } : { value };
}

export function formatNumberField(value: number | null | undefined, formatName: NumberFormatName): string {
  return value === null || value === undefined ? '' : NUMBER_FORMATS[formatName].formatText(value);
}

/** "Read as 1 min 30 s". undefined for unreadable text and for a plain number, which has only one reading. */
export function describeNumberReading(text: string, formatName: NumberFormatName): string | undefined {
  const { parseText, describeValue, usualFractionDigits = 0 }: NumberFormat = NUMBER_FORMATS[formatName];
  const plainPattern = new RegExp(`^\\d*([.,]\\d{0,${usualFractionDigits}})?$`);
  if (!describeValue || plainPattern.test(text.trim())) return undefined;
  const value = parseText(text);
  return value === null ? undefined : i18n.t('validation.readAs', { value: describeValue(value) });
}
