import { StyleSheet, type TextStyle } from 'react-native';

import { LAYOUT, SPACING, TYPOGRAPHY } from '@/theme';

const { fontFamily, fontSize } = TYPOGRAPHY.figureMedium;
const CODE_TEXT: TextStyle = { fontFamily, fontSize, letterSpacing: SPACING.xs, textAlign: 'center' };

/** Large, spaced characters for sign-in and invite codes. */
export const codeStyles = StyleSheet.create({
  text: CODE_TEXT,
  input: { ...CODE_TEXT, minHeight: LAYOUT.buttonHeight },
});
