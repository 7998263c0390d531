import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricChange } from '@/i18n/describeMetric';
import type { MetricChange, ResultMetric } from '@/logic/results/resultMetrics';

import { getChangeColor } from './resultColors';
import { AppText, type AppTextProps } from '../ui/AppText';

interface ChangeTextProps extends AppTextProps {
  metric: ResultMetric;
  change: MetricChange | undefined;
  /** Shown when `change` is unknown. Without it nothing is rendered. */
  fallbackText?: string;
}

export function ChangeText({ metric, change, fallbackText, ...textProps }: ChangeTextProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const text = change ? describeMetricChange(metric, change, t, formatter) : fallbackText;
  return text ? (
    <AppText variant="figureSmall" color={getChangeColor(change)} {...textProps}>
      {text}
    </AppText>
  ) : null;
}
