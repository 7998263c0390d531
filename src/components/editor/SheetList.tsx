import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from '../ui/AppText';
import { ListCardSegment } from '../ui/Card';
import { Column } from '../ui/Flex';
import { SectionLabel } from '../ui/Section';
import { VirtualList } from '../ui/VirtualList';

interface SheetListProps<Item> {
  /** Empty sections are left out. */
  sections: readonly { title?: string; items: readonly Item[] }[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactNode;
  emptyText: string;
  header?: ReactElement | null;
}

/** A virtualized list with one card per section. It fills a `Sheet` that has `hasOwnScrolling`. */
export function SheetList<Item>({
  sections,
  getItemKey,
  renderItem,
  emptyText,
  header,
}: SheetListProps<Item>) {
  const rows = sections.flatMap(({ title, items }) =>
    items.map((item, index) => ({ item, title, isFirst: index === 0, isLast: index === items.length - 1 })),
  );
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => getItemKey(row.item)}
      renderItem={({ item: { item, title, isFirst, isLast } }) => (
        <Column gap="sm" style={isLast && styles.lastRow}>
          {isFirst && title ? <SectionLabel title={title} /> : null}
          <ListCardSegment isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </ListCardSegment>
        </Column>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListEmptyComponent={
        <AppText color="textSecondary" align="center" style={styles.emptyText}>
          {emptyText}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  lastRow: { paddingBottom: SPACING.lg },
  emptyText: { padding: SPACING.xl },
});
