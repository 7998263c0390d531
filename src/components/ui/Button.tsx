import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { applyOpacity, type ColorName, createStyles, LAYOUT, RADIUS, SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLOR_BY_VARIANT = {
  primary: 'onAccentFill',
  secondary: 'accent',
  danger: 'danger',
  text: 'accent',
  subtleText: 'textSecondary',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

interface ControlProps {
  label: string;
  /** If it returns a promise, the control shows a spinner, ignores taps meanwhile and reports a rejection. */
  onPress: () => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface ButtonProps extends ControlProps {
  variant?: keyof typeof TEXT_COLOR_BY_VARIANT;
  /** 44 high instead of 54. */
  isCompact?: boolean;
  icon?: IconComponent;
  /** For an action that can also start elsewhere, such as from the keyboard. */
  isPending?: boolean;
  accessibleName?: string;
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isPending,
  accessibleName,
  disabled,
  fill,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const action = useAction(onPress);
  const isBusy = isPending === true || action.isPending;
  const color = TEXT_COLOR_BY_VARIANT[variant];
  const hasOutline = variant === 'primary' || variant === 'secondary' || variant === 'danger';
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : action.runAction}
      style={[
        styles.button,
        isCompact && styles.compact,
        hasOutline ? styles[variant] : styles.borderless,
        fill && styles.fill,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <AppText variant={isCompact || !hasOutline ? 'bodyBold' : 'button'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends ControlProps {
  icon: IconComponent;
  color?: ColorName;
  isOutlined?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color = 'textSecondary',
  isOutlined,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { runAction, isPending } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={runAction}
      style={[styles.iconButton, isOutlined && styles.outlined, style]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={isOutlined ? 20 : 22} />
      )}
    </Touchable>
  );
}

/** Pass it to a screen's `floatingButton`. */
export function FloatingButton(props: Pick<IconButtonProps, 'label' | 'onPress' | 'icon'>) {
  return <IconButton {...props} color="onAccentFill" style={useStyles().floating} />;
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: LAYOUT.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: LAYOUT.touchTarget, paddingHorizontal: SPACING.lg },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  danger: { borderWidth: 1, borderColor: colors.danger },
  borderless: { minHeight: LAYOUT.touchTarget, minWidth: LAYOUT.touchTarget, paddingHorizontal: SPACING.sm },
  iconButton: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  floating: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: LAYOUT.floatingButtonSize,
    height: LAYOUT.floatingButtonSize,
    backgroundColor: colors.accentFill,
    boxShadow: `0 4px 18px ${applyOpacity(colors.accentFill, 0.35)}`,
  },
}));
