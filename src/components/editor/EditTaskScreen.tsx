import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { useEditedTask } from '@/hooks/editor/useEditorSource';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocalDate } from '@/logic/time';

import { TaskEditor } from './TaskEditor';
import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryBoundary';

const ICON_BY_READ_ONLY_REASON = { archived: Archive, past: CalendarCheck };

export function EditTaskScreen({ taskId, localDate }: { taskId: string; localDate: LocalDate | null }) {
  const { t } = useTranslation();
  const result = useEditedTask(taskId, localDate);
  const { editTarget, readOnlyReason } = result.data ?? {};
  const title = t(editTarget?.localDate ? 'editor.editDate' : 'editor.editTask');
  if (editTarget && !readOnlyReason) {
    return <TaskEditor key={`${taskId}:${editTarget.localDate}`} title={title} source={{ editTarget }} />;
  }
  return (
    <Screen isFullWidth title={title}>
      {readOnlyReason ? (
        <EmptyState
          icon={ICON_BY_READ_ONLY_REASON[readOnlyReason]}
          title={t(`editor.readOnly.${readOnlyReason}.title`)}
          message={t(`editor.readOnly.${readOnlyReason}.message`)}
        >
          <Button label={t('common.close')} onPress={() => navigateBack()} />
        </EmptyState>
      ) : (
        <QueryFallback result={result} />
      )}
    </Screen>
  );
}
