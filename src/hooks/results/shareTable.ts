import { getFormatter, i18n } from '@/i18n';
import { buildCsv } from '@/logic/export/csv';
import { EXPORT_FRACTION_DIGITS, type ExportTable, getExportFileName } from '@/logic/export/exportTable';
import { buildPdfHtml } from '@/logic/export/pdfHtml';
import type { Language } from '@/logic/model/common';
import { getLocalDate } from '@/logic/time';
import { getServices } from '@/services';
import { COLORS_BY_SCHEME } from '@/theme';

export function shareTableAsCsv(
  table: ExportTable,
  spreadsheetLanguage: Language,
  timeZone: string,
): Promise<void> {
  return getServices().contentSharer.shareTextFile({
    fileName: getExportFileName(table, 'csv'),
    mimeType: 'text/csv',
    content: buildCsv(table, spreadsheetLanguage, timeZone),
  });
}

export function shareTableAsPdf(table: ExportTable, timeZone: string): Promise<void> {
  const formatter = getFormatter();
  const html = buildPdfHtml(table, {
    appName: i18n.t('common.appName'),
    language: formatter.language,
    colors: COLORS_BY_SCHEME.light,
    formatValue(value, type) {
      if (type === 'dateTime')
        return `${formatter.formatDate(getLocalDate(value, timeZone), 'dayMonth')}, ${formatter.formatTime(value, timeZone)}`;
      if (type === 'duration') return formatter.formatDuration(value);
      return type === 'percent'
        ? formatter.formatPercent(value)
        : formatter.formatNumber(value, EXPORT_FRACTION_DIGITS);
    },
  });
  return getServices().contentSharer.sharePdf({ fileName: getExportFileName(table, 'pdf'), html });
}
