import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { TaskInput } from '@/logic/editor/editTarget';
import type { TaskFormValues } from '@/logic/editor/formValues';
import { getErrorReason } from '@/logic/errors';
import { requestConfirmation, showToast, showUndoToast } from '@/store/overlays';

import { type EditorSource, useTaskDraft } from './useTaskDraft';
import { callFunction } from '../callFunction';
import { useActiveTeam } from '../useActiveTeam';

interface TaskEditorOptions {
  source: EditorSource;
  assigneeOptions: AssigneeOptions;
  onSaved(): void;
}

/** The editor's draft, with saving and the resolution of a conflicting edit. */
export function useTaskEditor({ source, assigneeOptions, onSaved }: TaskEditorOptions) {
  const { t } = useTranslation();
  const { teamId } = useActiveTeam();
  const draft = useTaskDraft(source, assigneeOptions);
  const [conflictingInput, setConflictingInput] = useState<TaskInput | null>(null);
  const { editTarget } = source;

  async function saveInput(input: TaskInput, taskId: string, expectedRevision: number): Promise<void> {
    const { schedule, ...request } = { ...input, teamId, taskId, expectedRevision };
    if (editTarget?.localDate) {
      await callFunction('saveOccurrence', {
        ...request,
        localDate: editTarget.localDate,
        dueAt: schedule.dueAt,
      });
    } else {
      await callFunction('saveTask', { ...request, schedule });
    }
    draft.closeDraft();
    onSaved();
    const { title } = input.taskContent;
    showToast({ message: t(editTarget ? 'editor.save.saved' : 'editor.save.assigned', { title }) });
  }

  /** A new task's id exists already if an earlier attempt was saved but its response was lost. */
  async function saveUnderNewId(input: TaskInput): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.alreadyAssigned.title'),
      message: t('editor.alreadyAssigned.message'),
      confirmLabel: t('editor.alreadyAssigned.confirm'),
    });
    if (isConfirmed) await saveInput(input, randomUUID(), 0);
  }

  async function saveDraft(input: TaskInput): Promise<void> {
    try {
      await saveInput(input, draft.taskId, draft.expectedRevision);
    } catch (error) {
      if (getErrorReason(error) !== 'staleRevision') throw error;
      if (editTarget) setConflictingInput(input);
      else await saveUnderNewId(input);
    }
  }

  function discardDraft(): void {
    setConflictingInput(null);
    showUndoToast(t('editor.draft.discarded'), draft.discardDraft());
  }

  return {
    form: draft.form,
    isDraftRestored: draft.isRestored,
    discardDraft,
    submitForm: (onInvalid: (errors: FieldErrors<TaskFormValues>) => void) =>
      draft.form.handleSubmit(saveDraft, onInvalid)(),
    conflict:
      editTarget && conflictingInput
        ? {
            ownInput: conflictingInput,
            // The refusal can arrive before the snapshot of the newer revision.
            savedTarget: editTarget.revision === draft.expectedRevision ? null : editTarget,
            onKeepOwn: () => saveInput(conflictingInput, editTarget.taskId, editTarget.revision),
            onKeepSaved: discardDraft,
            onClose: () => setConflictingInput(null),
          }
        : null,
  };
}
