import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. `onChangeText` runs after the form has the new value. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    />
  );
}
