import { type FieldPath, type FieldPathValue, useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { TaskFormValues } from '@/logic/editor/formValues';
import type { TaskDefinition } from '@/logic/planning/taskEdits';

/** For components inside the Task Editor's `FormProvider`. */
export function useTaskForm() {
  return useFormContext<TaskFormValues, unknown, TaskDefinition>();
}

export function useTaskFormValue<Name extends FieldPath<TaskFormValues>>(
  name: Name,
): FieldPathValue<TaskFormValues, Name> {
  return useWatch<TaskFormValues, Name>({ name });
}

export function useTaskFormErrors() {
  return useFormState<TaskFormValues>().errors;
}
