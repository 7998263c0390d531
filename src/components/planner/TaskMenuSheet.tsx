import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';

import { saveTemplate } from '@/hooks/editor/useTemplates';
import { archiveTask, restoreDate, restoreTask, skipDate } from '@/hooks/planner/taskCommands';
import { useReschedule } from '@/hooks/planner/useReschedule';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import type { QueryResult } from '@/hooks/useLiveQuery';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import type { Occurrence } from '@/logic/model/assignment';
import type { Task } from '@/logic/model/task';
import { countUncompletedPlayers, listTaskActions, type TaskAction } from '@/logic/planner/taskActions';
import { requestConfirmation, showToast } from '@/store/overlays';
import { useIsOffline } from '@/store/syncState';

import { type MenuItem, MenuSheet } from '../ui/MenuSheet';

interface TaskMenuSheetProps {
  occurrence: Occurrence;
  taskResult: QueryResult<Task | null>;
  leadingItems: readonly (MenuItem | false)[];
  onMove(): void;
  onReschedule(): void;
  onClose(): void;
}

export function TaskMenuSheet({
  occurrence,
  taskResult,
  leadingItems,
  onMove,
  onReschedule,
  onClose,
}: TaskMenuSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const players = useRoster().data?.players ?? [];
  const isOffline = useIsOffline();
  const reschedule = useReschedule(occurrence);
  const { teamId, taskId, localDate, taskContent } = occurrence;
  const { title } = taskContent;
  const taskTitle = taskResult.data?.title ?? title;
  const dueText = formatter.formatDueAt(occurrence.dueAt, timeZone, currentTimeMs);
  const editPath = `/tasks/${taskId}/edit` as const;
  const rescheduleHint = t('planner.actionHints.reschedule', {
    count: countUncompletedPlayers(occurrence, players, reschedule?.copy),
  });

  async function rescheduleAgain(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('planner.reschedule.againTitle'),
      message: t('planner.reschedule.againMessage'),
      confirmLabel: t('planner.actions.rescheduleAgain'),
    });
    if (isConfirmed) onReschedule();
  }

  async function saveAsTemplate(): Promise<void> {
    await saveTemplate(teamId, taskContent);
    showToast({ message: t('planner.toasts.templateSaved', { title }) });
  }

  const itemByAction: Record<TaskAction, Omit<MenuItem, 'label'>> = {
    restoreDate: { icon: CalendarCheck, description: dueText, onPress: () => restoreDate(occurrence) },
    reschedule: { icon: CalendarSync, description: rescheduleHint, onPress: onReschedule },
    rescheduleAgain: { icon: CalendarSync, description: rescheduleHint, onPress: rescheduleAgain },
    editTask: { icon: Pencil, onPress: () => router.push(editPath) },
    editDate: {
      icon: Pencil,
      description: dueText,
      onPress: () => router.push(`${editPath}?localDate=${localDate}`),
    },
    editUpcoming: { icon: Repeat, onPress: () => router.push(editPath) },
    move: { icon: CalendarClock, description: t('planner.actionHints.move'), onPress: onMove },
    skip: { icon: CalendarOff, description: dueText, onPress: () => skipDate(occurrence) },
    duplicate: {
      icon: Copy,
      onPress: () => router.push(`/tasks/new?duplicateOccurrenceId=${occurrence.id}`),
    },
    saveTemplate: { icon: BookmarkPlus, onPress: saveAsTemplate },
    archive: {
      icon: Archive,
      description: t('planner.actionHints.archive'),
      isDestructive: true,
      onPress: () => archiveTask(teamId, taskId, taskTitle),
    },
    restoreTask: {
      icon: ArchiveRestore,
      description: t('planner.actionHints.restoreTask'),
      onPress: () => restoreTask(teamId, taskId, taskTitle),
    },
  };
  const taskItems = listTaskActions(
    occurrence,
    taskResult.data ?? null,
    players,
    currentTimeMs,
    reschedule?.copy,
  ).map((action) => ({
    ...itemByAction[action],
    label: t(`planner.actions.${action}`),
  }));
  const copyItem = reschedule !== undefined && {
    icon: CornerDownRight,
    label: reschedule.label,
    description: t('planner.actionHints.openCopy'),
    onPress: () => router.push(`/results/${reschedule.copy.id}`),
  };

  return (
    <MenuSheet
      title={title}
      isLoading={taskResult.data === undefined && !taskResult.error && !isOffline}
      items={[...leadingItems, copyItem, ...taskItems]}
      onClose={onClose}
    />
  );
}
