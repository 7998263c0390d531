import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SPACING } from '@/theme';

import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';

/** The frame of an invitation: a card with a gold top band and centred content. */
export function BandedCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.band} />
      <Column align="center" style={styles.content}>
        {children}
      </Column>
    </Card>
  );
}

export const BANDED_CARD_WIDTH = 400;

const useStyles = createStyles((colors) => ({
  card: { width: '100%', maxWidth: BANDED_CARD_WIDTH, alignSelf: 'center', borderRadius: RADIUS.lg },
  band: { height: 6, backgroundColor: colors.accentFill },
  content: { padding: SPACING.xl, paddingBottom: SPACING.lg },
}));
