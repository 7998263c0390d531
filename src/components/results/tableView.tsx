import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ResultsViewState } from '@/hooks/results/useResultsViewState';
import type { ResultRow } from '@/logic/results/resultRows';
import type { ResultSummary } from '@/logic/results/resultSummary';
import type { SortOrder } from '@/logic/results/sortOrder';
import { LAYOUT, SPACING } from '@/theme';

import { useScreenLayout } from '../shell/Screen';
import { useHasSidebar } from '../shell/SidebarLayout';
import { AppText } from '../ui/AppText';
import { ListCardSegment } from '../ui/Card';

/** The parts of a table. All views share the screen's one virtualized list, so switching keeps the scroll position. */
export interface TableView {
  header: ReactNode;
  playerIds: readonly string[];
  renderRow(index: number): ReactNode;
  footer: ReactNode;
}

export interface TableProps {
  summary: ResultSummary;
  /** Filtered and sorted. */
  rows: readonly ResultRow[];
  /** Sorted, before filtering. */
  allRows: readonly ResultRow[];
  sortOrder: SortOrder;
  viewState: ResultsViewState;
  tableWidth: number;
}

/** Cells have fixed widths, so their text grows less than other text. An open row repeats it at full scale. */
export const CELL_FONT_SCALE = 1.15;
export const CELL_TEXT_PROPS = {
  align: 'right',
  numberOfLines: 1,
  maxFontSizeMultiplier: CELL_FONT_SCALE,
} as const;

/** Known before layout, so that the first render already has the right columns. */
export function useTableWidth(): number {
  const { maxWidth, paddingHorizontal } = useScreenLayout({ isFullWidth: true }).columnStyle;
  const sidebarWidth = useHasSidebar() ? LAYOUT.sidebarWidth : 0;
  return Math.min(useWindowDimensions().width - sidebarWidth, maxWidth) - 2 * paddingHorizontal;
}

/** The top of a table's card. It must be last in the list header, whose bottom padding it cancels. */
export function TableHead({ children, emptyMessage }: { children: ReactNode; emptyMessage: string | false }) {
  return (
    <View style={styles.head}>
      <ListCardSegment isFirst isLast={false}>
        {children}
      </ListCardSegment>
      {emptyMessage && (
        <ListCardSegment isFirst={false} isLast>
          <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
            {emptyMessage}
          </AppText>
        </ListCardSegment>
      )}
    </View>
  );
}

/** A row of a table's card, as a group named after the player. */
export function TableRow({ name, isLast, children }: { name: string; isLast: boolean; children: ReactNode }) {
  return (
    <ListCardSegment isFirst={false} isLast={isLast}>
      <View role="group" aria-label={name}>
        {children}
      </View>
    </ListCardSegment>
  );
}

const styles = StyleSheet.create({
  head: { marginBottom: -SPACING.md },
  emptyMessage: { padding: SPACING.xl },
});
