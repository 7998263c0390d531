import { max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

/** An upper estimate for the 12 px figure font. */
const CHARACTER_WIDTH = 7.2;
const LABEL_GAP = 4;
const TARGET_TICK_COUNT = 3;
const MAX_BAR_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.76;

export function estimateLabelWidth(labels: readonly string[]): number {
  return (max(labels, ({ length }) => length) ?? 0) * CHARACTER_WIDTH + LABEL_GAP;
}

/** Evenly spaced whole numbers from 0 to at least `maxValue`. */
export function computeAxisTicks(maxValue: number): number[] {
  const [, tickStep = 1] = scaleLinear([0, maxValue], [0, 1]).ticks(TARGET_TICK_COUNT);
  const step = Math.max(1, tickStep);
  return range(Math.max(1, Math.ceil(maxValue / step)) + 1).map((index) => index * step);
}

/** Fits one bar per label into `plotWidth`. Labels are thinned out, starting from the last, until none overlap. */
export function computeBarLayout(labels: readonly string[], plotWidth: number) {
  const labelWidth = estimateLabelWidth(labels);
  const labelOverhang = Math.max(0, (labelWidth - plotWidth / labels.length) / 2);
  const slotWidth = (plotWidth - labelOverhang) / labels.length;
  const labelStep = Math.ceil(labelWidth / slotWidth);
  return {
    slotWidth,
    labelWidth,
    barWidth: Math.min(MAX_BAR_WIDTH, BAR_WIDTH_RATIO * slotWidth),
    labeledIndexes: range(labels.length - 1, -1, -labelStep).filter(
      (index) => (index + 0.5) * slotWidth >= (labelWidth - LABEL_GAP) / 2,
    ),
  };
}
