import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Period } from '@/logic/statistics/periods';

import { FAIR_RATE, GOOD_RATE, GRID_STATUSES } from './GridCell';
import { StatusCell } from '../results/StatusCell';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';

const SYMBOL_SIZE = 20;

/** Explains the symbols of days or the colours of weeks. Screen readers get the same from each cell's name. */
export function GridLegend({ unit }: { unit: Period['columnUnit'] }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return unit === 'day' ? (
    <Row aria-hidden wrap>
      {GRID_STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <StatusCell status={status} size={SYMBOL_SIZE} />
          <AppText variant="caption" color="textSecondary">
            {t(`common.statuses.${status}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  ) : (
    <Row aria-hidden wrap>
      <Pill color="done" label={t('analysis.grid.fromRate', { rate: formatPercent(GOOD_RATE) })} />
      <Pill color="late" label={t('analysis.grid.fromRate', { rate: formatPercent(FAIR_RATE) })} />
      <Pill color="missed" label={t('analysis.grid.underRate', { rate: formatPercent(FAIR_RATE) })} />
    </Row>
  );
}
