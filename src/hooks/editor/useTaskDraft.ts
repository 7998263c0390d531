import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { describeIssue } from '@/i18n/validation';
import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { EditTarget } from '@/logic/editor/editTarget';
import { type TaskDraft, taskDraftSchema } from '@/logic/editor/formValues';
import { getDefaultDueAt } from '@/logic/editor/scheduleValues';
import type { Occurrence } from '@/logic/model/assignment';
import type { LocalDate } from '@/logic/time';
import { hideToast } from '@/store/overlays';

import { createFormValues } from './createFormValues';
import { createTaskFormSchema } from './taskFormSchema';
import { useActiveTeam } from '../useActiveTeam';
import { useDraftAccess } from '../useDraft';

/** What the editor starts from. With no property set it is an empty new task. */
export interface EditorSource {
  /** Follows the live task. */
  editTarget?: EditTarget;
  duplicatedOccurrence?: Occurrence;
  requestedDate?: LocalDate;
  /** The player who is preselected for a new task. */
  requestedPlayerId?: string;
}

function getDraftKey(
  teamId: string,
  { editTarget, duplicatedOccurrence, requestedPlayerId }: EditorSource,
): string {
  if (editTarget) return `taskEditor:${teamId}:edit:${editTarget.taskId}:${editTarget.localDate ?? 'all'}`;
  if (requestedPlayerId) return `taskEditor:${teamId}:player:${requestedPlayerId}`;
  return `taskEditor:${teamId}:${duplicatedOccurrence ? `duplicate:${duplicatedOccurrence.id}` : 'new'}`;
}

function createPristineDraft(source: EditorSource, timeZone: string): TaskDraft {
  const { editTarget, duplicatedOccurrence, requestedDate = null, requestedPlayerId } = source;
  const dueAt = getDefaultDueAt(requestedDate, timeZone, Date.now());
  return {
    taskId: editTarget?.taskId ?? randomUUID(),
    expectedRevision: editTarget?.revision ?? 0,
    baseDefinition: editTarget?.savedDefinition,
    requestedDate,
    values: createFormValues(
      editTarget?.savedDefinition ?? {
        assignees: requestedPlayerId ? { type: 'players', playerIds: [requestedPlayerId] } : undefined,
        ...duplicatedOccurrence,
        schedule: { dueAt, repeatDays: null, repeatUntil: null },
      },
    ),
  };
}

/** Opening the editor for another date moves the stored draft there; a reload does not change its date. */
function applyRequestedDate(storedDraft: TaskDraft, { requestedDate, values }: TaskDraft): TaskDraft {
  if (requestedDate === null || requestedDate === storedDraft.requestedDate) return storedDraft;
  const schedule = { ...storedDraft.values.schedule, dueAt: values.schedule.dueAt };
  return { ...storedDraft, requestedDate, values: { ...storedDraft.values, schedule } };
}

/** The editor's form. It starts from the stored draft, if there is one, and stores every change. */
export function useTaskDraft(source: EditorSource, assigneeOptions: AssigneeOptions) {
  const { teamId, timeZone } = useActiveTeam();
  const { readDraft, writeDraft } = useDraftAccess<TaskDraft>(getDraftKey(teamId, source));
  const isClosedRef = useRef(false);
  const [state, setState] = useState(() => {
    const pristineDraft = createPristineDraft(source, timeZone);
    const storedDraft = taskDraftSchema.safeParse(readDraft()).data;
    return {
      initialDraft: storedDraft ? applyRequestedDate(storedDraft, pristineDraft) : pristineDraft,
      pristineValues: pristineDraft.values,
      isRestored: storedDraft !== undefined,
    };
  });
  const { initialDraft, pristineValues, isRestored } = state;
  const schema = createTaskFormSchema({
    ...assigneeOptions,
    timeZone,
    savedContent: (initialDraft.baseDefinition ?? source.editTarget?.savedDefinition)?.taskContent,
  });
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(schema, { error: describeIssue }),
    mode: 'onTouched',
  });

  useEffect(() => {
    function handleChange(eventType?: string): void {
      if (isClosedRef.current) return;
      // Parsing copies the values, which the form mutates.
      const draft = taskDraftSchema.parse({ ...initialDraft, values: form.getValues() });
      writeDraft(isEqual(draft.values, pristineValues) ? undefined : draft);
      // Typed text is validated on blur. Any other change can affect several fields at once.
      if (eventType !== 'change') void form.trigger();
    }
    handleChange();
    return form.subscribe({ formState: { values: true }, callback: ({ type }) => handleChange(type) });
  }, [form, initialDraft, pristineValues, writeDraft]);

  // The Undo of a toast cannot reach the form once it is unmounted.
  useEffect(
    () => () => {
      if (!isClosedRef.current) hideToast();
    },
    [],
  );

  return {
    form,
    taskId: initialDraft.taskId,
    expectedRevision: initialDraft.expectedRevision,
    baseDefinition: initialDraft.baseDefinition,
    isRestored,
    /** Resets the form to the current source. Returns a function that reverses this. */
    discardDraft(): () => void {
      const discardedValues = form.getValues();
      const pristineDraft = createPristineDraft(source, timeZone);
      form.reset(pristineDraft.values);
      setState({ initialDraft: pristineDraft, pristineValues: pristineDraft.values, isRestored: false });
      return () => {
        form.reset(discardedValues);
        setState(state);
      };
    },
    /** Deletes the stored draft and ends autosaving. */
    closeDraft(): void {
      isClosedRef.current = true;
      writeDraft(undefined);
    },
  };
}
