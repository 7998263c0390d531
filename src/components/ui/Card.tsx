import { Children, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createStyles, RADIUS, SPACING, useColors } from '@/theme';

interface CardProps {
  children: ReactNode;
  /** Draws a strip along the left edge, usually in a task kind's colour. */
  stripColor?: ColorName;
  /** Gold outline. */
  isHighlighted?: boolean;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, stripColor, isHighlighted, isPadded = true, style }: CardProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.card, isPadded && styles.padded, isHighlighted && styles.highlighted, style]}>
      {children}
      {stripColor && <View style={[styles.strip, { backgroundColor: colors[stripColor] }]} />}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** An unpadded card with a hairline between its children. */
export function ListCard({ children, style }: Pick<CardProps, 'children' | 'style'>) {
  const rows = Children.toArray(children);
  return (
    <Card isPadded={false} style={style}>
      {rows.flatMap((row, index) => (index === 0 ? [row] : [<Divider key={`divider-${index}`} />, row]))}
    </Card>
  );
}

/** One row of what looks like a `ListCard`, for a virtualized list. */
export function ListCardSegment({
  children,
  isFirst,
  isLast,
}: {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>{children}</View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  highlighted: { borderColor: colors.accent },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  divider: { height: 1, backgroundColor: colors.border },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
