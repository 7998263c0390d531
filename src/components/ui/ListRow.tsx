import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import {
  applyOpacity,
  type ColorName,
  COLORS_BY_SCHEME,
  createStyles,
  LAYOUT,
  RADIUS,
  SPACING,
  useColors,
} from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  /** Text, or any element for a richer second line. */
  subtitle?: ReactNode;
  /** Usually an `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  /** Not interactive; a control goes into `action`. */
  trailing?: ReactNode;
}

function RowContent({ title, titleColor, subtitle, leading, trailing }: RowContentProps) {
  const styles = useStyles();
  return (
    <>
      {leading}
      <View style={styles.fill}>
        <AppText variant="bodyBold" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {typeof subtitle === 'string'
          ? subtitle !== '' && (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            )
          : subtitle}
      </View>
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Adds a chevron unless `trailing` or `action` is given. */
  onPress?: () => unknown;
  /** A control beside the row's own touch area. */
  action?: ReactNode;
  accessibleName?: string;
}

export function ListRow({ onPress, action, accessibleName, ...content }: ListRowProps) {
  const styles = useStyles();
  const { runAction } = useAction(() => onPress?.());
  const style = [styles.row, styles.fill, Boolean(action) && styles.beforeAction];
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable aria-label={accessibleName} onPress={runAction} style={style}>
          <RowContent trailing={!action && <Icon icon={ChevronRight} size={18} />} {...content} />
        </Touchable>
      ) : (
        <View style={style}>
          <RowContent {...content} />
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

interface ToggleRowProps extends RowContentProps {
  isChecked: boolean;
  onChange(isChecked: boolean): unknown;
}

export function CheckboxRow({
  isChecked,
  onChange,
  accessibleName,
  ...content
}: ToggleRowProps & { accessibleName?: string }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibleName ?? content.title}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.checkbox, isChecked && styles.checked]}>
        {isChecked && <Icon icon={Check} color="onAccentFill" size={16} />}
      </View>
    </Touchable>
  );
}

export function SwitchRow({ isChecked, onChange, ...content }: ToggleRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const { runAction } = useAction(onChange);
  const thumbColor = COLORS_BY_SCHEME.light.surface;
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        // The native switch ignores aria-label.
        accessibilityLabel={content.title}
        value={isChecked}
        onValueChange={runAction}
        trackColor={{ true: colors.accent, false: applyOpacity(colors.textSecondary, 0.45) }}
        thumbColor={thumbColor}
        // react-native-web's name for the thumb colour of a switch that is on.
        {...{ activeThumbColor: thumbColor }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    minHeight: LAYOUT.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  beforeAction: { paddingRight: SPACING.xs },
  action: { paddingRight: SPACING.xs },
  fill: { flex: 1 },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.accentFill, borderColor: colors.accent },
}));
