import { useTranslation } from '@/hooks/useTranslation';
import { PERIOD_DAY_COUNTS, type PeriodDayCount } from '@/logic/statistics/periods';

import { SegmentedControl } from '../ui/Chip';

export function PeriodControl(props: { value: PeriodDayCount; onChange(dayCount: PeriodDayCount): void }) {
  const { t } = useTranslation();
  const options = PERIOD_DAY_COUNTS.map((value) => ({
    value,
    label: t('analysis.periodDays', { dayCount: value }),
  }));
  return <SegmentedControl {...props} label={t('analysis.period')} options={options} />;
}
