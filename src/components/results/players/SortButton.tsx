import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricName } from '@/i18n/describeMetric';
import { getInitialDirection } from '@/logic/results/resultSorting';
import type { ResultSummary } from '@/logic/results/resultSummary';
import type { SortOrder } from '@/logic/results/sortOrder';

import { Button, IconButton } from '../../ui/Button';
import { Chip, SegmentedControl } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Flex';
import { Sheet } from '../../ui/Sheet';
import { ICON_BY_SORT_DIRECTION } from '../SortableHeader';

const SORT_DIRECTIONS = ['ascending', 'descending'] as const;
const GENERAL_COLUMN_IDS = ['name', 'status', 'completedAt'] as const;

interface SortButtonProps {
  summary: ResultSummary;
  sortOrder: SortOrder;
  onSort(sortOrder: SortOrder): void;
}

function SortSheet({ summary, sortOrder, onSort, onClose }: SortButtonProps & { onClose(): void }) {
  const { t } = useTranslation();
  const options: (SortOrder & { label: string })[] = [
    ...GENERAL_COLUMN_IDS.map((columnId) => ({
      columnId,
      direction: 'ascending' as const,
      label: t(`results.columns.${columnId}`),
    })),
    ...summary.metrics.map((metric) => ({
      columnId: metric.id,
      direction: getInitialDirection(metric),
      label: describeMetricName(metric, t),
    })),
    {
      columnId: 'change',
      direction: getInitialDirection(summary.keyMetric),
      label: t('results.columns.change'),
    },
  ];
  return (
    <Sheet
      title={t('results.sort.title')}
      onClose={onClose}
      footer={<Button fill label={t('common.done')} onPress={onClose} />}
    >
      <Row role="radiogroup" aria-label={t('results.sort.title')} wrap>
        {options.map(({ label, ...option }) => (
          <Chip
            key={option.columnId}
            label={label}
            isSelected={option.columnId === sortOrder.columnId}
            onPress={() => onSort(option)}
          />
        ))}
      </Row>
      <Field label={t('results.sort.direction')}>
        <SegmentedControl
          label={t('results.sort.direction')}
          options={SORT_DIRECTIONS.map((value) => ({
            value,
            label: t(`results.sort.directions.${value}`),
            icon: ICON_BY_SORT_DIRECTION[value],
          }))}
          value={sortOrder.direction}
          onChange={(direction) => onSort({ ...sortOrder, direction })}
        />
      </Field>
    </Sheet>
  );
}

/** Sorts by any column, including those that the table has no room for. */
export function SortButton(props: SortButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={ArrowUpDown} label={t('results.sort.open')} onPress={() => setIsOpen(true)} />
      {isOpen && <SortSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
