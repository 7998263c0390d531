import { type ReactElement, type ReactNode, useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';

import { Button } from './Button';
import { ListCard } from './Card';

const PAGE_SIZE = 20;

interface PagedListProps<Item> {
  items: readonly Item[];
  /** The element needs a key. */
  renderItem(item: Item, index: number): ReactElement;
  initialCount?: number;
  header?: ReactNode;
  /** Loads the items that follow `items`. */
  source?: { hasMore: boolean; loadMore(): void };
}

/** A `ListCard` that shows its first rows, and further ones on request. */
export function PagedList<Item>({
  items,
  renderItem,
  initialCount = 5,
  header,
  source,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);

  function showMore(): void {
    const nextCount = Math.min(visibleCount, items.length) + PAGE_SIZE;
    setVisibleCount(nextCount);
    if (nextCount > items.length) source?.loadMore();
  }

  return (
    <ListCard>
      {header}
      {items.slice(0, visibleCount).map(renderItem)}
      {(items.length > visibleCount || source?.hasMore) && (
        <Button variant="text" label={t('common.showMore')} onPress={showMore} />
      )}
    </ListCard>
  );
}
