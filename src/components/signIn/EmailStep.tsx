import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestSignInCode } from '@/hooks/signIn/signIn';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { emailSchema } from '@/logic/api/signIn';

import { SocialSignInButtons } from './SocialSignInButtons';
import { StepHeader } from './StepHeader';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  notice: ReactNode;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, notice, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema, { error: () => t('signIn.emailInvalid') }),
    defaultValues: { email: initialEmail },
  });
  const { submitForm, isPending, errorMessage } = useFormSubmission(form, async ({ email }) => {
    await requestSignInCode(email);
    onCodeSent(email);
  });

  return (
    <>
      <StepHeader isLarge={!notice} title={t('common.appName')} message={t('signIn.tagline')} />
      {notice}
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Notice severity="error" message={errorMessage} />}
      <Button label={t('signIn.requestCode')} isPending={isPending} onPress={submitForm} />
      <SocialSignInButtons />
      {/* A phone may close the app while its user reads the mail. */}
      <Button
        variant="subtleText"
        label={t('signIn.hasCode')}
        onPress={form.handleSubmit(({ email }) => onCodeSent(email))}
      />
    </>
  );
}
