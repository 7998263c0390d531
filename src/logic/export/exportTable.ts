export type ExportFormat = 'csv' | 'pdf';

export interface ExportColumn {
  /** Include the unit: "Distance (km)". */
  label: string;
  /**
   * How the column's numbers are written; strings always stay text. `percent` takes a ratio from 0
   * to 1, `duration` seconds and `dateTime` epoch ms. The default is `text`.
   */
  type?: 'text' | 'number' | 'percent' | 'duration' | 'dateTime';
}

/** null and undefined are unknown values. Split a ratio into two columns: a spreadsheet reads "7/12" as a date. */
export type ExportCell = string | number | null | undefined;

export interface ExportTable {
  title: string;
  /** Such as the team and the period. Title and subtitle also name the file. */
  subtitle: string;
  /** Headline figures, in the PDF only. */
  summary?: readonly { label: string; value: string }[];
  /** A line under the table, in the PDF only. */
  footnote?: string;
  columns: readonly ExportColumn[];
  rows: readonly (readonly ExportCell[])[];
}

export const EXPORT_FRACTION_DIGITS = 2;

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

export function getExportFileName({ title, subtitle }: ExportTable, format: ExportFormat): string {
  const words = `${title} ${subtitle}`
    .replaceAll('×', 'x')
    .split(/[\s!-/:-@[-`{-~·–]+/)
    .filter(Boolean);
  return `${Array.from(words.join('-')).slice(0, MAX_FILE_NAME_LENGTH).join('') || 'export'}.${format}`;
}
