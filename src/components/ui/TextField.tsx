import { type ReactNode, type Ref, useState } from 'react';
import { Platform, type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import type { NumberFormatName } from '@/i18n/validation';
import { createStyles, LAYOUT, SPACING, TYPOGRAPHY, useColors } from '@/theme';

import { AppText } from './AppText';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon, type IconComponent } from './Icon';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  /** A unit as text, or a control. */
  suffix?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  containerStyle,
  icon,
  suffix,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...{ label, isLabelHidden, hint, error, fill, containerStyle }}>
      <View
        style={[
          fieldStyles.box,
          boxStyle,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={18} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {typeof suffix === 'string' ? (
          <AppText variant="caption" color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

// A duration needs a colon, which no numeric keypad has.
const DURATION_KEYBOARD: TextInputProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
};

const KEYBOARD_BY_FORMAT: Record<NumberFormatName, TextInputProps> = {
  integer: { inputMode: 'numeric' },
  meters: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  kilograms: { inputMode: 'decimal' },
  kilometers: { inputMode: 'decimal' },
  centimeters: { inputMode: 'decimal' },
  decimalMeters: { inputMode: 'decimal' },
  decimalSeconds: DURATION_KEYBOARD,
  seconds: DURATION_KEYBOARD,
  minutes: DURATION_KEYBOARD,
  runMinutes: DURATION_KEYBOARD,
};

/** A text field with the keypad for `format`. Its value stays text; read it with `parseNumberField`. */
export function NumberField({
  format,
  suffix,
  ...fieldProps
}: TextFieldProps & { format: NumberFormatName }) {
  const hasTypedUnit = /[a-z]/i.test(fieldProps.value ?? '');
  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      selectTextOnFocus
      {...KEYBOARD_BY_FORMAT[format]}
      {...fieldProps}
      suffix={hasTypedUnit ? null : suffix}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: LAYOUT.touchTarget - 2,
    padding: 0,
    fontFamily: TYPOGRAPHY.bodyLarge.fontFamily,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    color: colors.text,
    // The surrounding box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // `fieldSizing` makes a browser's text area grow with its text, as a phone's does.
  multiline: {
    minHeight: 76,
    maxHeight: 280,
    fieldSizing: 'content',
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  suffix: { flexShrink: 0 },
}));
