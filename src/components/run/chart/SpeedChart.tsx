import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { Fragment, memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { useFormatter } from '@/hooks/useFormatter';
import type { Size } from '@/hooks/useLayoutSize';
import { formatDuration } from '@/logic/formatDuration';
import { type ChartPoint, type ChartWindow, listChartPoints, listTimeTicks } from '@/logic/run/chartPoints';
import type { ChartSamples } from '@/logic/run/summary';
import { getTint, SPACING, useColors } from '@/theme';

import { SvgLabel } from './SvgLabel';

/** The room around the plot for the two value axes, the pause labels and the time axis. */
export const PLOT_MARGIN = { left: 26, right: 30, top: 20, bottom: 22 };

const PIXELS_PER_POINT = 2.5;
/** Steps are whole numbers, so their rate needs wider averages than the speed. */
const PIXELS_PER_STEP_POINT = 7;
const PIXELS_PER_TIME_TICK = 64;
const PIXELS_PER_VALUE_TICK = 44;
const PAUSE_LABEL_WIDTH = 32;
const MIN_AXIS_SPEED_KMH = 10;
const MIN_AXIS_STEPS_PER_MIN = 270;
const AXIS_RATIO_STEP = 5;

/** A round multiple of the speed axis, so that each grid line has a round value on both axes. */
function getMaxStepsPerMin(maxSpeedKmh: number): number {
  const unit = AXIS_RATIO_STEP * maxSpeedKmh;
  return Math.ceil(MIN_AXIS_STEPS_PER_MIN / unit) * unit;
}

/** The pauses in the plot. A label is left out where it would overlap the previous one. */
function listPauseBands(
  pauses: ChartSamples['pauses'],
  window: ChartWindow,
  getX: (timeSec: number) => number,
) {
  let lastLabelX = -Infinity;
  return pauses.flatMap(({ startSec, durationSec }) => {
    const x = getX(Math.max(startSec, window.startSec));
    const width = getX(Math.min(startSec + durationSec, window.endSec)) - x;
    if (width <= 0) return [];
    const hasLabel = x + width / 2 - lastLabelX >= PAUSE_LABEL_WIDTH;
    if (hasLabel) lastLabelX = x + width / 2;
    return [{ startSec, x, width, label: hasLabel ? formatDuration(durationSec) : null }];
  });
}

interface SpeedChartProps extends Size {
  chart: ChartSamples;
  window: ChartWindow;
}

/** Speed on the left axis, steps per minute on the right one, and a labelled band for each pause. */
export const SpeedChart = memo(function SpeedChart({ chart, window, width, height }: SpeedChartProps) {
  const colors = useColors();
  const { formatNumber } = useFormatter();
  const clipId = `plot${useId().replace(/\W/g, '')}`;
  const { left, top } = PLOT_MARGIN;
  const right = width - PLOT_MARGIN.right;
  const bottom = height - PLOT_MARGIN.bottom;
  const speedPoints = listChartPoints(chart, window, (right - left) / PIXELS_PER_POINT);
  const stepPoints = listChartPoints(chart, window, (right - left) / PIXELS_PER_STEP_POINT);
  const valueTickCount = Math.min(6, (bottom - top) / PIXELS_PER_VALUE_TICK);

  const timeScale = scaleLinear([window.startSec, window.endSec], [left, right]);
  const maxSpeedKmh = Math.max(MIN_AXIS_SPEED_KMH, 1.05 * (max(speedPoints, (point) => point.speedKmh) ?? 0));
  const speedScale = scaleLinear([0, maxSpeedKmh], [bottom, top]).nice(valueTickCount);
  const stepScale = scaleLinear([0, getMaxStepsPerMin(speedScale.invert(top))], [bottom, top]);
  const getX = (point: ChartPoint) => timeScale(point.timeSec);
  const speedArea = area(getX, bottom, (point: ChartPoint) => speedScale(point.speedKmh)).curve(
    curveMonotoneX,
  );
  const stepLine = line(getX, (point: ChartPoint) => stepScale(point.stepsPerMin ?? 0))
    .defined((point) => point.stepsPerMin !== null)
    .curve(curveMonotoneX);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={left} y={0} width={right - left} height={height} />
        </ClipPath>
      </Defs>
      {speedScale.ticks(valueTickCount).map((speedKmh) => {
        const y = speedScale(speedKmh);
        return (
          <Fragment key={speedKmh}>
            <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.border} />
            <SvgLabel x={left - 6} y={y + SPACING.xs} textAnchor="end" color="run">
              {formatNumber(speedKmh)}
            </SvgLabel>
            {stepPoints.some((point) => point.stepsPerMin !== null) && (
              <SvgLabel x={right + 6} y={y + SPACING.xs} textAnchor="start" color="accent">
                {formatNumber(stepScale.invert(y))}
              </SvgLabel>
            )}
          </Fragment>
        );
      })}
      {listPauseBands(chart.pauses, window, timeScale).map((band) => (
        <Fragment key={band.startSec}>
          <Rect
            x={band.x}
            y={top}
            width={Math.max(1, band.width)}
            height={bottom - top}
            fill={getTint(colors.textSecondary)}
          />
          {band.label !== null && (
            <SvgLabel x={band.x + band.width / 2} y={top - 6}>
              {band.label}
            </SvgLabel>
          )}
        </Fragment>
      ))}
      {listTimeTicks(window, (right - left) / PIXELS_PER_TIME_TICK).map((timeSec) => (
        <SvgLabel key={timeSec} x={timeScale(timeSec)} y={height - SPACING.xs}>
          {formatDuration(timeSec)}
        </SvgLabel>
      ))}
      <G clipPath={`url(#${clipId})`}>
        <Path d={speedArea(speedPoints) ?? ''} fill={getTint(colors.run)} />
        <Path
          d={stepLine(stepPoints) ?? ''}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray={[4, 3]}
        />
        <Path
          d={speedArea.lineY1()(speedPoints) ?? ''}
          fill="none"
          stroke={colors.run}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
});
