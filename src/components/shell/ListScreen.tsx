import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/theme';

import { ScreenFrame, type ScreenFrameProps, useScreenLayout } from './Screen';
import { Column } from '../ui/Flex';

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

// Anchoring to a row would scroll the list whenever its order changes.
const SCROLL_ANCHORING = { disabled: true };
/** How far beyond the viewport rows are rendered. FlashList's default on web is twice this. */
const DRAW_DISTANCE = 250;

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
      <FlashList
        ref={listRef}
        data={items}
        drawDistance={DRAW_DISTANCE}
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
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
      />
    </ScreenFrame>
  );
}
