import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, getTint, LAYOUT, RADIUS, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibleName?: string;
  onPress(): void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconComponent;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibleName,
  role = 'radio',
  isSelected = false,
  icon,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant={isSelected ? 'bodyBold' : 'body'} color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of chips that fills its width, one of them selected. It wraps when the labels do not fit. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: LAYOUT.touchTarget,
    minWidth: LAYOUT.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));
