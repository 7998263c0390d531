import { buildCsv } from '../csv';
import { type ExportTable, getExportFileName } from '../exportTable';
import { buildPdfHtml } from '../pdfHtml';
import { computePdfLayout, TABLE_AREA_PT } from '../pdfLayout';

const TABLE: ExportTable = {
  title: '4 × 400 m',
  subtitle: 'U17 / Süd · 12 Jan 2027',
  columns: [
    { label: 'Player' },
    { label: 'Change', type: 'number' },
    { label: 'Pace', type: 'duration' },
    { label: 'Plan', type: 'percent' },
    { label: 'Completed', type: 'dateTime' },
  ],
  rows: [
    ['Jörg "JJ"; Müller, Jr', -1234.5, 299.6, 0.75, Date.parse('2027-01-12T23:30:00Z')],
    ['Ada', 0, null, undefined, null],
  ],
};

test.each([
  [
    'en',
    '\uFEFFPlayer,Change,Pace,Plan,Completed\r\n"Jörg ""JJ""; Müller, Jr",-1234.5,00:05:00,75%,2027-01-13 00:30\r\nAda,0,,,',
  ],
  [
    'de',
    '\uFEFFPlayer;Change;Pace;Plan;Completed\r\n"Jörg ""JJ""; Müller, Jr";-1234,5;00:05:00;75%;2027-01-13 00:30\r\nAda;0;;;',
  ],
] as const)('CSV for a spreadsheet in language %s', (language, expectedCsv) => {
  expect(buildCsv(TABLE, language, 'Europe/Berlin')).toBe(expectedCsv);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])(
  '%j stays text in a cell and in a header',
  (text) => {
    expect(buildCsv({ ...TABLE, columns: [{ label: text }], rows: [[text]] }, 'en', 'UTC')).toBe(
      `\uFEFF"'${text}"\r\n"'${text}"`,
    );
  },
);

test('markup stays text in every part of the PDF', () => {
  const text = '<b>';
  const html = buildPdfHtml(
    {
      title: text,
      subtitle: text,
      footnote: text,
      summary: [{ label: text, value: text }],
      columns: [{ label: text }],
      rows: [[text]],
    },
    {
      appName: 'Homestretch',
      language: 'en',
      colors: {
        text: 'black',
        textSecondary: 'gray',
        accent: 'brown',
        accentFill: 'gold',
        background: 'ivory',
      },
      formatValue: String,
    },
  );
  expect(html).not.toContain(text);
  expect(html.match(/&#60;b&#62;/g)).toHaveLength(8);
});

test.each([
  [1, 1],
  [25, 1],
  [200, 3],
])('%i rows fit the page in %i blocks', (rowCount, expectedBlockCount) => {
  const rows = Array.from({ length: rowCount }, () => ['Mia Kern', 'Done', '3:28']);
  const { rowsPerBlock, rowHeightPt, fontSizePt } = computePdfLayout(['Player', 'Status', 'Pace'], rows);
  expect(Math.ceil(rowCount / rowsPerBlock)).toBe(expectedBlockCount);
  expect(rowsPerBlock * rowHeightPt).toBeLessThan(TABLE_AREA_PT.height);
  expect(fontSizePt).toBeGreaterThan(5);
});

test('the file name has no path or reserved characters', () => {
  expect(getExportFileName(TABLE, 'csv')).toBe('4-x-400-m-U17-Süd-12-Jan-2027.csv');
  expect(getExportFileName({ ...TABLE, title: '../..', subtitle: '?' }, 'pdf')).toBe('export.pdf');
});
