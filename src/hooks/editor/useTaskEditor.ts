import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';

import type { AssigneeOptions } from '@/logic/editor/assigneeValues';
import type { EditTarget } from '@/logic/editor/editTarget';
import type { TaskFormValues } from '@/logic/editor/formValues';
import { getErrorReason } from '@/logic/errors';
import { mergeDefinitions } from '@/logic/planning/mergeEdits';
import type { TaskDefinition } from '@/logic/planning/taskEdits';
import { requestConfirmation, showToast, showUndoToast } from '@/store/overlays';

import { useTranslation } from '../useTranslation';
import { type EditorSource, useTaskDraft } from './useTaskDraft';
import { callFunction } from '../callFunction';
import { useActiveTeam } from '../useActiveTeam';

interface TaskEditorOptions {
  source: EditorSource;
  assigneeOptions: AssigneeOptions;
  onSaved(): void;
}

export interface EditConflict {
  ownDefinition: TaskDefinition;
  /** null until the other version has loaded. */
  savedTarget: EditTarget | null;
  /** null if the two edits cannot be merged. */
  mergedDefinition: TaskDefinition | null;
  /** Saves `definition` over the other version. */
  onSave(definition: TaskDefinition): Promise<void>;
  onKeepSaved(): void;
  onClose(): void;
}

/** The editor's draft, with saving and the resolution of a conflicting edit. */
export function useTaskEditor({ source, assigneeOptions, onSaved }: TaskEditorOptions) {
  const { t } = useTranslation();
  const { teamId, timeZone } = useActiveTeam();
  const draft = useTaskDraft(source, assigneeOptions);
  const [conflictingDefinition, setConflictingDefinition] = useState<TaskDefinition | null>(null);
  const { editTarget } = source;

  async function saveDefinition(
    definition: TaskDefinition,
    taskId: string,
    expectedRevision: number,
  ): Promise<void> {
    const { schedule, ...request } = { ...definition, teamId, taskId, expectedRevision };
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
    const { title } = definition.taskContent;
    showToast({ message: t(editTarget ? 'editor.save.saved' : 'editor.save.assigned', { title }) });
  }

  /** A new task's id exists already if an earlier attempt was saved but its response was lost. */
  async function saveUnderNewId(definition: TaskDefinition): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.alreadyAssigned.title'),
      message: t('editor.alreadyAssigned.message'),
      confirmLabel: t('editor.alreadyAssigned.confirm'),
    });
    if (isConfirmed) await saveDefinition(definition, randomUUID(), 0);
  }

  async function saveDraft(definition: TaskDefinition): Promise<void> {
    try {
      await saveDefinition(definition, draft.taskId, draft.expectedRevision);
    } catch (error) {
      if (getErrorReason(error) !== 'staleRevision') throw error;
      if (editTarget) setConflictingDefinition(definition);
      else await saveUnderNewId(definition);
    }
  }

  function discardDraft(): void {
    setConflictingDefinition(null);
    showUndoToast(t('editor.draft.discarded'), draft.discardDraft());
  }

  function getConflict(): EditConflict | null {
    if (!editTarget || !conflictingDefinition) return null;
    const { taskId, revision, savedDefinition } = editTarget;
    const { baseDefinition: base } = draft;
    // The refusal can arrive before the snapshot of the newer revision.
    const savedTarget = revision === draft.expectedRevision ? null : editTarget;
    const merge =
      savedTarget &&
      base &&
      mergeDefinitions({ base, preferred: conflictingDefinition, other: savedDefinition }, timeZone);
    return {
      ownDefinition: conflictingDefinition,
      savedTarget,
      mergedDefinition: merge && !merge.hasConflict ? merge.definition : null,
      onSave: (definition) => saveDefinition(definition, taskId, revision),
      onKeepSaved: discardDraft,
      onClose: () => setConflictingDefinition(null),
    };
  }

  return {
    form: draft.form,
    isDraftRestored: draft.isRestored,
    discardDraft,
    submitForm: (onInvalid: (errors: FieldErrors<TaskFormValues>) => void) =>
      draft.form.handleSubmit(saveDraft, onInvalid)(),
    conflict: getConflict(),
  };
}
