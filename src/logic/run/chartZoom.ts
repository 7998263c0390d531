import type { ChartWindow } from './chartPoints';

// These functions are worklets, because gestures call them on the UI thread.

const MIN_SPAN_SEC = 30;

function clampWindow(startSec: number, spanSec: number, durationSec: number): ChartWindow {
  'worklet';
  const clampedStartSec = Math.max(0, Math.min(startSec, durationSec - spanSec));
  return { startSec: clampedStartSec, endSec: clampedStartSec + spanSec };
}

/** Magnifies by `scale`. The time at `focusRatio` of the width, from 0 to 1, keeps its position. */
export function zoomWindow(
  window: ChartWindow,
  scale: number,
  focusRatio: number,
  durationSec: number,
): ChartWindow {
  'worklet';
  const previousSpanSec = window.endSec - window.startSec;
  const spanSec = Math.min(durationSec, Math.max(MIN_SPAN_SEC, previousSpanSec / scale));
  return clampWindow(window.startSec + focusRatio * (previousSpanSec - spanSec), spanSec, durationSec);
}

/** Moves the window later by `offsetRatio` of its own width. */
export function panWindow(window: ChartWindow, offsetRatio: number, durationSec: number): ChartWindow {
  'worklet';
  const spanSec = window.endSec - window.startSec;
  return clampWindow(window.startSec + offsetRatio * spanSec, spanSec, durationSec);
}
