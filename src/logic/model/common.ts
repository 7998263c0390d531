import { z } from 'zod';

export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,255}$/);

const YEAR_2100_MS = Date.UTC(2100, 0, 1);

/** Every stored point in time is epoch milliseconds. */
export const timeMsSchema = z.int().min(0).max(YEAR_2100_MS);

export const localDateSchema = z.iso.date().regex(/^20/, 'year must be between 2000 and 2099');

export const LANGUAGES = ['en', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Single-line text: trimmed, with each run of white space reduced to one space. */
export function createLineSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(minLength)
    .max(maxLength);
}
