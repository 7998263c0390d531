import type { KeyboardEvent } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { markToastStale } from '@/store/overlays';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, role = 'button', disabled, onPress, ...pressableProps }: TouchableProps) {
  function handlePress(): void {
    markToastStale();
    onPress?.();
  }

  // react-native-web activates only buttons on Space, but keyboard users expect it of checkboxes and radios too.
  const keyboardProps = role !== 'button' && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || disabled || event.target !== event.currentTarget) return;
      event.preventDefault();
      handlePress();
    },
  };
  return (
    <Pressable
      {...pressableProps}
      {...(keyboardProps as object)}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
