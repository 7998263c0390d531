import type { TFunction } from 'i18next';

import type { ExportCell, ExportColumn, ExportTable } from '@/logic/export/exportTable';
import type { DisplayStatus, Occurrence, PlayerResult } from '@/logic/model/assignment';
import { indexById } from '@/logic/objects';
import type { DatedResult } from '@/logic/results/datedResults';
import { getMetricValue, listOccurrenceMetrics, type ResultMetric } from '@/logic/results/resultMetrics';
import {
  computeAttemptChange,
  getResultSource,
  type PlayerLabel,
  type ResultRow,
  STATUS_ORDER,
} from '@/logic/results/resultRows';
import { isHeadlineMetric, type ResultSummary } from '@/logic/results/resultSummary';
import type { SeriesGrid } from '@/logic/results/series';
import { truncateText } from '@/logic/text';
import { getLocalDate } from '@/logic/time';

import { describeMetricChange, formatMetricValue } from './describeMetric';
import {
  describeMedianLabel,
  describeMetricHeading,
  describeShortHeading,
  describeTrend,
  formatResultValue,
} from './describeResult';
import { joinParts } from './describeTask';
import type { Formatter } from './formatter';

interface TableContext extends Pick<ExportTable, 'title' | 'subtitle'> {
  t: TFunction;
  formatter: Formatter;
  timeZone: string;
}

const MAX_PRINTED_MEDIAN_COUNT = 4;
const MAX_PRINTED_DATE_COUNT = 16;
/** With more players a PDF has fewer columns, so that two or three blocks fit side by side in readable type. */
const MAX_DETAILED_ROW_COUNT = 60;
const MAX_COMPACT_NAME_LENGTH = 20;
const SYMBOL_BY_STATUS: Record<DisplayStatus, string> = {
  done: '✓',
  late: '(✓)',
  missed: '✕',
  open: '○',
  excused: '–',
};
const COLUMN_TYPE_BY_METRIC: Partial<Record<ResultMetric['key'], ExportColumn['type']>> = {
  paceSecPerKm: 'duration',
  durationSec: 'duration',
  planRatio: 'percent',
};

function getMetricCell(result: PlayerResult, metric: ResultMetric): ExportCell {
  const value = getMetricValue(result, metric);
  return metric.key === 'distanceM' && value !== undefined ? value / 1000 : value;
}

function describePlayer({ name, isFormer }: PlayerLabel, t: TFunction): string {
  return isFormer ? t('results.export.formerPlayer', { name }) : name;
}

function describeSource(result: PlayerResult, t: TFunction): string {
  const source = getResultSource(result);
  return source ? t(`results.sources.${source}`) : '';
}

/** One row of raw values per assignment, for a spreadsheet. The content of a series can differ between its dates. */
export function buildResultsDataTable(
  occurrences: readonly Occurrence[],
  entries: readonly (PlayerLabel & { result: DatedResult; note: string | undefined })[],
  { t, title, subtitle }: TableContext,
): ExportTable {
  const metrics = [...indexById(occurrences.flatMap(listOccurrenceMetrics)).values()];
  return {
    title,
    subtitle,
    columns: [
      { label: t('results.columns.name') },
      { label: t('results.columns.dueAt'), type: 'dateTime' },
      { label: t('results.columns.status') },
      { label: t('results.columns.completedAt'), type: 'dateTime' },
      ...metrics.map((metric) => ({
        label: describeMetricHeading(metric, t),
        type: COLUMN_TYPE_BY_METRIC[metric.key] ?? 'number',
      })),
      { label: t('results.columns.source') },
      { label: t('results.columns.note') },
    ],
    rows: entries.map(({ result, note, ...player }) => [
      describePlayer(player, t),
      result.dueAt,
      t(`common.statuses.${result.status}`),
      result.completedAt,
      ...metrics.map((metric) => getMetricCell(result, metric)),
      describeSource(result, t),
      note,
    ]),
  };
}

function listStatusLegend(t: TFunction): string[] {
  return STATUS_ORDER.map((status) => `${SYMBOL_BY_STATUS[status]} ${t(`common.statuses.${status}`)}`);
}

type TableBody = Pick<ExportTable, 'columns' | 'rows'>;

function buildDetailedBody(
  { metrics, keyMetric }: ResultSummary,
  rows: readonly ResultRow[],
  { t, formatter }: TableContext,
): TableBody {
  return {
    columns: [
      { label: t('results.columns.name') },
      { label: t('results.columns.status') },
      { label: t('results.columns.completedAt'), type: 'dateTime' },
      ...metrics.map((metric) => ({ label: describeMetricHeading(metric, t), type: 'number' as const })),
      { label: t('results.columns.change'), type: 'number' },
      { label: t('results.columns.source') },
    ],
    rows: rows.map((row) => {
      const change = computeAttemptChange(row, keyMetric);
      return [
        describePlayer(row, t),
        t(`common.statuses.${row.result.status}`),
        row.result.completedAt,
        ...metrics.map((metric) => formatResultValue(row.result, metric, formatter)),
        change && describeMetricChange(keyMetric, change, t, formatter),
        describeSource(row.result, t),
      ];
    }),
  };
}

function buildCompactBody(
  { metrics, keyMetric }: ResultSummary,
  rows: readonly ResultRow[],
  { t, formatter }: TableContext,
): TableBody {
  const printedMetrics = metrics.filter((metric) => isHeadlineMetric(metric, keyMetric));
  return {
    columns: [
      { label: t('results.columns.name') },
      { label: t('results.columns.status') },
      ...printedMetrics.map((metric) => ({
        label: describeShortHeading(metric, t),
        type: 'number' as const,
      })),
    ],
    rows: rows.map(({ name, result }) => [
      truncateText(name, MAX_COMPACT_NAME_LENGTH),
      SYMBOL_BY_STATUS[result.status],
      ...printedMetrics.map((metric) => formatResultValue(result, metric, formatter)),
    ]),
  };
}

/** One date as on screen, for a PDF. It has no notes, because a printed page gets passed around. */
export function buildOccurrencePrintTable(
  summary: ResultSummary,
  rows: readonly ResultRow[],
  context: TableContext,
): ExportTable {
  const { occurrence, ratio, counts, medians } = summary;
  const { t, formatter, timeZone, title, subtitle } = context;
  const isCompact = rows.length > MAX_DETAILED_ROW_COUNT;
  return {
    title,
    subtitle: `${subtitle}, ${formatter.formatTime(occurrence.dueAt, timeZone)}`,
    summary: [
      { label: t('results.completed'), value: `${ratio.completedCount}/${ratio.totalCount}` },
      ...medians.slice(0, MAX_PRINTED_MEDIAN_COUNT).map(({ metric, value }) => ({
        label: describeMedianLabel(metric, t),
        value: formatMetricValue(metric, value, formatter),
      })),
    ],
    footnote: joinParts([
      ...STATUS_ORDER.map(
        (status) => counts[status] > 0 && t(`results.statusCounts.${status}`, { total: counts[status] }),
      ),
      ...(isCompact ? [...listStatusLegend(t), t('results.export.compactHint')] : []),
    ]),
    ...(isCompact ? buildCompactBody : buildDetailedBody)(summary, rows, context),
  };
}

/** Players × dates for a PDF. A long series shows its latest past dates; rate and trend cover all of it. */
export function buildSeriesPrintTable(
  { occurrences, rows, trendMetric }: SeriesGrid,
  currentTimeMs: number,
  { t, formatter, timeZone, title, subtitle }: TableContext,
): ExportTable {
  const isCompact = rows.length > MAX_DETAILED_ROW_COUNT;
  const pastCount = occurrences.filter(({ dueAt }) => dueAt <= currentTimeMs).length;
  const printedOccurrences = occurrences
    .slice(Math.max(0, pastCount - MAX_PRINTED_DATE_COUNT))
    .slice(0, isCompact ? 0 : MAX_PRINTED_DATE_COUNT);
  return {
    title,
    subtitle,
    footnote: isCompact
      ? t('results.export.compactHint')
      : joinParts([
          ...listStatusLegend(t),
          printedOccurrences.length < occurrences.length &&
            t('results.export.partialSeries', {
              shown: printedOccurrences.length,
              total: occurrences.length,
            }),
        ]),
    columns: [
      { label: t('results.columns.name') },
      ...printedOccurrences.map(({ dueAt }) => ({
        label: formatter.formatDate(getLocalDate(dueAt, timeZone), 'dayMonth'),
      })),
      { label: t('results.columns.rate'), type: 'percent' },
      { label: describeMetricHeading(trendMetric, t), type: 'number' },
    ],
    rows: rows.map((row) => [
      isCompact ? truncateText(row.name, MAX_COMPACT_NAME_LENGTH) : describePlayer(row, t),
      ...printedOccurrences.map(({ resultsByPlayerId }) => {
        const result = resultsByPlayerId[row.playerId];
        return result ? SYMBOL_BY_STATUS[result.status] : '';
      }),
      row.ratio.rate,
      describeTrend(row, trendMetric, formatter),
    ]),
  };
}
