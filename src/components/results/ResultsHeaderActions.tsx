import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { type PlayerLabelGetter, usePlayerLabels } from '@/hooks/results/usePlayerLabels';
import { useResultExport } from '@/hooks/results/useResultExport';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { ResultRow } from '@/logic/results/resultRows';
import type { ResultSummary } from '@/logic/results/resultSummary';

import { ExportButton } from '../export/ExportButton';
import { RemindButton } from '../notifications/RemindButton';
import { TaskMenuButton } from '../planner/TaskMenuButton';

const MIN_THREE_BUTTON_WIDTH = 375;

/** False on small phones, where a third button would leave no room for the title. */
export function useIsRemindInHeader(): boolean {
  return useWindowDimensions().width >= MIN_THREE_BUTTON_WIDTH;
}

interface HeaderActionsProps {
  summary: ResultSummary;
  rows: readonly ResultRow[];
}

function ResultsExportButton({
  summary,
  rows,
  getPlayerLabel,
}: HeaderActionsProps & { getPlayerLabel: PlayerLabelGetter }) {
  const { t } = useTranslation();
  const { buildDateTable, buildSeriesTable } = useResultExport(summary, rows, getPlayerLabel);
  const dateScope = { label: t('results.export.thisDate'), buildTable: buildDateTable };
  const seriesScope = { label: t('results.views.series'), buildTable: buildSeriesTable };
  return <ExportButton scopes={summary.occurrence.repeatDays ? [dateScope, seriesScope] : [dateScope]} />;
}

export function ResultsHeaderActions({ summary, rows }: HeaderActionsProps) {
  const { data: getPlayerLabel } = usePlayerLabels();
  const isWide = useIsWideLayout();
  const isRemindInHeader = useIsRemindInHeader();
  return (
    <>
      {getPlayerLabel && rows.length > 0 && (
        <ResultsExportButton summary={summary} rows={rows} getPlayerLabel={getPlayerLabel} />
      )}
      {isRemindInHeader && <RemindButton occurrence={summary.occurrence} isIconOnly={!isWide} />}
      <TaskMenuButton occurrence={summary.occurrence} isOutlined />
    </>
  );
}
