import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestSignInCode, signInWithCode } from '@/hooks/signIn/signIn';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useTranslation } from '@/hooks/useTranslation';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@/logic/api/signIn';
import { showToast } from '@/store/overlays';

import { StepHeader } from './StepHeader';
import { Button } from '../ui/Button';
import { codeStyles } from '../ui/codeStyles';
import { Column } from '../ui/Flex';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';

const formSchema = z.object({ code: signInCodeSchema });

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema, {
      error: () => t('signIn.codeInvalid', { length: SIGN_IN_CODE_LENGTH }),
    }),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { submitForm, isPending, errorMessage, clearError } = useFormSubmission(form, ({ code }) =>
    signInWithCode(email, code),
  );

  async function resendCode(): Promise<void> {
    await requestSignInCode(email);
    form.reset();
    clearError();
    showToast({ message: t('signIn.codeResent') });
  }

  return (
    <>
      <StepHeader
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={t('signIn.code', { length: SIGN_IN_CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={(text) => signInCodeSchema.safeParse(text).success && submitForm()}
        onSubmitEditing={submitForm}
        style={codeStyles.input}
      />
      {errorMessage && <Notice severity="error" message={errorMessage} />}
      <Button label={t('signIn.signIn')} isPending={isPending} onPress={submitForm} />
      <Column gap="none">
        <Button variant="text" label={t('signIn.resendCode')} onPress={resendCode} />
        <Button variant="subtleText" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </>
  );
}
