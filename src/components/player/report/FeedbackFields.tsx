import { memo } from 'react';
import { useController } from 'react-hook-form';

import { useTranslation } from '@/hooks/useTranslation';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { TaskContent } from '@/logic/model/taskContent';
import { hasRunResult, type ReportValues } from '@/logic/player/reportValues';
import { getPainLimit } from '@/logic/results/resultMetrics';

import { ReportNumberField } from './ReportNumberField';
import { EffortFields } from '../../task/EffortFields';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { RatingScale } from '../../ui/RatingScale';
import { Section } from '../../ui/Section';

function SymptomField({ name, limit = Infinity }: { name: 'pain' | 'soreness'; limit?: number }) {
  const { t } = useTranslation();
  const { value, onChange } = useController<ReportValues, typeof name>({ name }).field;
  return (
    <Section title={t(`player.${name}.question`)}>
      <RatingScale label={t(`task.metrics.${name}`)} minimum={0} value={value} onChange={onChange} />
      {value !== null && value > limit ? (
        <Notice
          severity="error"
          title={t('player.pain.stopTitle')}
          message={t('player.pain.stopMessage', { limit })}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t(`player.${name}.scale`)}
        </AppText>
      )}
    </Section>
  );
}

/** What a player reports about the task as a whole: pain or soreness, effort, a note and the time taken. */
export const FeedbackFields = memo(function FeedbackFields({ taskContent }: { taskContent: TaskContent }) {
  const { t } = useTranslation();
  const { kind } = taskContent;
  const { reportFields } = KIND_DEFINITIONS[kind];
  const { value: effort, onChange: setEffort } = useController<ReportValues, 'effort'>({
    name: 'effort',
  }).field;
  const { value: note, onChange: setNote } = useController<ReportValues, 'note'>({ name: 'note' }).field;
  return (
    <>
      {reportFields.includes('pain') && <SymptomField name="pain" limit={getPainLimit(taskContent)} />}
      {reportFields.includes('soreness') && <SymptomField name="soreness" />}
      <EffortFields
        effort={effort}
        note={note}
        onChange={(changes) =>
          changes.note === undefined ? setEffort(changes.effort) : setNote(changes.note)
        }
      />
      {!hasRunResult(kind) && (
        <ReportNumberField
          name="durationSec"
          format="minutes"
          label={t('player.durationLabel')}
          hint={t('player.durationHint')}
          suffix={t('player.minutesUnit')}
        />
      )}
    </>
  );
});
