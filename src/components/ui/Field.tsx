import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, createStyles, LAYOUT, RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  /** The label still names the control for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Takes the free space of a row. */
  fill?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  ) : null;
}

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs" fill={fill} style={containerStyle}>
      {!isLabelHidden && <AppText color="textSecondary">{label}</AppText>}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface ButtonFieldProps extends FieldProps {
  value: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  trailingIcon?: IconComponent;
  onPress(): void;
}

/** Looks like an input and opens a chooser. */
export function ButtonField({
  value,
  icon,
  iconColor = 'accent',
  trailingIcon,
  onPress,
  ...fieldProps
}: ButtonFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={onPress}
        style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}
      >
        {icon && <Icon icon={icon} color={iconColor} size={18} />}
        <AppText variant="bodyLarge" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={18} />}
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    minHeight: LAYOUT.inputHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { flexGrow: 1 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
