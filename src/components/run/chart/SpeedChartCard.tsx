import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ComponentType, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/hooks/useTranslation';
import { AppError } from '@/logic/errors';
import { getFullWindow } from '@/logic/run/chartPoints';
import type { ChartSamples } from '@/logic/run/summary';
import { SPACING } from '@/theme';

import { ChartLegend } from './ChartLegend';
import { SpeedChart } from './SpeedChart';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Flex';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface ZoomModule {
  ZoomableChart: ComponentType<{ chart: ChartSamples }>;
}

/** Reanimated and Gesture Handler are large, so a browser loads them on the first tap, which can fail offline. */
function loadZoomModule(): Promise<ZoomModule> {
  return import('./ZoomableChart').catch((error: unknown) => {
    throw new AppError('unavailable', 'Failed to load the ZoomableChart chunk', { cause: error });
  });
}

export function SpeedChartCard({ chart }: { chart: ChartSamples }) {
  const { t } = useTranslation();
  const { size, handleLayout } = useLayoutSize();
  const [openModule, setOpenModule] = useState<ZoomModule | null>(null);
  const { runAction: openFullScreen, isPending } = useAction(() => loadZoomModule().then(setOpenModule));
  const fullWindow = useMemo(() => getFullWindow(chart), [chart]);
  if (chart.speedsMps.length < 2) return null;
  return (
    <>
      <Touchable aria-label={t('runSummary.chart.expand')} aria-busy={isPending} onPress={openFullScreen}>
        <Card style={styles.card}>
          <Row>
            <ChartLegend />
            <Icon icon={Maximize2} size={16} />
          </Row>
          <View aria-hidden onLayout={handleLayout} style={styles.plot}>
            {size && <SpeedChart chart={chart} window={fullWindow} {...size} />}
          </View>
        </Card>
      </Touchable>
      {openModule && (
        <FullScreenModal title={t('runSummary.chart.title')} onClose={() => setOpenModule(null)}>
          <openModule.ZoomableChart chart={chart} />
        </FullScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.xs },
  plot: { height: 140, pointerEvents: 'none' },
});
