import { range } from 'd3-array';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { LAYOUT, SPACING } from '@/theme';

import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';

const ISO_WEEKDAYS = range(1, 8);
/** The window width that fits seven touch targets and the screen's padding. */
const MIN_SINGLE_ROW_WIDTH = ISO_WEEKDAYS.length * LAYOUT.touchTarget + 2 * SPACING.lg;

interface WeekdayFieldProps {
  /** ISO weekdays, ascending. */
  value: readonly number[];
  onChange(value: number[]): void;
  error: string | undefined;
}

export function WeekdayField({ value, onChange, error }: WeekdayFieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWrapped = useWindowDimensions().width < MIN_SINGLE_ROW_WIDTH;
  const label = t('editor.fields.repeatDays');

  function toggleWeekday(toggledDay: number): void {
    onChange(ISO_WEEKDAYS.filter((isoWeekday) => value.includes(isoWeekday) !== (isoWeekday === toggledDay)));
  }

  return (
    <Field isLabelHidden label={label} error={error}>
      <Row
        role="group"
        aria-label={label}
        wrap={isWrapped}
        gap={isWrapped ? 'sm' : 'none'}
        justify={isWrapped ? 'flex-start' : 'space-between'}
      >
        {ISO_WEEKDAYS.map((isoWeekday) => (
          <Chip
            key={isoWeekday}
            role="checkbox"
            label={formatter.formatWeekday(isoWeekday).slice(0, 2)}
            accessibleName={formatter.formatWeekday(isoWeekday, 'long')}
            isSelected={value.includes(isoWeekday)}
            onPress={() => toggleWeekday(isoWeekday)}
            style={isWrapped ? styles.fourPerRow : styles.sevenPerRow}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  sevenPerRow: { width: '13%', paddingHorizontal: 0 },
  fourPerRow: { width: '22.5%' },
});
