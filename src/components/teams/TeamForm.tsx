import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { useFormDraft } from '@/hooks/teams/useFormDraft';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { describeSport, SUGGESTED_SPORTS } from '@/i18n/describeSport';
import { describeIssue } from '@/i18n/validation';
import { type TeamDetails, teamDetailsSchema } from '@/logic/model/team';

import { RestoredDraftNote } from './RestoredDraftNote';
import { TimeZoneField } from './TimeZoneField';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';

const resolver = zodResolver(teamDetailsSchema, { error: describeIssue });

interface TeamFormProps {
  title: string;
  draftKey: string;
  savedDetails: TeamDetails;
  timeZoneHint: string;
  submitLabel: string;
  onSubmit(details: TeamDetails): Promise<void>;
  onBack(): void;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** The screen that creates or edits a team. */
export function TeamForm({
  title,
  draftKey,
  savedDetails,
  timeZoneHint,
  submitLabel,
  onSubmit,
  onBack,
  children,
}: TeamFormProps) {
  const { t } = useTranslation();
  const { form, isRestored, deleteDraft, discardChanges } = useFormDraft(draftKey, resolver, {
    ...savedDetails,
    sport: describeSport(savedDetails.sport, t),
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, async (details) => {
    await onSubmit(details);
    deleteDraft();
  });
  const sport = useWatch({ control: form.control, name: 'sport' });

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Column fill gap="sm">
          {errorMessage && <Notice severity="error" message={errorMessage} />}
          <Button label={submitLabel} isPending={isPending} onPress={submitForm} />
        </Column>
      }
    >
      {isRestored && <RestoredDraftNote onDiscard={discardChanges} />}
      <FormTextField
        control={form.control}
        name="name"
        label={t('teams.form.name')}
        placeholder={t('teams.form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={savedDetails.name === ''}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('sport')}
      />
      <Column gap="sm">
        <FormTextField
          control={form.control}
          name="sport"
          label={t('teams.form.sport')}
          placeholder={t('teams.form.sportPlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <Row role="radiogroup" aria-label={t('teams.form.suggestions')} wrap>
          {SUGGESTED_SPORTS.map((key) => t(`teams.form.sports.${key}`)).map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === sport}
              onPress={() => form.setValue('sport', label, { shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      <Controller
        control={form.control}
        name="timeZone"
        render={({ field }) => (
          <TimeZoneField value={field.value} hint={timeZoneHint} onChange={field.onChange} />
        )}
      />
      {children}
    </Screen>
  );
}
