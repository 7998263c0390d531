import ChartColumn from 'lucide-react-native/icons/chart-column';
import { lazy, Suspense } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { ColorName } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyCard';

// Keeps the chart library out of the web app's first download.
const BarPlot = lazy(() => import('./BarPlot'));

const CHART_HEIGHT = 154;

export interface ChartBar {
  label: string;
  /** null is unknown. */
  value: number | null;
  /** The bar in words, for the chart's text alternative. */
  description: string;
  color?: ColorName;
}

export interface BarSeries {
  /** Earliest first; the last one is highlighted. */
  bars: readonly ChartBar[];
  fractionDigits?: number;
  /** A fixed scale, evenly spaced from 0. */
  axisTicks?: readonly number[];
}

interface BarChartCardProps extends BarSeries {
  /** Names the values, their unit and the horizontal axis: "Kilometres per week". */
  caption: string;
  /** Replaces the chart when there are no bars. */
  emptyMessage?: string;
}

export function BarChartCard({ caption, bars, emptyMessage = caption, ...scaleProps }: BarChartCardProps) {
  const { size, handleLayout } = useLayoutSize();
  if (bars.length === 0) return <EmptyCard icon={ChartColumn} message={emptyMessage} />;
  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={[caption, ...bars.map(({ description }) => description)].join('. ')}
        onLayout={handleLayout}
        style={{ height: CHART_HEIGHT }}
      >
        <Suspense fallback={null}>{size && <BarPlot {...scaleProps} bars={bars} {...size} />}</Suspense>
      </View>
    </Card>
  );
}
