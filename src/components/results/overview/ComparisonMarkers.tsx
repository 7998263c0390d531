import { max, rollups } from 'd3-array';
import { View } from 'react-native';

import { type ChartMarker, layOutMarkers } from '@/logic/results/chartMarkers';
import { getInitials } from '@/logic/text';
import { applyOpacity, type ColorName, createStyles, RADIUS, useColors } from '@/theme';

import { AppText } from '../../ui/AppText';

export const MARKER_SIZE = 26;
const MARKER_HEIGHT = 18;
const LANE_HEIGHT = MARKER_HEIGHT + 1;
const MAX_LANE_COUNT = 3;
/** With more results than this, bars count the players instead of naming them. */
const MAX_NAMED_POINT_COUNT = 30;
const BAR_SPACING = 10;
const BAR_WIDTH = 8;

interface ChartPoint {
  playerId: string;
  name: string;
  value: number;
}

interface ComparisonMarkersProps {
  points: readonly ChartPoint[];
  /** Sets the height, which therefore stays as results come in. */
  assigneeCount: number;
  getX(value: number): number;
  color: ColorName;
  highlightedPlayerId: string | null;
}

export function ComparisonMarkers({
  points,
  assigneeCount,
  getX,
  color,
  highlightedPlayerId,
}: ComparisonMarkersProps) {
  const styles = useStyles();
  const colors = useColors();
  const laneCount = Math.min(MAX_LANE_COUNT, assigneeCount + 1);
  const height = laneCount * LANE_HEIGHT;
  const isHighlighted = (point: ChartPoint) => point.playerId === highlightedPlayerId;
  const hasBars = points.length > MAX_NAMED_POINT_COUNT;
  const bars = hasBars
    ? rollups(
        points,
        ({ length }) => length,
        ({ value }) => Math.round(getX(value) / BAR_SPACING) * BAR_SPACING,
      )
    : [];
  const largestCount = max(bars, ([, playerCount]) => playerCount) ?? 1;
  const markers = layOutMarkers(
    hasBars ? points.filter(isHighlighted) : points,
    ({ value }) => getX(value),
    MARKER_SIZE,
    laneCount,
  );

  function renderMarker({ x, laneIndex, items }: ChartMarker<ChartPoint>) {
    const highlightedPoint = items.find(isHighlighted);
    const namedPoint = items.length === 1 ? items[0] : highlightedPoint;
    return (
      <View
        key={items[0]?.playerId}
        style={[
          styles.marker,
          { left: x - MARKER_SIZE / 2, bottom: laneIndex * LANE_HEIGHT, borderColor: colors[color] },
          highlightedPoint && styles.highlightedMarker,
        ]}
      >
        <AppText
          variant="figureSmall"
          color={highlightedPoint ? 'onAccentFill' : 'text'}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {namedPoint ? Array.from(getInitials(namedPoint.name)).slice(0, 2).join('') : `+${items.length}`}
        </AppText>
      </View>
    );
  }

  return (
    <View style={{ height }}>
      {bars.map(([x, playerCount]) => (
        <View
          key={x}
          style={[
            styles.bar,
            {
              left: x - BAR_WIDTH / 2,
              height: (height * playerCount) / largestCount,
              backgroundColor: applyOpacity(colors[color], 0.6),
            },
          ]}
        />
      ))}
      {markers.map(renderMarker)}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  highlightedMarker: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  bar: { position: 'absolute', bottom: 0, width: BAR_WIDTH, minHeight: 2, borderRadius: 2 },
}));
