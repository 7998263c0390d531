import type { TFunction } from 'i18next';

import type { ExportCell, ExportColumn, ExportTable } from '@/logic/export/exportTable';
import type { RateSummary } from '@/logic/statistics/rates';
import type { TeamAnalysis } from '@/logic/statistics/teamAnalysis';
import type { Volume } from '@/logic/statistics/volume';
import type { LocalDate } from '@/logic/time';

import { joinParts } from './describeTask';
import type { Formatter } from './formatter';

interface TableContext {
  analysis: TeamAnalysis;
  teamName: string;
  t: TFunction;
  formatter: Formatter;
}

function describeScope(
  { analysis: { period, filter }, teamName, t, formatter }: TableContext,
  startDate: LocalDate,
): string {
  return joinParts([
    teamName,
    filter.group?.name,
    filter.kind && t(`task.kinds.${filter.kind}`),
    `${formatter.formatDate(startDate, 'withYear')} – ${formatter.formatDate(period.endDate, 'withYear')}`,
  ]);
}

function listMetricColumns(t: TFunction): ExportColumn[] {
  const numberLabels = [
    t('common.statuses.done'),
    t('common.statuses.late'),
    t('common.statuses.missed'),
    t('analysis.export.distance'),
    t('progress.volume.sessionCount.name'),
    t('progress.volume.load.name'),
  ];
  return [
    { label: t('analysis.export.rate'), type: 'percent' },
    ...numberLabels.map((label): ExportColumn => ({ label, type: 'number' })),
  ];
}

function listMetricCells(
  { rate, counts }: RateSummary,
  { distanceM, sessionCount, load }: Volume,
): ExportCell[] {
  return [
    rate,
    counts.done,
    counts.late,
    counts.missed,
    distanceM / 1000,
    sessionCount,
    load && Math.round(load),
  ];
}

export function buildPlayerTable(context: TableContext): ExportTable {
  const { analysis, t, formatter } = context;
  const { ratio, volume, players, period } = analysis;
  return {
    title: t('analysis.title'),
    subtitle: describeScope(context, period.startDate),
    summary: [
      {
        label: t('analysis.taskRatio', { completedCount: ratio.completedCount, count: ratio.totalCount }),
        value: formatter.formatPercent(ratio.rate),
      },
      { label: t('analysis.summary.distance'), value: formatter.formatDistance(volume.distanceM) },
      {
        label: t('analysis.summary.sessions', { count: volume.sessionCount }),
        value: formatter.formatNumber(volume.sessionCount),
      },
    ],
    footnote: t('analysis.export.footnote'),
    columns: [
      { label: t('common.roles.player') },
      ...listMetricColumns(t),
      { label: t('analysis.freeRuns.title'), type: 'number' },
      { label: t('analysis.export.remark') },
    ],
    rows: players.map((player) => [
      player.displayName ?? t('common.formerPlayer'),
      ...listMetricCells(player.ratio, player.volume),
      player.freeRuns.length,
      joinParts([
        player.isFormerPlayer && t('common.formerPlayer'),
        player.loadSpike && t('analysis.loadSpike.flag'),
      ]),
    ]),
  };
}

export function buildWeekTable(context: TableContext): ExportTable {
  const { analysis, t } = context;
  const { weeklyRates, weeklyVolumes, period } = analysis;
  return {
    title: t('progress.volume.title'),
    subtitle: describeScope(context, period.weeks[0]!.startDate),
    footnote: t('analysis.export.footnote'),
    columns: [{ label: t('analysis.export.weekStart') }, ...listMetricColumns(t)],
    rows: weeklyVolumes.map((volume, index) => [
      volume.startDate,
      ...listMetricCells(weeklyRates[index]!, volume),
    ]),
  };
}
