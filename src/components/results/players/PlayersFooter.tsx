import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { listAcknowledgeableResults } from '@/logic/results/resultRows';

import { TaskPlanSection } from './TaskPlanSection';
import { RemindButton } from '../../notifications/RemindButton';
import { Section } from '../../ui/Section';
import { AcknowledgeAllButton } from '../AcknowledgeAllButton';
import { ComparisonChart } from '../overview/ComparisonChart';
import { SecondaryMedians } from '../overview/SecondaryMedians';
import type { TableProps } from '../tableView';

/** The task content and, on a phone, the actions and the chart that a wide screen shows above the table. */
export function PlayersFooter({ summary, rows, allRows, sortOrder, viewState }: TableProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { occurrence, medians } = summary;
  const acknowledgeableResults = listAcknowledgeableResults(rows);
  return (
    <>
      {!isWide && (
        <>
          <RemindButton occurrence={occurrence} />
          {acknowledgeableResults.length > 0 && (
            <AcknowledgeAllButton variant="secondary" isCompact results={acknowledgeableResults} />
          )}
          {medians.some(({ value }) => value !== undefined) && (
            <Section title={t('results.chart.title')}>
              <ComparisonChart
                summary={summary}
                rows={allRows}
                sortedColumnId={sortOrder.columnId}
                highlightedPlayerId={viewState.expandedPlayerId}
              />
              <SecondaryMedians summary={summary} />
            </Section>
          )}
        </>
      )}
      <TaskPlanSection taskContent={occurrence.taskContent} />
    </>
  );
}
