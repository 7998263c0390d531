import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';

import { createStyles, getTint, LAYOUT, RADIUS } from '@/theme';

import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface RoundCheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function RoundCheckbox({ label, isChecked, onChange }: RoundCheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, isChecked && styles.checked]}
    >
      <Icon icon={isChecked ? Check : Circle} color={isChecked ? 'done' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  checkbox: {
    width: LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: getTint(colors.textSecondary),
  },
  checked: { borderWidth: 1, borderColor: colors.done, backgroundColor: getTint(colors.done) },
}));
