import { type ReactNode, useCallback } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { FORMAT_BY_SET_FIELD } from '@/hooks/player/reportSchema';
import { carryWeight } from '@/hooks/player/setUpdates';
import { useTranslation } from '@/hooks/useTranslation';
import { UNKNOWN_VALUE_TEXT } from '@/logic/formatDuration';
import type { Exercise } from '@/logic/model/taskContent';
import type { SetFieldName } from '@/logic/player/exerciseResults';
import type { ReportValues } from '@/logic/player/reportValues';
import type { SetPosition } from '@/logic/player/sessionSteps';
import { createStyles, FONT_FAMILY, LAYOUT, SPACING } from '@/theme';

import { ReportNumberField } from './ReportNumberField';
import { FieldError } from '../../ui/Field';
import { Column, Row } from '../../ui/Flex';

const FIELD_WIDTH = 88;

interface SetFieldsProps extends SetPosition {
  exercise: Exercise;
  fieldNames: SetFieldName[];
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The values of one set in a row, with their errors beneath it. */
export function SetFields({
  exercise,
  exerciseIndex,
  setIndex,
  fieldNames,
  leading,
  trailing,
}: SetFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setPath = `exerciseResults.${exerciseIndex}.sets.${setIndex}` as const;
  const errors = useFormState<ReportValues>({ name: setPath }).errors.exerciseResults?.[exerciseIndex]
    ?.sets?.[setIndex];
  const setName = t('player.sets.name', { name: exercise.name, number: setIndex + 1 });
  const { getValues, setValue } = useFormContext<ReportValues>();
  const handleWeightChange = useCallback(
    (weightKg: string) => carryWeight({ getValues, setValue }, { exerciseIndex, setIndex }, { weightKg }),
    [getValues, setValue, exerciseIndex, setIndex],
  );
  return (
    <Column gap="xs">
      <Row justify="center">
        {leading}
        {fieldNames.map((fieldName) => (
          <ReportNumberField
            key={fieldName}
            name={`${setPath}.${fieldName}`}
            format={FORMAT_BY_SET_FIELD[fieldName]}
            label={`${setName}: ${t(`player.sets.fields.${fieldName}`)}`}
            suffix={t(`player.sets.units.${fieldName}`)}
            placeholder={UNKNOWN_VALUE_TEXT}
            onChangeText={fieldName === 'weightKg' ? handleWeightChange : undefined}
            isLabelHidden
            isNarrow
            containerStyle={styles.field}
            boxStyle={styles.box}
            style={styles.input}
          />
        ))}
        {trailing}
      </Row>
      {fieldNames.map((fieldName) => (
        <FieldError key={fieldName} message={errors?.[fieldName]?.message} />
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  field: { width: FIELD_WIDTH, flexShrink: 1 },
  box: {
    minHeight: LAYOUT.touchTarget,
    gap: SPACING.none,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
  },
  input: { fontFamily: FONT_FAMILY.figure, textAlign: 'center' },
}));
