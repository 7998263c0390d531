import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { type ColorName, createStyles, TYPOGRAPHY } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonField, Field, type FieldProps, useFieldStyles } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Sheet } from './Sheet';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  icon?: IconComponent;
  iconColor?: ColorName;
}

/** The platform's picker behind a field: a wheel in a sheet on iOS, the system's own list elsewhere. */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  icon,
  iconColor = 'accent',
  ...fieldProps
}: PickerFieldProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isActive, setIsActive] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const valueLabel = options.find((option) => option.value === value)?.label ?? '';

  const picker = (
    <Picker
      // The native pickers ignore aria-label.
      accessibilityLabel={fieldProps.label}
      selectedValue={value}
      onValueChange={(_value, index) => options[index] && onChange(options[index].value)}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      style={!isWheel && styles.overlay}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (isWheel) {
    const closeSheet = () => setIsActive(false);
    return (
      <>
        <ButtonField
          {...fieldProps}
          value={valueLabel}
          icon={icon}
          iconColor={iconColor}
          trailingIcon={ChevronDown}
          onPress={() => setIsActive(true)}
        />
        {isActive && (
          <Sheet
            title={fieldProps.label}
            onClose={closeSheet}
            footer={<Button fill label={t('common.done')} onPress={closeSheet} />}
          >
            {picker}
          </Sheet>
        )}
      </>
    );
  }
  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={[fieldStyles.box, isActive && fieldStyles.focused]}>
          {icon && <Icon icon={icon} color={iconColor} size={18} />}
          <AppText variant="bodyLarge" numberOfLines={1} style={fieldStyles.value}>
            {valueLabel}
          </AppText>
          <Icon icon={ChevronDown} size={18} />
        </View>
        {picker}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  // Invisible, but a browser draws the option list in these colours.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.001,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  wheelItem: { color: colors.text },
}));
