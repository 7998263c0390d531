import { router } from 'expo-router';

import { useCompletionActions } from '@/hooks/player/useCompletionActions';
import { useTranslation } from '@/hooks/useTranslation';
import { hasRunResult } from '@/logic/player/reportValues';

import { SubmitReportButton, type SubmitReportButtonProps } from './SubmitReportButton';

/** Completes the assignment with the form's report and returns to Tasks. */
export function MarkDoneButton(props: Pick<SubmitReportButtonProps, 'assignment' | 'onInvalid'>) {
  const { t } = useTranslation();
  const { completeAssignment } = useCompletionActions(props.assignment);
  return (
    <SubmitReportButton
      {...props}
      variant={hasRunResult(props.assignment.taskContent.kind) ? 'secondary' : 'primary'}
      label={t('player.markDone')}
      onSubmit={async (report) => {
        if (await completeAssignment(report)) router.dismissTo('/');
      }}
    />
  );
}
