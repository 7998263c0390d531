import { type ReactNode, useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import {
  getKilometerFractionDigits,
  VOLUME_METRICS,
  type VolumeMetric,
  type WeeklyVolume,
} from '@/logic/statistics/volume';

import { BarChartCard } from './BarChartCard';
import { SegmentedControl } from '../ui/Chip';
import { Section } from '../ui/Section';

export function WeeklyVolumeSection({
  volumes,
  children,
}: {
  volumes: readonly WeeklyVolume[];
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const [metric, setMetric] = useState<VolumeMetric>('distanceM');
  const fractionDigits = metric === 'distanceM' ? getKilometerFractionDigits(volumes) : 0;
  const bars = volumes.map((volume) => {
    const label = formatDate(volume.startDate, 'dayMonth');
    const value = metric === 'distanceM' ? volume.distanceM / 1000 : volume[metric];
    return {
      label,
      value,
      description: `${t('progress.weekOf', { date: label })}: ${formatNumber(value, fractionDigits)}`,
    };
  });
  return (
    <Section title={t('progress.volume.title')}>
      <SegmentedControl
        label={t('progress.volume.metric')}
        options={VOLUME_METRICS.map((value) => ({ value, label: t(`progress.volume.${value}.name`) }))}
        value={metric}
        onChange={setMetric}
      />
      <BarChartCard
        caption={t(`progress.volume.${metric}.caption`)}
        bars={bars.some(({ value }) => value) ? bars : []}
        fractionDigits={fractionDigits}
        emptyMessage={t(`progress.volume.${metric}.empty`)}
      />
      {children}
    </Section>
  );
}
