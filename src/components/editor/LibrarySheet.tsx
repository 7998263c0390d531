import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { getLibraryEntries } from '@/i18n/library';
import { groupByKind, orderKinds } from '@/logic/editor/kindSections';
import type { Exercise, TaskKind } from '@/logic/model/taskContent';
import { matchesSearchText } from '@/logic/text';

import { KindFilter } from './KindFilter';
import { SheetList } from './SheetList';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { CheckboxRow, ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface LibrarySheetProps {
  /** The task's kind, whose exercises come first. */
  kind: TaskKind;
  /** One entry per exercise of the task: its library id, or null. */
  selectedIds: readonly (string | null)[];
  onToggle(exercise: Exercise): void;
  onAddCustom(name: string): void;
  onClose(): void;
}

export function LibrarySheet({ kind, selectedIds, onToggle, onAddCustom, onClose }: LibrarySheetProps) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const [filterKind, setFilterKind] = useState<TaskKind | null>(null);
  const kinds = orderKinds(kind);
  const customName = searchText.trim();
  const matches = getLibraryEntries(language).filter((entry) =>
    matchesSearchText(
      [entry.searchText, ...entry.kinds.map((entryKind) => t(`task.kinds.${entryKind}`))].join('|'),
      searchText,
    ),
  );
  const sections = groupByKind(matches, filterKind ? [filterKind] : kinds, (entry) => entry.kinds);

  return (
    <Sheet
      hasOwnScrolling
      title={t('editor.exercises.add')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={
            selectedIds.length > 0
              ? `${t('common.done')} · ${t('task.exerciseCount', { count: selectedIds.length })}`
              : t('common.done')
          }
          onPress={onClose}
        />
      }
    >
      <SearchField
        label={t('editor.library.search')}
        placeholder={t('editor.library.searchPlaceholder')}
        onSearch={setSearchText}
      />
      <KindFilter kinds={kinds} value={filterKind} onChange={setFilterKind} />
      <SheetList
        key={`${filterKind}:${searchText}`}
        sections={sections.map((section) => ({ ...section, title: t(`task.kinds.${section.kind}`) }))}
        getItemKey={(entry) => entry.id}
        emptyText={t('editor.library.noMatches')}
        header={
          <ListCard>
            <ListRow
              title={
                customName
                  ? t('editor.library.addNamed', { name: customName })
                  : t('editor.library.addCustom')
              }
              titleColor="accent"
              leading={<Icon icon={PencilLine} color="accent" />}
              onPress={() => onAddCustom(customName)}
            />
          </ListCard>
        }
        renderItem={({ id, exercise }) => (
          <CheckboxRow
            title={exercise.name}
            subtitle={exercise.cue}
            isChecked={selectedIds.includes(id)}
            onChange={() => onToggle(exercise)}
          />
        )}
      />
    </Sheet>
  );
}
