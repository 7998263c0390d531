import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '@/theme';

import { Pill } from './Pill';
import { Touchable } from './Touchable';

interface PillButtonProps extends ComponentProps<typeof Pill> {
  accessibleName?: string;
  onPress(): void;
}

/** A `Pill` inside a full-size touch target. */
export function PillButton({ accessibleName, onPress, ...pillProps }: PillButtonProps) {
  return (
    <Touchable aria-label={accessibleName ?? pillProps.label} onPress={onPress} style={styles.target}>
      <Pill {...pillProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: LAYOUT.touchTarget, justifyContent: 'center' } });
