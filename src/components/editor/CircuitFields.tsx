import { StyleSheet } from 'react-native';

import { useTaskForm, useTaskFormValue } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';
import { LIMITS } from '@/logic/limits';
import { SPACING } from '@/theme';

import { FormNumberField } from './FormFields';
import { ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { SwitchRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';

export function CircuitFields() {
  const { t } = useTranslation();
  const { setValue } = useTaskForm();
  const { isEnabled, rounds } = useTaskFormValue('taskContent.circuit');
  return (
    <ListCard>
      <SwitchRow
        title={t('editor.fields.circuit')}
        subtitle={t('editor.circuit.hint')}
        isChecked={isEnabled}
        onChange={(isChecked) => setValue('taskContent.circuit.isEnabled', isChecked)}
      />
      {isEnabled && (
        <Column style={styles.fields}>
          <Stepper
            label={t('editor.circuit.rounds')}
            value={rounds}
            minimum={1}
            maximum={LIMITS.setsPerExercise}
            onChange={(value) => setValue('taskContent.circuit.rounds', value)}
          />
          <Row align="flex-start">
            <FormNumberField
              fill
              name="taskContent.circuit.workSec"
              format="seconds"
              label={t('editor.circuit.work')}
            />
            <FormNumberField
              fill
              name="taskContent.circuit.restSec"
              format="seconds"
              label={t('editor.exercise.restSec')}
            />
          </Row>
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.lg } });
