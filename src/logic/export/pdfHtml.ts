import { range } from 'd3-array';

import { UNKNOWN_VALUE_TEXT } from '../formatDuration';
import type { Language } from '../model/common';
import { truncateText } from '../text';
import type { ExportColumn, ExportTable } from './exportTable';
import { computePdfLayout, type PdfLayout, TABLE_AREA_PT } from './pdfLayout';

const MAX_CELL_LENGTH = 40;

interface PdfOptions {
  appName: string;
  language: Language;
  colors: Record<'text' | 'textSecondary' | 'accent' | 'accentFill' | 'background', string>;
  formatValue(value: number, type: ExportColumn['type']): string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildStyleSheet({ fontSizePt, rowHeightPt }: PdfLayout, colors: PdfOptions['colors']): string {
  return `
    @page { size: A4; margin: 22pt 30pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { width: ${TABLE_AREA_PT.width}pt; margin: 0 auto; color: ${colors.text}; font: 9pt/1.3 Helvetica, Arial, sans-serif; }
    header { padding-bottom: 6pt; border-bottom: 2pt solid ${colors.accentFill}; }
    h1 { font: bold 18pt/1.15 Georgia, serif; overflow-wrap: anywhere; }
    p, dt { color: ${colors.textSecondary}; }
    .brand { color: ${colors.accent}; font-size: 8pt; font-weight: bold; letter-spacing: 1pt; text-transform: uppercase; }
    dl { display: flex; gap: 22pt; margin-top: 8pt; white-space: nowrap; }
    dl div { display: flex; flex-direction: column-reverse; min-width: 0; }
    dd { font-size: 15pt; font-weight: bold; }
    main { display: flex; align-items: flex-start; gap: 1em; margin: 8pt 0 6pt; font-size: ${fontSizePt.toFixed(2)}pt; }
    table { flex: 1; width: 100%; table-layout: fixed; border-spacing: 0; font-size: inherit; line-height: 1.1; }
    th, td { padding: 0 0.4em; text-align: left; }
    th { padding-bottom: 0.4em; color: ${colors.accent}; vertical-align: bottom; }
    td { height: ${Math.floor((rowHeightPt * 4) / 3)}px; white-space: nowrap; }
    td, dt { overflow: hidden; text-overflow: ellipsis; }
    tbody tr:nth-child(odd) { background: ${colors.background}; }
    .number, .percent, .duration { text-align: right; font-variant-numeric: tabular-nums; }`;
}

function buildTableHtml(
  columns: readonly ExportColumn[],
  rows: readonly string[][],
  layout: PdfLayout,
): string {
  const headerCells = columns.map(({ label, type = 'text' }, index) => {
    const widthPercent = (100 * (layout.columnShares[index] ?? 0)).toFixed(2);
    return `<th class="${type}" style="width:${widthPercent}%">${escapeHtml(label)}</th>`;
  });
  const bodyRows = rows.map((row) => {
    const cells = row.map(
      (text, index) => `<td class="${columns[index]?.type ?? 'text'}">${escapeHtml(text)}</td>`,
    );
    return `<tr>${cells.join('')}</tr>`;
  });
  return `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

/** A self-contained document that prints `table` on one A4 page. */
export function buildPdfHtml(
  table: ExportTable,
  { appName, language, colors, formatValue }: PdfOptions,
): string {
  const columns = table.columns.map((column) => ({
    ...column,
    label: truncateText(column.label, MAX_CELL_LENGTH),
  }));
  const rows = table.rows.map((row) =>
    row.map((cell, index) =>
      typeof cell === 'number'
        ? formatValue(cell, columns[index]?.type)
        : truncateText(cell ?? UNKNOWN_VALUE_TEXT, MAX_CELL_LENGTH),
    ),
  );
  const layout = computePdfLayout(
    columns.map(({ label }) => label),
    rows,
  );
  const blocks = range(0, Math.max(1, rows.length), layout.rowsPerBlock).map((startIndex) =>
    buildTableHtml(columns, rows.slice(startIndex, startIndex + layout.rowsPerBlock), layout),
  );
  const figures = (table.summary ?? []).map(
    ({ label, value }) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${escapeHtml(table.title)}</title><style>${buildStyleSheet(layout, colors)}</style></head>
<body>
<header><p class="brand">${escapeHtml(appName)}</p><h1>${escapeHtml(table.title)}</h1><p>${escapeHtml(table.subtitle)}</p></header>
<dl>${figures.join('')}</dl>
<main>${blocks.join('')}</main>
<p>${escapeHtml(table.footnote ?? '')}</p>
</body>
</html>`;
}
