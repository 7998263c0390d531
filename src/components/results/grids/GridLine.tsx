import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { PlayerLabel } from '@/logic/results/resultRows';
import { LAYOUT, SPACING } from '@/theme';

import type { GridLayout } from './useGridLayout';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { Row } from '../../ui/Flex';
import { Touchable } from '../../ui/Touchable';

interface GridLineProps {
  layout: GridLayout;
  name: ReactNode;
  summary: ReactNode;
  /** The cells of the current page, each with `flex: 1`. */
  children: ReactNode;
}

/** The header or one row of a grid of players and columns. */
export function GridLine({
  layout: { isStacked, nameWidth, summaryWidth },
  name,
  summary,
  children,
}: GridLineProps) {
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <View style={[styles.name, isStacked ? styles.stackedName : { width: nameWidth }]}>{name}</View>
        {!isStacked && <View style={[styles.line, styles.fill]}>{children}</View>}
        <View style={[styles.summary, { width: summaryWidth }]}>{summary}</View>
      </View>
      {isStacked && <View style={[styles.line, styles.stackedCells]}>{children}</View>}
    </View>
  );
}

export function GridName({ player: { name, isFormer } }: { player: PlayerLabel }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="bodyBold" color={isFormer ? 'textSecondary' : 'text'} numberOfLines={2}>
        {name}
      </AppText>
      {isFormer && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {t('common.formerPlayer')}
        </AppText>
      )}
    </>
  );
}

export function GridPlayerLink({ player, children }: { player: PlayerLabel; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      accessibilityHint={t('results.playerPage')}
      onPress={() => router.push(`/players/${player.playerId}`)}
      style={styles.link}
    >
      <GridName player={player} />
      {children}
    </Touchable>
  );
}

/** Renders nothing while all columns fit. */
export function GridPager({ layout, subject }: { layout: GridLayout; subject: 'intervals' | 'series' }) {
  const { t } = useTranslation();
  const { startIndex, endIndex, columnCount, movePage } = layout;
  if (endIndex - startIndex === columnCount) return null;
  return (
    <>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t(`results.${subject}.previousPage`)}
          disabled={startIndex === 0}
          onPress={() => movePage(-1)}
        />
        <AppText variant="caption" color="textSecondary" align="center" fill>
          {t(`results.${subject}.range`, { first: startIndex + 1, last: endIndex, total: columnCount })}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t(`results.${subject}.nextPage`)}
          disabled={endIndex === columnCount}
          onPress={() => movePage(1)}
        />
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md },
  line: { minHeight: LAYOUT.touchTarget, flexDirection: 'row' },
  fill: { flex: 1 },
  name: { justifyContent: 'center', paddingRight: SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  stackedName: { flex: 1, paddingVertical: SPACING.sm },
  stackedCells: { marginTop: -SPACING.sm },
  link: { minHeight: LAYOUT.touchTarget, justifyContent: 'center' },
});
