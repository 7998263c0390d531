import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme';

const WIDTH = 320;
const HEIGHT = 250;
const BEND_CENTER = { x: 270, y: -20 };
const INNER_RADIUS = 130;
const LANE_WIDTH = 26;
const LANE_OPACITIES = [0.16, 0.13, 0.1, 0.08, 0.05, 0.03];

/** The bend of a running track, fading out from the top right corner. */
export const TrackBackground = memo(function TrackBackground() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT}>
        {LANE_OPACITIES.map((opacity, laneIndex) => {
          const radius = INNER_RADIUS + laneIndex * LANE_WIDTH;
          const path = `M${BEND_CENTER.x - radius} ${BEND_CENTER.y}a${radius} ${radius} 0 0 0 ${radius} ${radius}H${WIDTH}`;
          return (
            <Path
              key={radius}
              d={path}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={opacity}
              strokeWidth={1.25}
            />
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
