import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import type { Run } from '@/logic/model/run';
import { listKilometerRows } from '@/logic/run/splitRows';
import { isMeasurableDistance } from '@/logic/statistics/runTotals';

import { IntervalHistory } from './IntervalHistory';
import { SplitTable } from './SplitTable';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/Chip';
import { Column } from '../../ui/Flex';
import { SectionLabel } from '../../ui/Section';

const SPLIT_TYPES = ['intervals', 'kilometers'] as const;

export function SplitsSection({ run }: { run: Run }) {
  const { t } = useTranslation();
  const hasIntervals = run.intervals.length > 0;
  const [splitType, setSplitType] = useState<(typeof SPLIT_TYPES)[number]>(
    hasIntervals ? 'intervals' : 'kilometers',
  );
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const rows =
    splitType === 'intervals' ? run.intervals.filter(({ kind }) => kind === 'work') : listKilometerRows(run);
  if (!isMeasurableDistance(run.distanceM)) return null;
  return (
    <Column gap="sm">
      {hasIntervals ? (
        <SegmentedControl
          label={t('runSummary.splits.label')}
          options={SPLIT_TYPES.map((value) => ({ value, label: t(`runSummary.splits.${value}`) }))}
          value={splitType}
          onChange={setSplitType}
        />
      ) : (
        <SectionLabel title={t('runSummary.splits.kilometers')} />
      )}
      <SplitTable label={t(`runSummary.splits.${splitType}`)} rows={rows} />
      {splitType === 'intervals' && (
        <Button
          variant="text"
          icon={Maximize2}
          label={t('runSummary.history.title')}
          onPress={() => setIsHistoryOpen(true)}
        />
      )}
      {isHistoryOpen && <IntervalHistory run={run} onClose={() => setIsHistoryOpen(false)} />}
    </Column>
  );
}
