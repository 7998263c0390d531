import Satellite from 'lucide-react-native/icons/satellite';

import { useTranslation } from '@/hooks/useTranslation';
import type { GpsQuality } from '@/logic/run/liveMetrics';
import type { ColorName } from '@/theme';

import { Pill } from '../../ui/Pill';

const COLOR_BY_QUALITY: Record<GpsQuality, ColorName> = {
  searching: 'textSecondary',
  poor: 'danger',
  fair: 'late',
  good: 'done',
};

export function GpsPill({ quality }: { quality: GpsQuality }) {
  const { t } = useTranslation();
  return <Pill icon={Satellite} color={COLOR_BY_QUALITY[quality]} label={t(`recorder.gps.${quality}`)} />;
}
