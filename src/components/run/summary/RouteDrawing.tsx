import { max } from 'd3-array';
import { line } from 'd3-shape';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useFormatter } from '@/hooks/useFormatter';
import { type Size, useLayoutSize } from '@/hooks/useLayoutSize';
import { computeBounds, type PlanarOffset, projectPosition } from '@/logic/run/geodesy';
import type { RouteMapProps } from '@/services/run';
import { SPACING, useColors } from '@/theme';

import { SvgLabel } from '../chart/SvgLabel';

const MIN_RADIUS_M = 25;
const SCALE_BAR_LENGTHS_M = [20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5];
const MAX_SCALE_BAR_WIDTH = 72;

function RouteSvg({ segments, width, height }: RouteMapProps & Size) {
  const colors = useColors();
  const formatter = useFormatter();
  const { center } = computeBounds(segments.flat());
  const lines = segments.map((segment) => segment.map((position) => projectPosition(center, position)));
  const offsets = lines.flat();
  const getRadiusM = (axis: keyof PlanarOffset) =>
    Math.max(MIN_RADIUS_M, max(offsets, (offset) => offset[axis]) ?? 0);
  const pixelsPerMeter = Math.min(
    (width / 2 - SPACING.xxl) / getRadiusM('eastM'),
    (height / 2 - SPACING.xxl) / getRadiusM('northM'),
  );
  const getX = ({ eastM }: PlanarOffset) => width / 2 + eastM * pixelsPerMeter;
  const getY = ({ northM }: PlanarOffset) => height / 2 - northM * pixelsPerMeter;
  const buildPath = line(getX, getY).digits(1);
  const scaleBarM =
    SCALE_BAR_LENGTHS_M.find((lengthM) => lengthM * pixelsPerMeter <= MAX_SCALE_BAR_WIDTH) ?? 1;
  const scaleBarWidth = scaleBarM * pixelsPerMeter;

  const renderMarker = (offset: PlanarOffset | undefined, fill: string) =>
    offset && (
      <Circle
        cx={getX(offset)}
        cy={getY(offset)}
        r={7}
        fill={fill}
        stroke={colors.surfaceRaised}
        strokeWidth={2}
      />
    );

  return (
    <Svg width={width} height={height}>
      <Path
        d={lines.map((points) => buildPath(points)).join('')}
        fill="none"
        stroke={colors.run}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {renderMarker(offsets[0], colors.done)}
      {renderMarker(offsets.at(-1), colors.accent)}
      <Path
        d={`M${SPACING.md} ${height - SPACING.lg}v4h${scaleBarWidth}v-4`}
        fill="none"
        stroke={colors.textSecondary}
      />
      <SvgLabel x={SPACING.md + scaleBarWidth + SPACING.sm} y={height - SPACING.md} textAnchor="start">
        {formatter.formatDistance(scaleBarM)}
      </SvgLabel>
    </Svg>
  );
}

/** The route to scale with north up, where there is no map to put it on. Fills its parent. */
export const RouteDrawing = memo(function RouteDrawing({ segments }: RouteMapProps) {
  const { size, handleLayout } = useLayoutSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <RouteSvg segments={segments} {...size} />}
    </View>
  );
});
