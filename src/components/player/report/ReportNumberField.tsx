import { memo } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';

import type { NumberFormatName } from '@/i18n/validation';
import type { ReportValues } from '@/logic/player/reportValues';

import { useFieldStyles } from '../../ui/Field';
import { NumberField, type TextFieldProps } from '../../ui/TextField';

type TextPath = FieldPathByValue<ReportValues, string>;

interface ReportNumberFieldProps extends TextFieldProps {
  name: TextPath;
  format: NumberFormatName;
  /** For a field too narrow for a message. It is marked invalid, and the caller shows the message. */
  isErrorHidden?: boolean;
}

export const ReportNumberField = memo(function ReportNumberField({
  name,
  isErrorHidden,
  boxStyle,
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
      onChangeText={onChange}
      aria-invalid={error !== undefined}
      error={isErrorHidden ? undefined : error?.message}
      boxStyle={[boxStyle, error && fieldStyles.invalid]}
    />
  );
});
