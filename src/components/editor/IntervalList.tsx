import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { intervalFieldsSchema } from '@/hooks/editor/fieldSchemas';
import { useTaskForm, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';
import { formatNumberField } from '@/i18n/validation';
import { LIMITS } from '@/logic/limits';
import { estimateWorkSec } from '@/logic/runPlan';
import { showUndoToast } from '@/store/overlays';
import { SPACING } from '@/theme';

import { FormNumberField } from './FormFields';
import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';

/** Route smoothing shortens intervals below this distance noticeably. */
const MIN_MEASURABLE_METERS = 100;
const FORMAT_BY_WORK_FIELD = { workMeters: 'meters', workSec: 'seconds' } as const;
const WORK_FIELDS = ['workMeters', 'workSec'] as const;

function IntervalFields({ index, onRemove }: { index: number; onRemove?: () => void }) {
  const { t } = useTranslation();
  const { setValue } = useTaskForm();
  const path = `taskContent.runPlan.intervals.${index}` as const;
  const values = useTaskFormValue('taskContent.runPlan.intervals')[index];
  if (!values) return null;

  const { workField } = values;
  const workMeters = intervalFieldsSchema.safeParse(values).data?.workMeters;
  const label = t('editor.runPlan.block', { position: index + 1 });

  function convertToTime(): void {
    setValue(`${path}.workSec`, formatNumberField(Math.round(estimateWorkSec({ workMeters })), 'seconds'));
    setValue(`${path}.workField`, 'workSec');
  }

  return (
    <Column role="group" aria-label={label} gap="sm" style={styles.row}>
      <Row>
        <Column fill>
          <SegmentedControl
            label={t('editor.runPlan.workField')}
            options={WORK_FIELDS.map((value) => ({ value, label: t(`editor.runPlan.workFields.${value}`) }))}
            value={workField}
            onChange={(value) => setValue(`${path}.workField`, value)}
          />
        </Column>
        {onRemove && (
          <IconButton
            icon={Trash}
            label={t('editor.runPlan.removeBlock', { position: index + 1 })}
            onPress={onRemove}
          />
        )}
      </Row>
      <Row align="flex-start">
        <FormNumberField
          fill
          key={workField}
          name={`${path}.${workField}`}
          format={FORMAT_BY_WORK_FIELD[workField]}
          label={t('editor.runPlan.work')}
        />
        <FormNumberField
          fill
          name={`${path}.restSec`}
          format="seconds"
          label={t('editor.exercise.restSec')}
        />
      </Row>
      {workMeters !== undefined && workMeters < MIN_MEASURABLE_METERS && (
        <Notice
          message={t('editor.runPlan.shortDistance', { minimum: MIN_MEASURABLE_METERS })}
          action={{ label: t('editor.runPlan.useTime'), onPress: convertToTime }}
        />
      )}
    </Column>
  );
}

export function IntervalList() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useTaskForm();
  const { fields, append, insert, remove } = useFieldArray({
    control,
    name: 'taskContent.runPlan.intervals',
  });
  const repeats = useTaskFormValue('taskContent.runPlan.repeats');
  const maxRepeats = Math.floor(LIMITS.workIntervalsPerPlan / fields.length);
  const canAddBlock = (fields.length + 1) * repeats <= LIMITS.workIntervalsPerPlan;

  function removeBlock(index: number): void {
    const block = getValues(`taskContent.runPlan.intervals.${index}`);
    remove(index);
    showUndoToast(t('editor.runPlan.blockRemoved'), () => insert(index, block, { shouldFocus: false }));
  }

  return (
    <ListCard>
      {fields.map(({ id }, index) => (
        <IntervalFields
          key={id}
          index={index}
          onRemove={fields.length > 1 ? () => removeBlock(index) : undefined}
        />
      ))}
      <Button
        variant="text"
        icon={Plus}
        label={t('editor.runPlan.addBlock')}
        disabled={!canAddBlock}
        onPress={() =>
          append(getValues(`taskContent.runPlan.intervals.${fields.length - 1}`), { shouldFocus: false })
        }
      />
      <Column gap="sm" style={styles.row}>
        <Stepper
          label={t('editor.runPlan.repeats')}
          value={repeats}
          minimum={1}
          maximum={maxRepeats}
          onChange={(value) => setValue('taskContent.runPlan.repeats', value)}
        />
        {(!canAddBlock || repeats === maxRepeats) && (
          <AppText variant="caption" color="textSecondary">
            {t('editor.runPlan.limit', { maximum: LIMITS.workIntervalsPerPlan })}
          </AppText>
        )}
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACING.md } });
