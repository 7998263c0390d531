import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { createExerciseValues } from '@/hooks/editor/createFormValues';
import { useExerciseList } from '@/hooks/editor/useExerciseList';
import { useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { Exercise } from '@/logic/model/taskContent';
import { SPACING } from '@/theme';

import { ExerciseRow } from './ExerciseRow';
import { ExerciseSheet } from './ExerciseSheet';
import { LibrarySheet } from './LibrarySheet';
import { ReorderableList } from './ReorderableList';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { MenuItem } from '../ui/MenuSheet';
import { Section } from '../ui/Section';

export function ExerciseSection({ onDraggingChange }: { onDraggingChange(isDragging: boolean): void }) {
  const { t } = useTranslation();
  const kind = useTaskFormValue('taskContent.kind');
  const context = { kind, circuit: useTaskFormValue('taskContent.circuit') };
  const exercises = useTaskFormValue('taskContent.exercises');
  const { rows, appendExercise, duplicateExercise, moveExercise, removeExercise } = useExerciseList();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedExercise = editedIndex === null ? undefined : exercises[editedIndex];
  const libraryIds = exercises.map(({ name, librarySource }) =>
    librarySource?.name === name ? librarySource.id : null,
  );
  const openLibrary = () => setIsLibraryOpen(true);

  function toggleLibraryExercise(exercise: Exercise): void {
    const index = libraryIds.findIndex((libraryId) => libraryId === exercise.libraryId);
    if (index === -1) appendExercise(createExerciseValues(exercise));
    else removeExercise(index);
  }

  function addCustomExercise(name: string): void {
    if (!appendExercise(createExerciseValues({ name, ...KIND_DEFINITIONS[kind].defaultExercise }))) return;
    setIsLibraryOpen(false);
    setEditedIndex(rows.length);
  }

  function closeExerciseSheet(index: number): void {
    setEditedIndex(null);
    if (editedExercise?.name.trim() === '' && editedExercise.cue.trim() === '') removeExercise(index);
  }

  function getMenuItems(index: number): (MenuItem | false)[] {
    return [
      { label: t('common.edit'), icon: Pencil, onPress: () => setEditedIndex(index) },
      index > 0 && {
        label: t('editor.exercises.moveUp'),
        icon: ArrowUp,
        onPress: () => moveExercise(index, index - 1),
      },
      index < rows.length - 1 && {
        label: t('editor.exercises.moveDown'),
        icon: ArrowDown,
        onPress: () => moveExercise(index, index + 1),
      },
      { label: t('editor.exercises.duplicate'), icon: Copy, onPress: () => duplicateExercise(index) },
      { label: t('common.remove'), icon: Trash, isDestructive: true, onPress: () => removeExercise(index) },
    ];
  }

  return (
    <Section
      title={t(`editor.kinds.${kind}.listTitle`)}
      accessory={
        rows.length > 0 && (
          <Button
            variant="text"
            icon={Plus}
            label={t('common.add')}
            accessibleName={t('editor.exercises.add')}
            onPress={openLibrary}
            style={styles.addButton}
          />
        )
      }
    >
      {rows.length === 0 ? (
        <ListCard>
          <ListRow
            title={t('editor.exercises.add')}
            accessibleName={t('editor.exercises.add')}
            subtitle={t(`editor.kinds.${kind}.listHint`)}
            leading={<IconTile icon={Plus} color={kind} />}
            onPress={openLibrary}
          />
        </ListCard>
      ) : (
        <ReorderableList
          rows={rows.map((row, index) => ({
            id: row.id,
            content: (
              <ExerciseRow
                values={exercises[index] ?? row}
                context={context}
                menuItems={getMenuItems(index)}
                onPress={() => setEditedIndex(index)}
              />
            ),
          }))}
          onMove={moveExercise}
          onDraggingChange={onDraggingChange}
        />
      )}
      {isLibraryOpen && (
        <LibrarySheet
          kind={kind}
          selectedIds={libraryIds}
          onToggle={toggleLibraryExercise}
          onAddCustom={addCustomExercise}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
      {editedIndex !== null && editedExercise && (
        <ExerciseSheet
          index={editedIndex}
          values={editedExercise}
          context={context}
          onClose={() => closeExerciseSheet(editedIndex)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ addButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm } });
