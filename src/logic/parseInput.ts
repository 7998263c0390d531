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

const SECONDS_BY_UNIT: Record<string, number> = { s: 1, sec: 1, sek: 1, m: 60, min: 60, h: 3600, std: 3600 };

/** Reads "1:30", "1:02:30", "90 s" and "1,5 min" as whole seconds. A bare number is in `defaultUnit`. */
export function parseDurationSec(text: string, defaultUnit: 'sec' | 'min' = 'sec'): number | null {
  const normalizedText = text
    .trim()
    .toLowerCase()
    .replace(/\s*:\s*/g, ':');
  if (/^\d+(:[0-5]\d){1,2}$/.test(normalizedText)) {
    return normalizedText.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
  }
  const [, numberText = '', unit = defaultUnit] =
    /^([\d.,]+)\s*(sec|sek|s|min|m|std|h)?$/.exec(normalizedText) ?? [];
  const value = parseDecimal(numberText);
  return value === null ? null : Math.round(value * (SECONDS_BY_UNIT[unit] ?? 1));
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
