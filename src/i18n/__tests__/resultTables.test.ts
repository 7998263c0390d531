import { createInstance } from 'i18next';

import { computePdfLayout } from '@/logic/export/pdfLayout';
import { buildOccurrence, CURRENT_TIME_MS, getPlayerLabel } from '@/logic/results/__tests__/buildOccurrence';
import { buildResultRows } from '@/logic/results/resultRows';
import { summarizeOccurrence } from '@/logic/results/resultSummary';
import { buildSeriesGrid } from '@/logic/results/series';

import { en } from '../en';
import { createFormatter } from '../formatter';
import { buildOccurrencePrintTable, buildSeriesPrintTable } from '../resultTables';

const i18n = createInstance();
void i18n.init({ resources: { en: { translation: en } }, lng: 'en', initAsync: false });
const t = i18n.getFixedT('en');
const CONTEXT = {
  t,
  formatter: createFormatter('en', t, true),
  timeZone: 'UTC',
  title: 'Easy run',
  subtitle: 'U17',
};

function buildPrintTables(playerCount: number) {
  const resultsByPlayerId = Object.fromEntries(
    Array.from({ length: playerCount }, (_, index) => [
      `Maximilian Müller-Lüdenscheidt ${index}`,
      { status: 'done' as const, effort: 7, metrics: { distanceM: 5000, paceSecPerKm: 290 } },
    ]),
  );
  const occurrence = buildOccurrence(-1, resultsByPlayerId, { kind: 'run' });
  const previousOccurrence = buildOccurrence(-2, resultsByPlayerId, { kind: 'run' });
  const summary = summarizeOccurrence(occurrence, previousOccurrence, CURRENT_TIME_MS);
  const rows = buildResultRows({
    summary,
    previousOccurrences: [previousOccurrence],
    streaksByPlayerId: new Map(),
    getPlayerLabel,
    currentTimeMs: CURRENT_TIME_MS,
  });
  const seriesGrid = buildSeriesGrid(
    [previousOccurrence, occurrence],
    occurrence.taskContent,
    getPlayerLabel,
    CURRENT_TIME_MS,
  );
  return {
    dateTable: buildOccurrencePrintTable(summary, rows, CONTEXT),
    seriesTable: buildSeriesPrintTable(seriesGrid, CURRENT_TIME_MS, CONTEXT),
  };
}

test('the PDF of 60 players has every column', () => {
  const { dateTable, seriesTable } = buildPrintTables(60);
  expect(dateTable.rows[0]).toEqual([
    'Maximilian Müller-Lüdenscheidt 0',
    'Done',
    undefined,
    '4:50',
    '5.00',
    '7',
    'no change',
    'Self-reported',
  ]);
  expect(seriesTable.rows[0]?.slice(1)).toEqual(['✓', '✓', 1, '4:50 → 4:50']);
});

test('the PDF of 200 players has fewer columns and a font size above 6.5 pt', () => {
  const { dateTable, seriesTable } = buildPrintTables(200);
  expect(dateTable.rows[0]).toEqual(['Maximilian Müller-L…', '✓', '4:50', '7']);
  for (const { columns, rows } of [dateTable, seriesTable]) {
    const layout = computePdfLayout(
      columns.map(({ label }) => label),
      rows.map((row) => row.map(String)),
    );
    expect(layout.fontSizePt).toBeGreaterThan(6.5);
  }
});
