import { unparse } from 'papaparse';

import type { Language } from '../model/common';
import { moment } from '../time';
import { EXPORT_FRACTION_DIGITS, type ExportColumn, type ExportTable } from './exportTable';

/** A spreadsheet takes its list and decimal separators from its language, not from the file. */
const DIALECT_BY_LANGUAGE = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
} satisfies Record<Language, object>;

/** Without it Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?%?$)\s*[=+\-@\t\r]/;

/** Always with hours, because a spreadsheet reads "4:50" as 4 hours and 50 minutes. */
function formatSpreadsheetDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  return [Math.floor(totalSec / 3600), Math.floor(totalSec / 60) % 60, totalSec % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** `table` for a spreadsheet that runs in `spreadsheetLanguage`, with times in `timeZone`. */
export function buildCsv(table: ExportTable, spreadsheetLanguage: Language, timeZone: string): string {
  const { delimiter, decimalSeparator } = DIALECT_BY_LANGUAGE[spreadsheetLanguage];

  function formatValue(value: number, type: ExportColumn['type']): string {
    if (type === 'dateTime') return moment.tz(value, timeZone).format('YYYY-MM-DD HH:mm');
    if (type === 'duration') return formatSpreadsheetDuration(value);
    if (type === 'percent') return `${Math.round(value * 100)}%`;
    return String(Number(value.toFixed(EXPORT_FRACTION_DIGITS))).replace('.', decimalSeparator);
  }

  const rows = table.rows.map((row) =>
    row.map((cell, index) =>
      typeof cell === 'number' ? formatValue(cell, table.columns[index]?.type) : (cell ?? ''),
    ),
  );
  const header = table.columns.map(({ label }) => label);
  return BYTE_ORDER_MARK + unparse([header, ...rows], { delimiter, escapeFormulae: FORMULA_PATTERN });
}
