import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/hooks/useTranslation';
import { matchesSearchText } from '@/logic/text';

import { SheetList } from '../editor/SheetList';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface SearchSheetProps<Item> {
  title: string;
  searchLabel: string;
  emptyText?: string;
  items: readonly Item[];
  getItemKey(item: Item): string;
  getSearchableText(item: Item): string;
  renderItem(item: Item): ReactNode;
  onClose(): void;
}

/** A sheet for choosing one item of a long list. */
export function SearchSheet<Item>({
  title,
  searchLabel,
  emptyText,
  items,
  getSearchableText,
  onClose,
  ...listProps
}: SearchSheetProps<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = items.filter((item) => matchesSearchText(getSearchableText(item), searchText));
  return (
    <Sheet title={title} onClose={onClose} hasOwnScrolling>
      <SearchField label={searchLabel} placeholder={searchLabel} onSearch={setSearchText} />
      <SheetList
        {...listProps}
        sections={[{ items: matches }]}
        emptyText={emptyText ?? t('teams.noSearchResults')}
      />
    </Sheet>
  );
}
