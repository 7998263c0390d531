import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { type FieldErrors, useFormContext } from 'react-hook-form';

import { createReportValues } from '@/hooks/player/reportSchema';
import { useValueConfirmation } from '@/hooks/player/useValueConfirmation';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import { findEditedUncheckedSets, type ReportValues } from '@/logic/player/reportValues';
import type { SetPosition } from '@/logic/player/sessionSteps';
import { showToast } from '@/store/overlays';

import { Button, type ButtonProps } from '../../ui/Button';
import { MenuSheet } from '../../ui/MenuSheet';

export interface SubmitReportButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  assignment: Assignment;
  onSubmit(report: CompletionReport): Promise<void>;
  onInvalid?(errors: FieldErrors<ReportValues>): void;
}

/** Validates and submits the report form. It first asks about edited but unchecked sets, and about implausible values. */
export function SubmitReportButton({
  assignment,
  onSubmit,
  onInvalid,
  ...buttonProps
}: SubmitReportButtonProps) {
  const { t } = useTranslation();
  const { getValues, setValue, handleSubmit } = useFormContext<ReportValues, unknown, CompletionReport>();
  const [uncheckedSets, setUncheckedSets] = useState<SetPosition[]>([]);
  const confirmValues = useValueConfirmation(assignment);

  function reportErrors(errors: FieldErrors<ReportValues>): void {
    showToast({ message: t('player.checkEntries'), isError: true });
    onInvalid?.(errors);
  }

  async function confirmAndSubmit(report: CompletionReport): Promise<void> {
    const isDurationMeasured = report.durationSec === getValues('measuredDurationSec');
    if (await confirmValues(isDurationMeasured ? { ...report, durationSec: null } : report))
      await onSubmit(report);
  }

  async function submitUnlessUnchecked(report: CompletionReport): Promise<void> {
    const positions = findEditedUncheckedSets(getValues(), createReportValues(assignment));
    if (positions.length > 0) setUncheckedSets(positions);
    else await confirmAndSubmit(report);
  }

  function submitWithSets(areDone: boolean): Promise<unknown> {
    for (const { exerciseIndex, setIndex } of uncheckedSets) {
      setValue(`exerciseResults.${exerciseIndex}.sets.${setIndex}.done`, areDone);
    }
    return handleSubmit(confirmAndSubmit)();
  }

  return (
    <>
      <Button {...buttonProps} fill onPress={handleSubmit(submitUnlessUnchecked, reportErrors)} />
      {uncheckedSets.length > 0 && (
        <MenuSheet
          title={t('player.unchecked.title', { count: uncheckedSets.length })}
          onClose={() => setUncheckedSets([])}
          items={[
            {
              icon: Check,
              label: t('player.unchecked.include'),
              description: t('player.unchecked.includeHint'),
              onPress: () => submitWithSets(true),
            },
            {
              icon: X,
              label: t('player.unchecked.exclude'),
              description: t('player.unchecked.excludeHint'),
              onPress: () => submitWithSets(false),
            },
          ]}
        />
      )}
    </>
  );
}
