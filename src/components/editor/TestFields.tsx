import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { ExerciseValues } from '@/logic/editor/formValues';
import { TEST_UNITS, type TestUnit } from '@/logic/model/taskContent';
import { SPACING } from '@/theme';

import { ListCard } from '../ui/Card';
import { SegmentedControl } from '../ui/Chip';
import { Column } from '../ui/Flex';
import { SwitchRow } from '../ui/ListRow';
import { PickerField } from '../ui/PickerField';

type MeasuredTest = ExerciseValues['test'];

const BETTER_DIRECTIONS = ['lower', 'higher'] as const;

function createTest(unit: TestUnit): MeasuredTest {
  return { unit, betterDirection: unit === 'sec' ? 'lower' : 'higher' };
}

/** Turns an exercise into a measured test. */
export function TestFields({ test, onChange }: { test: MeasuredTest; onChange(test: MeasuredTest): void }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      <SwitchRow
        title={t('editor.test.title')}
        subtitle={t('editor.test.hint')}
        isChecked={test !== null}
        onChange={(isChecked) => onChange(isChecked ? createTest('sec') : null)}
      />
      {test && (
        <Column style={styles.fields}>
          <PickerField
            label={t('editor.test.unit')}
            options={TEST_UNITS.map((value) => ({ value, label: t(`task.testUnits.${value}`) }))}
            value={test.unit}
            onChange={(unit) => onChange(createTest(unit))}
          />
          <SegmentedControl
            label={t('editor.test.betterDirection')}
            options={BETTER_DIRECTIONS.map((value) => ({
              value,
              label: t(`editor.test.betterDirections.${value}`),
            }))}
            value={test.betterDirection}
            onChange={(betterDirection) => onChange({ ...test, betterDirection })}
          />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.lg } });
