import { useDuplicatedOccurrence } from '@/hooks/editor/useEditorSource';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocalDate } from '@/logic/time';

import { TaskEditor } from './TaskEditor';
import { Screen } from '../shell/Screen';
import { QueryFallback } from '../ui/QueryBoundary';

interface NewTaskScreenProps {
  requestedDate?: LocalDate;
  requestedPlayerId?: string;
  duplicateOccurrenceId?: string;
  showsTemplatesInitially: boolean;
}

export function NewTaskScreen({
  requestedDate,
  requestedPlayerId,
  duplicateOccurrenceId,
  showsTemplatesInitially,
}: NewTaskScreenProps) {
  const { t } = useTranslation();
  const occurrenceResult = useDuplicatedOccurrence(duplicateOccurrenceId);
  const title = t('editor.newTask');
  if (duplicateOccurrenceId && !occurrenceResult.data) {
    return (
      <Screen isFullWidth title={title}>
        <QueryFallback result={occurrenceResult} />
      </Screen>
    );
  }
  return (
    <TaskEditor
      key={`${duplicateOccurrenceId}:${requestedDate}:${requestedPlayerId}`}
      title={title}
      source={{ requestedDate, requestedPlayerId, duplicatedOccurrence: occurrenceResult.data ?? undefined }}
      showsTemplatesInitially={showsTemplatesInitially}
    />
  );
}
