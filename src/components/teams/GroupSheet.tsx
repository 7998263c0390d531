import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { callFunction } from '@/hooks/callFunction';
import { useFormDraft } from '@/hooks/teams/useFormDraft';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { describeIssue } from '@/i18n/validation';
import { assignmentContracts } from '@/logic/api/assignments';
import type { Group } from '@/logic/model/team';
import { showToast } from '@/store/overlays';

import { RestoredDraftNote } from './RestoredDraftNote';
import { PlayerSelector } from '../editor/PlayerSelector';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const resolver = zodResolver(assignmentContracts.saveGroup.input.pick({ name: true, playerIds: true }), {
  error: describeIssue,
});

/** Edits `group`, or creates one. */
export function GroupSheet({ group, onClose }: { group?: Group; onClose(): void }) {
  const { t } = useTranslation();
  const { teamId } = useActiveTeam();
  const [groupId] = useState(() => group?.id ?? randomUUID());
  const { form, isRestored, deleteDraft, discardChanges } = useFormDraft(
    `group:${teamId}:${group?.id ?? 'new'}`,
    resolver,
    {
      name: group?.name ?? '',
      playerIds: group?.playerIds ?? [],
    },
  );
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, async (values) => {
    await callFunction('saveGroup', { teamId, groupId, ...values });
    deleteDraft();
    onClose();
    showToast({ message: t('teams.groups.saved') });
  });

  return (
    <Sheet
      title={t(group ? 'teams.groups.edit' : 'teams.groups.create')}
      onClose={onClose}
      hasOwnScrolling
      footer={<Button fill label={t('teams.groups.save')} isPending={isPending} onPress={submitForm} />}
    >
      {isRestored && <RestoredDraftNote onDiscard={discardChanges} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('teams.groups.name')}
        placeholder={t('teams.groups.namePlaceholder')}
        autoComplete="off"
        enterKeyHint="done"
      />
      {errorMessage && <Notice severity="error" message={errorMessage} />}
      <Controller
        control={form.control}
        name="playerIds"
        render={({ field }) => <PlayerSelector selectedIds={field.value} onChange={field.onChange} />}
      />
    </Sheet>
  );
}
