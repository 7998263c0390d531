import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { useChartGestures } from '@/hooks/run/useChartGestures';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/hooks/useTranslation';
import { getFullWindow, readChartAtTime } from '@/logic/run/chartPoints';
import type { ChartSamples } from '@/logic/run/summary';
import { createStyles, SPACING } from '@/theme';

import { ChartLegend } from './ChartLegend';
import { PLOT_MARGIN, SpeedChart } from './SpeedChart';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/Flex';

const BUTTON_ZOOM_SCALE = 2;
const BUTTON_PAN_RATIO = 0.25;
const MIN_PACE_SPEED_KMH = 2;
const FIGURE_PROPS = { fill: true, align: 'center' } as const;

function ChartReadout({ chart, timeSec }: { chart: ChartSamples; timeSec: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatNumber } = useFormatter();
  const { speedKmh, stepsPerMin, pauseSec } = readChartAtTime(chart, timeSec);
  const paceSecPerKm = speedKmh < MIN_PACE_SPEED_KMH ? null : 3600 / speedKmh;
  return (
    <Card style={styles.readout}>
      <Row gap="none" align="flex-start">
        <Figure {...FIGURE_PROPS} label={t('runSummary.columns.time')} value={formatDuration(timeSec)} />
        <Figure
          {...FIGURE_PROPS}
          color="run"
          label={t('runSummary.chart.speed')}
          value={formatNumber(speedKmh, 1, 1)}
        />
        <Figure
          {...FIGURE_PROPS}
          label={t(pauseSec === null ? 'runSummary.columns.pace' : 'runSummary.chart.pause')}
          value={formatDuration(pauseSec ?? paceSecPerKm)}
        />
        <Figure
          {...FIGURE_PROPS}
          color="accent"
          label={t('runSummary.chart.steps')}
          value={formatNumber(stepsPerMin)}
        />
      </Row>
    </Card>
  );
}

export function ZoomableChart({ chart }: { chart: ChartSamples }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const { size, handleLayout } = useLayoutSize();
  const fullWindow = getFullWindow(chart);
  const { width: screenWidth } = useWindowDimensions();
  const plotWidth = (size?.width ?? screenWidth) - PLOT_MARGIN.left - PLOT_MARGIN.right;
  const { window, cursorRatio, gesture, attachWheelListener, zoomBy, panBy } = useChartGestures(
    fullWindow,
    PLOT_MARGIN.left,
    plotWidth,
  );
  const spanSec = window.endSec - window.startSec;
  const isZoomed = spanSec < fullWindow.endSec;
  const controls = [
    { key: 'earlier', icon: ChevronLeft, onPress: () => panBy(-BUTTON_PAN_RATIO) },
    { key: 'zoomOut', icon: ZoomOut, onPress: () => zoomBy(1 / BUTTON_ZOOM_SCALE, 0.5) },
    { key: 'reset', icon: RotateCcw, onPress: () => zoomBy(0, 0) },
    { key: 'zoomIn', icon: ZoomIn, onPress: () => zoomBy(BUTTON_ZOOM_SCALE, 0.5) },
    { key: 'later', icon: ChevronRight, onPress: () => panBy(BUTTON_PAN_RATIO) },
  ] as const;

  // Android needs a gesture root inside each modal.
  return (
    <GestureHandlerRootView style={styles.container}>
      <ChartReadout chart={chart} timeSec={window.startSec + cursorRatio * spanSec} />
      <Row>
        <ChartLegend />
        <AppText role="status" aria-label={t('runSummary.chart.visibleRange')} variant="figureSmall">
          {`${formatDuration(window.startSec)} – ${formatDuration(window.endSec)}`}
        </AppText>
      </Row>
      <View ref={attachWheelListener} onLayout={handleLayout} style={styles.plot}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('runSummary.chart.description')}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            <View style={styles.drawing}>
              {size && <SpeedChart chart={chart} window={window} {...size} />}
            </View>
            <View style={[styles.cursor, { left: PLOT_MARGIN.left + cursorRatio * plotWidth }]} />
          </View>
        </GestureDetector>
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('runSummary.chart.hint')}
      </AppText>
      <Row gap="md" justify="center">
        {controls.map(({ key, ...control }) => (
          <IconButton
            key={key}
            {...control}
            isOutlined
            color="accent"
            label={t(`runSummary.chart.${key}`)}
            disabled={!isZoomed && key !== 'zoomIn'}
          />
        ))}
      </Row>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, gap: SPACING.md, padding: SPACING.lg },
  readout: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  plot: { flex: 1 },
  drawing: { pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: PLOT_MARGIN.top,
    bottom: PLOT_MARGIN.bottom,
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
