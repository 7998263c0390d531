import type { UseFormReturn } from 'react-hook-form';

import { formatNumberField } from '@/i18n/validation';
import { listCarriedWeights, type ReportValues, type SetValues } from '@/logic/player/reportValues';
import type { SetPosition } from '@/logic/player/sessionSteps';

import { FORMAT_BY_SET_FIELD } from './reportSchema';

type FormAccess = Pick<UseFormReturn<ReportValues>, 'getValues' | 'setValue'>;

/** Updates the weights of later sets. Call it before `changes` are applied to the set itself. */
export function carryWeight(
  { getValues, setValue }: FormAccess,
  { exerciseIndex, setIndex }: SetPosition,
  changes: Partial<SetValues>,
): void {
  const { planned, sets } = getValues(`exerciseResults.${exerciseIndex}`);
  const plannedWeight = formatNumberField(planned.weightKg, FORMAT_BY_SET_FIELD.weightKg);
  for (const update of listCarriedWeights(sets, setIndex, changes, plannedWeight)) {
    setValue(`exerciseResults.${exerciseIndex}.sets.${update.setIndex}.weightKg`, update.weightKg);
  }
}

export function updateSetDone(form: FormAccess, position: SetPosition, isDone: boolean): void {
  carryWeight(form, position, { done: isDone });
  form.setValue(`exerciseResults.${position.exerciseIndex}.sets.${position.setIndex}.done`, isDone);
}
