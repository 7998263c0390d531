import type { ComponentType } from 'react';

import { useTaskForm, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';
import { KIND_DEFINITIONS, type KindDefinition } from '@/logic/kinds';
import { TASK_KINDS } from '@/logic/model/taskContent';

import { CircuitFields } from './CircuitFields';
import { FormTextField } from './FormFields';
import { PainLimitFields } from './PainLimitFields';
import { RunPlanFields } from './RunPlanFields';
import { TemplateButton } from './TemplateButton';
import { TitleField } from './TitleField';
import { ICON_BY_KIND } from '../task/kindIcons';
import { Column, Row } from '../ui/Flex';
import { PickerField } from '../ui/PickerField';

const COMPONENT_BY_PLAN_FIELD: Record<NonNullable<KindDefinition['planField']>, ComponentType> = {
  circuit: CircuitFields,
  runPlan: RunPlanFields,
  painLimit: PainLimitFields,
};

/** Kind, title, instructions and the kind's own plan fields. */
export function ContentFields({ showsTemplatesInitially }: { showsTemplatesInitially: boolean }) {
  const { t } = useTranslation();
  const { setValue } = useTaskForm();
  const kind = useTaskFormValue('taskContent.kind');
  const { planField } = KIND_DEFINITIONS[kind];
  const PlanFields = planField && COMPONENT_BY_PLAN_FIELD[planField];
  return (
    <>
      <Column>
        <Row align="stretch">
          <PickerField
            fill
            isLabelHidden
            label={t('editor.fields.kind')}
            icon={ICON_BY_KIND[kind]}
            iconColor={kind}
            options={TASK_KINDS.map((value) => ({ value, label: t(`task.kinds.${value}`) }))}
            value={kind}
            onChange={(value) => setValue('taskContent.kind', value)}
          />
          <TemplateButton isInitiallyOpen={showsTemplatesInitially} />
        </Row>
        <TitleField />
        <FormTextField
          multiline
          name="taskContent.description"
          label={t('editor.fields.description')}
          placeholder={t(`editor.kinds.${kind}.descriptionPlaceholder`)}
        />
      </Column>
      {PlanFields && <PlanFields />}
    </>
  );
}
