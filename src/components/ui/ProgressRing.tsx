import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, SPACING, useColors } from '@/theme';

const STROKE_WIDTH = 14;

interface ProgressRingProps {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  size: number;
  color?: ColorName;
  /** Centred in the ring. The ring is decorative, so they state the value. */
  children?: ReactNode;
}

export function ProgressRing({ progress, size, color = 'accent', children }: ProgressRingProps) {
  const colors = useColors();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.rotated]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              strokeDashoffset={circumference * (1 - Math.min(1, progress))}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH + SPACING.xs,
  },
  rotated: { transform: [{ rotate: '-90deg' }] },
});
