import { useState } from 'react';
import { Platform, type View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ChartWindow } from '@/logic/run/chartPoints';
import { panWindow, zoomWindow } from '@/logic/run/chartZoom';

const WHEEL_PIXELS_PER_DOUBLING = 300;

interface Viewport {
  window: ChartWindow;
  /** The cursor's position across the plot, from 0 to 1. */
  cursorRatio: number;
}

/**
 * Pinch and wheel zoom the time axis. A drag pans it, or moves the cursor while everything is visible.
 * Gestures change a shared value on the UI thread, which is mirrored into state for drawing.
 */
export function useChartGestures(fullWindow: ChartWindow, plotLeft: number, plotWidth: number) {
  const durationSec = fullWindow.endSec;
  const [viewport, setViewport] = useState<Viewport>({ window: fullWindow, cursorRatio: 0.5 });
  const sharedViewport = useSharedValue(viewport);
  useAnimatedReaction(
    () => sharedViewport.get(),
    (nextViewport) => scheduleOnRN(setViewport, nextViewport),
  );

  const getPlotRatio = (x: number) => {
    'worklet';
    return Math.max(0, Math.min(1, (x - plotLeft) / plotWidth));
  };
  const moveCursor = ({ x }: { x: number }) => {
    'worklet';
    sharedViewport.set({ ...sharedViewport.get(), cursorRatio: getPlotRatio(x) });
  };
  const zoomBy = (scale: number, focusRatio: number) => {
    'worklet';
    const current = sharedViewport.get();
    sharedViewport.set({ ...current, window: zoomWindow(current.window, scale, focusRatio, durationSec) });
  };
  const panBy = (offsetRatio: number) => {
    'worklet';
    const current = sharedViewport.get();
    sharedViewport.set({ ...current, window: panWindow(current.window, offsetRatio, durationSec) });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => zoomBy(event.scaleChange, getPlotRatio(event.focalX))),
    Gesture.Pan().onChange((event) => {
      const { startSec, endSec } = sharedViewport.get().window;
      if (endSec - startSec < durationSec) panBy(-event.changeX / plotWidth);
      else moveCursor(event);
    }),
    Gesture.Tap().maxDistance(10).onEnd(moveCursor),
    Gesture.Hover().onUpdate(moveCursor),
  );

  /** A ref callback. React's own wheel listeners are passive and could not keep the page from zooming. */
  function attachWheelListener(view: View | null) {
    if (Platform.OS !== 'web' || !view) return;
    const element = view as unknown as HTMLElement;
    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const focusRatio = getPlotRatio(event.clientX - element.getBoundingClientRect().left);
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) panBy(event.deltaX / plotWidth);
      else zoomBy(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING), focusRatio);
    }
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }

  return { ...viewport, gesture, attachWheelListener, zoomBy, panBy };
}
