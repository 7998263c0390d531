import { memo } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';

import { describeNumberReading, type NumberFormatName } from '@/i18n/validation';
import type { ReportValues } from '@/logic/player/reportValues';

import { useFieldStyles } from '../../ui/Field';
import { NumberField, type TextFieldProps } from '../../ui/TextField';

type TextPath = FieldPathByValue<ReportValues, string>;

interface ReportNumberFieldProps extends TextFieldProps {
  name: TextPath;
  format: NumberFormatName;
  /** For a field too narrow for messages. It is marked invalid, and the caller shows the error. */
  isNarrow?: boolean;
  /** Runs while the form still has the previous text. */
  onChangeText?(text: string): void;
}

export const ReportNumberField = memo(function ReportNumberField({
  name,
  isNarrow,
  hint,
  boxStyle,
  onChangeText,
  ...fieldProps
}: ReportNumberFieldProps) {
  const fieldStyles = useFieldStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ReportValues, TextPath>({ name });
  return (
    <NumberField
      {...fieldProps}
      {...{ ref, value, onBlur }}
      onChangeText={(text) => {
        onChangeText?.(text);
        onChange(text);
      }}
      aria-invalid={error !== undefined}
      {...(!isNarrow && {
        error: error?.message,
        hint: [describeNumberReading(value, fieldProps.format), hint].filter(Boolean).join(' '),
      })}
      boxStyle={[boxStyle, error && fieldStyles.invalid]}
    />
  );
});
