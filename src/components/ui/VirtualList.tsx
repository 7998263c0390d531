import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { sort } from 'd3-array';
import { type Ref, type RefObject, useLayoutEffect } from 'react';
import { type LayoutChangeEvent, Platform, View, type ViewProps } from 'react-native';

// Anchoring to a row would scroll the list whenever its order changes.
const SCROLL_ANCHORING = { disabled: true };
/** How far beyond the viewport rows are rendered. FlashList's default on web is twice this. */
const DRAW_DISTANCE = 250;

function getCellIndex(cell: Element): number {
  return Number(cell.getAttribute('data-index'));
}

/** Moves only the cells that are out of order, and never the focused one, which would lose its focus. */
function sortCellElements(container: Element): void {
  const cells = sort(Array.from(container.children), getCellIndex);
  const focusedIndex = cells.findIndex((cell) => cell.contains(document.activeElement));
  const anchorIndex = focusedIndex === -1 ? Math.floor(cells.length / 2) : focusedIndex;
  const isInOrder = (index: number) =>
    cells[index]!.compareDocumentPosition(cells[index + 1]!) === Node.DOCUMENT_POSITION_FOLLOWING;
  for (let index = anchorIndex - 1; index >= 0; index--)
    if (!isInOrder(index)) cells[index + 1]!.before(cells[index]!);
  for (let index = anchorIndex; index < cells.length - 1; index++)
    if (!isInOrder(index)) cells[index]!.after(cells[index + 1]!);
}

/** FlashList positions a recycled cell without moving its element, which the keyboard and screen readers follow. */
function OrderedCell({
  index,
  ref,
  onLayout,
  ...viewProps
}: ViewProps & { index: number; ref: RefObject<View & Element> }) {
  useLayoutEffect(() => sortCellElements(ref.current.parentElement!), [index, ref]);

  // A browser reports a layout asynchronously. FlashList throws if the list has lost that index meanwhile.
  function handleLayout(event: LayoutChangeEvent): void {
    if (ref.current && getCellIndex(ref.current) === index) onLayout?.(event);
  }

  return <View {...viewProps} {...{ dataSet: { index } }} ref={ref} onLayout={handleLayout} />;
}

/** Rows are recycled: keep their state in the parent. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={Platform.OS === 'web' ? OrderedCell : undefined}
      {...props}
    />
  );
}
