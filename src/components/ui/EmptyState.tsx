import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon, type IconComponent } from './Icon';

const TRACK_SIZE = { width: 164, height: 108 };
const LANE_OPACITIES = [0.14, 0.26, 0.45];
const LANE_WIDTH = 10;

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** The action that leads on. */
  children?: ReactNode;
}

/** An icon inside a running track, with what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Column align="center" style={styles.container}>
      <View aria-hidden style={styles.drawing}>
        <Svg {...TRACK_SIZE} style={StyleSheet.absoluteFill}>
          {LANE_OPACITIES.map((opacity, laneIndex) => {
            const inset = 1 + laneIndex * LANE_WIDTH;
            const height = TRACK_SIZE.height - 2 * inset;
            return (
              <Rect
                key={inset}
                x={inset}
                y={inset}
                width={TRACK_SIZE.width - 2 * inset}
                height={height}
                rx={height / 2}
                fill="none"
                stroke={colors.accent}
                strokeOpacity={opacity}
                strokeWidth={1.5}
              />
            );
          })}
        </Svg>
        <Icon icon={icon} color="accent" size={30} />
      </View>
      <AppText role="heading" aria-level={2} variant="titleSmall" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  message: { marginBottom: SPACING.sm },
  drawing: { ...TRACK_SIZE, alignItems: 'center', justifyContent: 'center' },
});
