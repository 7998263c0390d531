import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorReason } from '@/logic/errors';
import { getErrorMessage, showError } from '@/store/overlays';

import { useAction } from './useAction';

/** Submits a valid form once at a time, and keeps the server's refusal as a message to show in the form. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => unknown,
) {
  const [errorMessage, setErrorMessage] = useState<string>();
  const { runAction, isPending } = useAction(
    () => {
      setErrorMessage(undefined);
      return form.handleSubmit((values) => onSubmit(values))();
    },
    (error) =>
      getErrorReason(error) === 'unknown' ? showError(error) : setErrorMessage(getErrorMessage(error)),
  );
  return { submitForm: runAction, isPending, errorMessage, clearError: () => setErrorMessage(undefined) };
}
