import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { createStyles, RADIUS } from '@/theme';

import { Card } from './Card';
import { Column } from './Flex';

const LINE_WIDTHS = ['30%', '70%', '100%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} style={{ opacity: 1 - cardIndex / (cardCount + 1) }}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  line: { height: 14, borderRadius: RADIUS.sm, backgroundColor: colors.surfaceRaised },
}));
