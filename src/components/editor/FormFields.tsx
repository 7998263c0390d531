import { type FieldPathByValue, useController } from 'react-hook-form';

import { useTranslation } from '@/hooks/useTranslation';
import type { TaskFormValues } from '@/logic/editor/formValues';

import { NumberField, TextField, type TextFieldProps } from '../ui/TextField';

interface FormFieldProps extends TextFieldProps {
  name: FieldPathByValue<TaskFormValues, string>;
}

function useTextFieldProps(name: FormFieldProps['name']) {
  const { field, fieldState } = useController<TaskFormValues, typeof name>({ name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChangeText: onChange, onBlur, error: fieldState.error?.message };
}

export function FormTextField({ name, ...fieldProps }: FormFieldProps) {
  return <TextField {...fieldProps} {...useTextFieldProps(name)} />;
}

interface FormNumberFieldProps extends FormFieldProps {
  format: 'integer' | 'seconds' | 'minutes' | 'meters' | 'kilometers' | 'kilograms';
}

export function FormNumberField({ name, format, ...fieldProps }: FormNumberFieldProps) {
  const { t } = useTranslation();
  const textFieldProps = useTextFieldProps(name);
  const unit = format === 'seconds' && textFieldProps.value.includes(':') ? 'minutes' : format;
  return (
    <NumberField
      {...fieldProps}
      {...textFieldProps}
      format={format}
      suffix={unit === 'integer' ? null : t(`editor.units.${unit}`)}
    />
  );
}
