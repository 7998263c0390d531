import { runPlanFieldsSchema } from '@/hooks/editor/fieldSchemas';
import { useTaskForm, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeRunPlan, joinParts } from '@/i18n/describeTask';
import { RUN_PLAN_TYPES } from '@/logic/editor/formValues';
import type { RunPlan } from '@/logic/model/taskContent';
import { estimateWorkSec, getRunPlanTotals } from '@/logic/runPlan';

import { FormNumberField } from './FormFields';
import { IntervalList } from './IntervalList';
import { RunPlanBar } from '../task/RunPlanBar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/Chip';
import { Column } from '../ui/Flex';
import { Section } from '../ui/Section';

function RunPlanPreview({ plan }: { plan: RunPlan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const totals = getRunPlanTotals(plan);
  const { workMeters, workSec, restSec } = totals;
  const workTexts = [
    workMeters && formatter.formatDistance(workMeters),
    workSec && formatter.formatSeconds(workSec),
  ];
  return (
    <Card>
      <RunPlanBar plan={plan} />
      <Column gap="none">
        <AppText variant="bodyBold">{describeRunPlan(plan, t, formatter)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinParts([
            totals.workIntervalCount &&
              t('editor.runPlan.totalWork', { work: workTexts.filter(Boolean).join(' + ') }),
            restSec && t('editor.runPlan.totalRest', { duration: formatter.formatSeconds(restSec) }),
            t('editor.runPlan.estimate', { minutes: Math.ceil((estimateWorkSec(totals) + restSec) / 60) }),
          ])}
        </AppText>
      </Column>
    </Card>
  );
}

export function RunPlanFields() {
  const { t } = useTranslation();
  const { setValue } = useTaskForm();
  const values = useTaskFormValue('taskContent.runPlan');
  const plan = runPlanFieldsSchema.safeParse(values).data;
  return (
    <Section title={t('editor.fields.runPlan')}>
      <SegmentedControl
        label={t('editor.runPlan.type')}
        options={RUN_PLAN_TYPES.map((value) => ({ value, label: t(`editor.runPlan.types.${value}`) }))}
        value={values.type}
        onChange={(type) => setValue('taskContent.runPlan.type', type)}
      />
      {values.type === 'distance' && (
        <FormNumberField
          name="taskContent.runPlan.targetMeters"
          format="kilometers"
          label={t('editor.runPlan.targetMeters')}
        />
      )}
      {values.type === 'duration' && (
        <FormNumberField
          name="taskContent.runPlan.targetSec"
          format="minutes"
          label={t('editor.runPlan.targetSec')}
        />
      )}
      {values.type === 'intervals' && <IntervalList />}
      {plan && values.type !== 'duration' && <RunPlanPreview plan={plan} />}
    </Section>
  );
}
