import type { LocalTime } from './time';

// Each parser returns null for text that it cannot read.

/** Reads "7,5", "7.5", ",5" and " 12 ". A separator is always a decimal separator. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Reads "1200", "12.0", and thousands grouped as "1.200", "1,200" or "1 200". */
export function parseInteger(text: string): number | null {
  const trimmedText = text.trim();
  if (/^[1-9]\d{0,2}([.,\s']\d{3})+$/.test(trimmedText)) return Number(trimmedText.replace(/\D/g, ''));
  const value = parseDecimal(trimmedText);
  return Number.isInteger(value) ? value : null;
}

/** Removes the word or sign from "12 reps", "12 Wdh.", "12x" and "level 8". */
export function stripCountLabel(text: string): string {
  return text.replace(/^\s*(level|stufe)|(reps?|wdh\.?|wiederholung(en)?|[x×]|level|stufen?)\s*$/i, '');
}

/** The units of one dimension, largest first. `factor` is a unit's size relative to the others. */
type UnitTable<UnitName extends string> = Record<UnitName, { pattern: RegExp; factor: number }>;

const LENGTH_UNITS = {
  km: { pattern: /^(km?|kilomet(er|re)s?)$/, factor: 100_000 },
  m: { pattern: /^(m|met(er|re)s?)$/, factor: 100 },
  cm: { pattern: /^(cm|[cz]entimet(er|re)s?)$/, factor: 1 },
};
const DURATION_UNITS = {
  h: { pattern: /^(h|hrs?|hours?|std|stunden?)$/, factor: 3600 },
  min: { pattern: /^(m|mins?|minute[ns]?)$/, factor: 60 },
  sec: { pattern: /^(s|se[ck]s?|seconds?|sekunden?)$/, factor: 1 },
};
const WEIGHT_UNITS = {
  kg: { pattern: /^(kgs?|kilos?|kilogram[ms]?)$/, factor: 1000 },
  g: { pattern: /^(g|gram[ms]?)$/, factor: 1 },
};

/**
 * Reads amounts in descending units, such as "1,85 m" or "1 h 30", and returns their sum in `fieldUnit`.
 * A number without a unit is in `fieldUnit` or, after another amount, in the next smaller unit.
 */
function parseQuantity<UnitName extends string>(
  text: string,
  units: UnitTable<UnitName>,
  fieldUnit: UnitName,
  parseNumber: (numberText: string, unitName: UnitName) => number | null = parseDecimal,
): number | null {
  const unitNames = Object.keys(units) as UnitName[];
  // Numbers are at the even indexes, each followed by its unit.
  const tokens = text
    .trim()
    .toLowerCase()
    .split(/([a-z]+)\.?/);
  if (tokens.length > 1 && tokens.at(-1) === '') tokens.pop();

  let total = 0;
  let previousUnitIndex = -1;
  for (let index = 0; index < tokens.length; index += 2) {
    const [numberText = '', unitText] = tokens.slice(index);
    const impliedUnit = index === 0 ? fieldUnit : unitNames[previousUnitIndex + 1];
    const unitName = unitText ? unitNames.find((name) => units[name].pattern.test(unitText)) : impliedUnit;
    if (!unitName || unitNames.indexOf(unitName) <= previousUnitIndex) return null;
    const value = parseNumber(numberText, unitName);
    if (value === null) return null;
    total += (value * units[unitName].factor) / units[fieldUnit].factor;
    previousUnitIndex = unitNames.indexOf(unitName);
  }
  // Removes the floating-point error of the conversion.
  return Number(total.toPrecision(12));
}

/** Reads a measured length such as "185", "1,85 m" or "1 m 85" in `fieldUnit`. */
export function parseLength(text: string, fieldUnit: 'm' | 'cm'): number | null {
  return parseQuantity(text, LENGTH_UNITS, fieldUnit);
}

/** Reads a running distance such as "1,2 km" or "1.200 m" as whole metres. A bare number is in `defaultUnit`. */
export function parseDistanceM(text: string, defaultUnit: 'km' | 'm'): number | null {
  const value = parseQuantity(text, LENGTH_UNITS, defaultUnit, (numberText, unitName) =>
    unitName === 'km' ? parseDecimal(numberText) : parseInteger(numberText),
  );
  return value === null
    ? null
    : Math.round((value * LENGTH_UNITS[defaultUnit].factor) / LENGTH_UNITS.m.factor);
}

/** Reads "42,5", "42.5 kg" and "500 g". */
export function parseWeightKg(text: string): number | null {
  return parseQuantity(text, WEIGHT_UNITS, 'kg');
}

/** Writes "1:30" and "1:02:30" with units. Two parts are minutes and seconds, unless a unit of hours follows. */
function expandClockText(text: string): string {
  const match = /^(\d+):([0-5]\d)(?::([0-5]\d))?([.,]\d+)?\s*([a-z]*)\.?$/.exec(
    text
      .trim()
      .toLowerCase()
      .replace(/\s*:\s*/g, ':'),
  );
  if (!match) return text;
  const [, firstPart, secondPart, thirdPart, fraction = '', unitText = ''] = match;
  if (unitText && !Object.values(DURATION_UNITS).some(({ pattern }) => pattern.test(unitText))) return text;
  if (thirdPart) return `${firstPart} h ${secondPart} min ${thirdPart}${fraction}`;
  return `${firstPart} ${DURATION_UNITS.h.pattern.test(unitText) ? 'h' : 'min'} ${secondPart}${fraction}`;
}

/** Reads "1:30", "1:02:30", "1:05,3", "90 s", "1,5 min" and "1 h 30". A bare number is in `defaultUnit`. */
export function parseExactDurationSec(text: string, defaultUnit: 'sec' | 'min' = 'sec'): number | null {
  const hasUnit = /[:a-z]/i.test(text);
  return parseQuantity(hasUnit ? expandClockText(text) : `${text} ${defaultUnit}`, DURATION_UNITS, 'sec');
}

/** `parseExactDurationSec`, rounded to whole seconds. */
export function parseDurationSec(text: string, defaultUnit: 'sec' | 'min' = 'sec'): number | null {
  const durationSec = parseExactDurationSec(text, defaultUnit);
  return durationSec === null ? null : Math.round(durationSec);
}

/** Reads minutes, and also "45.30" and "1,05,30" as a watch shows them. One digit after the separator stays a fraction. */
export function parseRunTimeSec(text: string): number | null {
  return parseDurationSec(text.replace(/[.,](?=[0-5]\d([.,]|\s*(min\.?\s*)?$))/gi, ':'), 'min');
}

/** Reads "18:30", "18.30", "1830", "18", "18 Uhr" and "6:30 pm". */
export function parseLocalTime(text: string): LocalTime | null {
  const match = /^(\d{1,2}?)(?:[:.,h ]?([0-5]\d))?\s*(am|pm|uhr|h)?$/.exec(text.trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = '00', suffix] = match;
  const typedHour = Number(hourText);
  const hasMeridiem = suffix === 'am' || suffix === 'pm';
  if (typedHour > (hasMeridiem ? 12 : 23)) return null;
  const hour = hasMeridiem ? (typedHour % 12) + (suffix === 'pm' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
}
