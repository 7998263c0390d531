import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';

import { remindPlayers } from '@/hooks/notifications/remindPlayers';
import { usePendingPlayerCount } from '@/hooks/notifications/usePendingPlayerCount';
import { type PlayerLabelGetter, usePlayerLabels } from '@/hooks/results/usePlayerLabels';
import { useResultActions } from '@/hooks/results/useResultActions';
import { useResultExport } from '@/hooks/results/useResultExport';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { listAcknowledgeableResults } from '@/logic/results/resultRows';

import type { TableProps } from './tableView';
import { ExportButton } from '../export/ExportButton';
import { RemindButton } from '../notifications/RemindButton';
import { TaskMenuButton } from '../planner/TaskMenuButton';

function ResultsExportButton({
  summary,
  allRows,
  getPlayerLabel,
}: Pick<TableProps, 'summary' | 'allRows'> & { getPlayerLabel: PlayerLabelGetter }) {
  const { t } = useTranslation();
  const { buildDateTable, buildSeriesTable } = useResultExport(summary, allRows, getPlayerLabel);
  const dateScope = { label: t('results.export.thisDate'), buildTable: buildDateTable };
  const seriesScope = { label: t('results.views.series'), buildTable: buildSeriesTable };
  return <ExportButton scopes={summary.occurrence.repeatDays ? [dateScope, seriesScope] : [dateScope]} />;
}

/** On a phone the menu repeats the actions under the table, which can be 200 rows long. */
export function ResultsHeaderActions({ summary, rows, allRows }: TableProps) {
  const { t } = useTranslation();
  const { data: getPlayerLabel } = usePlayerLabels();
  const { acknowledgeResults } = useResultActions();
  const isWide = useIsWideLayout();
  const { occurrence } = summary;
  const pendingCount = usePendingPlayerCount(occurrence);
  const acknowledgeableResults = listAcknowledgeableResults(rows);
  const resultItems = [
    pendingCount > 0 && {
      icon: BellRing,
      label: t('settings.remind.label', { count: pendingCount }),
      onPress: () => remindPlayers(occurrence),
    },
    acknowledgeableResults.length > 0 && {
      icon: CheckCheck,
      label: t('results.review.acknowledgeAll'),
      onPress: () => acknowledgeResults(acknowledgeableResults),
    },
  ];
  return (
    <>
      {getPlayerLabel && allRows.length > 0 && (
        <ResultsExportButton summary={summary} allRows={allRows} getPlayerLabel={getPlayerLabel} />
      )}
      {isWide && <RemindButton occurrence={occurrence} />}
      <TaskMenuButton occurrence={occurrence} isOutlined leadingItems={isWide ? [] : resultItems} />
    </>
  );
}
