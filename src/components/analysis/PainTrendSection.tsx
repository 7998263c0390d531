import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import { listPainSamples } from '@/logic/statistics/painSamples';

import { BarChartCard, type ChartBar } from '../charts/BarChartCard';
import { Section } from '../ui/Section';

const MAX_SAMPLE_COUNT = 14;
const PAIN_TICKS = [0, 5, 10];

/** Renders nothing for a player who has no task that asks for pain. */
export function PainTrendSection({ assignments }: { assignments: readonly Assignment[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const bars = listPainSamples(assignments)
    .slice(-MAX_SAMPLE_COUNT)
    .map(({ completedAt, pain, isAboveLimit }): ChartBar => {
      const date = formatDate(completedAt, 'dayMonth');
      return {
        label: date,
        value: pain,
        description: isAboveLimit ? t('analysis.pain.aboveLimit', { date, pain }) : `${date}: ${pain}`,
        color: isAboveLimit ? 'danger' : 'excused',
      };
    });
  if (bars.length === 0 && assignments.every(({ taskContent }) => taskContent.painLimit === null))
    return null;
  return (
    <Section title={t('analysis.pain.title')}>
      <BarChartCard
        caption={t('analysis.pain.caption')}
        bars={bars}
        axisTicks={PAIN_TICKS}
        emptyMessage={t('analysis.pain.empty')}
      />
    </Section>
  );
}
