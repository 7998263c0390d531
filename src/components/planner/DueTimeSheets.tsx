import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { callFunction } from '@/hooks/callFunction';
import { useReschedule } from '@/hooks/planner/useReschedule';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import { describeTeamTime } from '@/i18n/describeSchedule';
import type { Occurrence } from '@/logic/model/assignment';
import { countUncompletedPlayers } from '@/logic/planner/taskActions';
import { countOccurrenceStatuses } from '@/logic/planner/taskFilter';
import { addDays, getLocalDate, getLocalTime, getTimeMs } from '@/logic/time';
import { showToast } from '@/store/overlays';

import { DueTimeFields } from '../editor/DueTimeFields';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface OccurrenceSheetProps {
  occurrence: Occurrence;
  onClose(): void;
}

interface DueTimeSheetProps extends OccurrenceSheetProps {
  title: string;
  message: string;
  initialDueAt: number;
  getSubmitLabel(dueAt: number): string;
  /** Resolves to the message of the toast that confirms the change. */
  onSubmit(dueAt: number): Promise<string>;
}

function DueTimeSheet({
  occurrence,
  title,
  message,
  initialDueAt,
  getSubmitLabel,
  onSubmit,
  onClose,
}: DueTimeSheetProps) {
  const { t } = useTranslation();
  const [dueAt, setDueAt] = useState(initialDueAt);
  const isInPast = dueAt <= useCurrentTime();

  async function submitDueAt(): Promise<void> {
    const toastMessage = await onSubmit(dueAt);
    onClose();
    showToast({ message: toastMessage });
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          fill
          label={getSubmitLabel(dueAt)}
          disabled={isInPast || dueAt === occurrence.dueAt}
          onPress={submitDueAt}
        />
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      <DueTimeFields dueAt={dueAt} onChange={setDueAt} error={isInPast ? t('errors.dueInPast') : undefined} />
    </Sheet>
  );
}

export function MoveSheet({ taskRevision, ...sheetProps }: OccurrenceSheetProps & { taskRevision: number }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useActiveTeam();
  const { teamId, taskId, localDate, dueAt: currentDueAt, repeatDays, taskContent } = sheetProps.occurrence;
  const describeDueAt = (dueAt: number) => describeTeamTime(dueAt, timeZone, formatter);

  async function moveOccurrence(dueAt: number): Promise<string> {
    await callFunction('saveOccurrence', {
      teamId,
      taskId,
      localDate,
      expectedRevision: taskRevision,
      dueAt,
    });
    return t('planner.toasts.moved', { dueTime: describeDueAt(dueAt) });
  }

  return (
    <DueTimeSheet
      {...sheetProps}
      title={t('planner.move.title', { title: taskContent.title })}
      message={t(repeatDays ? 'planner.move.repeatMessage' : 'planner.move.message', {
        dueTime: describeDueAt(currentDueAt),
      })}
      initialDueAt={currentDueAt}
      getSubmitLabel={(dueAt) =>
        dueAt === currentDueAt
          ? t('planner.actions.move')
          : t('planner.move.submit', { dueTime: describeDueAt(dueAt) })
      }
      onSubmit={moveOccurrence}
    />
  );
}

export function RescheduleSheet(sheetProps: OccurrenceSheetProps) {
  const { t } = useTranslation();
  const { timeZone } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const players = useRoster().data?.players ?? [];
  const [newTaskId] = useState(randomUUID);
  const { occurrence } = sheetProps;
  const { teamId, taskId, localDate } = occurrence;
  const previousCopy = useReschedule(occurrence)?.copy;
  const initialDate = addDays(getLocalDate(Math.max(currentTimeMs, previousCopy?.dueAt ?? 0), timeZone), 1);
  const isOverdue = countOccurrenceStatuses(occurrence).open > 0;

  async function rescheduleOccurrence(dueAt: number): Promise<string> {
    const { playerCount } = await callFunction('rescheduleOccurrence', {
      teamId,
      taskId,
      localDate,
      newTaskId,
      dueAt,
    });
    return t('planner.toasts.rescheduled', { count: playerCount });
  }

  return (
    <DueTimeSheet
      {...sheetProps}
      title={t('planner.reschedule.title', { title: occurrence.taskContent.title })}
      message={t(isOverdue ? 'planner.reschedule.overdueMessage' : 'planner.reschedule.message')}
      initialDueAt={getTimeMs(initialDate, getLocalTime(occurrence.dueAt, timeZone), timeZone)}
      getSubmitLabel={() =>
        t('planner.reschedule.submit', { count: countUncompletedPlayers(occurrence, players, previousCopy) })
      }
      onSubmit={rescheduleOccurrence}
    />
  );
}
