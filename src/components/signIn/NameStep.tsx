import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { describeIssue } from '@/i18n/validation';
import { userSchema } from '@/logic/model/user';
import { signOutAndClearDevice, useSessionState } from '@/store/session';

import { StepHeader } from './StepHeader';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';

const resolver = zodResolver(userSchema.pick({ displayName: true }), { error: describeIssue });

export function NameStep({ onSubmit }: { onSubmit(displayName: string): Promise<void> }) {
  const { t } = useTranslation();
  const providerName = useSessionState((state) => state.authUser?.providerName);
  const form = useForm({ resolver, defaultValues: { displayName: providerName ?? '' } });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, ({ displayName }) =>
    onSubmit(displayName),
  );

  return (
    <>
      <StepHeader title={t('signIn.nameTitle')} message={t('signIn.nameMessage')} />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('signIn.name')}
        placeholder={t('signIn.namePlaceholder')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice severity="error" message={errorMessage} />}
      <Button label={t('signIn.continue')} isPending={isPending} onPress={submitForm} />
      <Button variant="subtleText" label={t('signIn.changeAccount')} onPress={signOutAndClearDevice} />
    </>
  );
}
