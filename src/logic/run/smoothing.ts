import { sum } from 'd3-array';

import type { GpsFix } from './events';
import { averagePositions } from './geodesy';

const WINDOW_RADIUS = 2;
const MAX_STEP_MS = 3000;

/** True when two consecutive fixes are too far apart in time to be averaged. */
export function isSignalGap(previousFix: GpsFix, fix: GpsFix): boolean {
  return fix.t - previousFix.t > MAX_STEP_MS;
}

/** Time is averaged like the position, or a dropped fix would show as a change of speed around it. */
function smoothFix(center: GpsFix, index: number, window: readonly GpsFix[]): GpsFix {
  const radius = Math.min(WINDOW_RADIUS, index, window.length - 1 - index);
  const fixes = window.slice(index - radius, index + radius + 1);
  const t = Math.round(sum(fixes, (fix) => fix.t) / fixes.length);
  return { ...center, ...averagePositions(fixes, center), t };
}

/** Adds `fix` to the moving-average window. `finalFix` is the smoothed fix that no later one can change. */
export function slideWindow(
  previousWindow: readonly GpsFix[],
  fix: GpsFix,
): { window: GpsFix[]; finalFix: GpsFix | undefined } {
  const window = [...previousWindow.slice(-2 * WINDOW_RADIUS), fix];
  const index = window.length - 1 - WINDOW_RADIUS;
  const center = window[index];
  return { window, finalFix: center && smoothFix(center, index, window) };
}

/** The last two fixes, smoothed as if the window ended here. */
export function getProvisionalFixes(window: readonly GpsFix[]): GpsFix[] {
  return window.map(smoothFix).slice(-WINDOW_RADIUS);
}
