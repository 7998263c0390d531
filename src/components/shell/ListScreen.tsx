import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme';

import { ScreenFrame, type ScreenFrameProps, useScreenLayout } from './Screen';
import { Column } from '../ui/Flex';
import { VirtualList } from '../ui/VirtualList';

interface ListScreenProps<Item>
  extends ScreenFrameProps, Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  getItemKey(item: Item): string;
  /** Rows are recycled: keep their state in the parent, and give them their own bottom margin. */
  renderItem(item: Item, index: number): ReactNode;
  /** Scrolls with the list. Also the place for loading, error and empty states. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  listHeader,
  listFooter,
  listRef,
  getItemType,
  onEndReached,
  ...frameProps
}: ListScreenProps<Item>) {
  const { columnStyle, verticalPadding } = useScreenLayout(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        onEndReached={onEndReached}
        renderItem={({ item, index }) => <View style={columnStyle}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          listHeader ? (
            <Column style={[columnStyle, { paddingBottom: SPACING.md }]}>{listHeader}</Column>
          ) : null
        }
        ListFooterComponent={
          listFooter ? <Column style={[columnStyle, { paddingTop: SPACING.md }]}>{listFooter}</Column> : null
        }
        contentContainerStyle={verticalPadding}
      />
    </ScreenFrame>
  );
}
