import type { TextStyle } from 'react-native';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { sm: 8, md: 14, lg: 22, pill: 999 } as const;

export const LAYOUT = {
  touchTarget: 44,
  inputHeight: 48,
  buttonHeight: 54,
  floatingButtonSize: 56,
  headerHeight: 64,
  sidebarWidth: 232,
  dialogWidth: 480,
  columnWidth: 640,
  wideContentWidth: 1280,
  wideBreakpoint: 1024,
} as const;

export const FONT_FAMILY = {
  serif: 'CormorantGaramond_700Bold',
  regular: 'Sora_400Regular',
  bold: 'Sora_700Bold',
  figure: 'SpaceGrotesk_700Bold',
} as const;

const SERIF: TextStyle = { fontFamily: FONT_FAMILY.serif, fontVariant: ['lining-nums'] };
const FIGURE: TextStyle = { fontFamily: FONT_FAMILY.figure, fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  display: { ...SERIF, fontSize: 44, lineHeight: 50 },
  title: { ...SERIF, fontSize: 28, lineHeight: 34 },
  titleSmall: { ...SERIF, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  bodyBold: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 17 },
  captionBold: { fontFamily: FONT_FAMILY.bold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: FONT_FAMILY.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figureSmall: { ...FIGURE, fontSize: 12, lineHeight: 16 },
  figure: { ...FIGURE, fontSize: 16, lineHeight: 22 },
  figureMedium: { ...FIGURE, fontSize: 22, lineHeight: 28 },
  figureLarge: { fontFamily: FONT_FAMILY.figure, fontSize: 44, lineHeight: 50 },
  counter: { ...FIGURE, fontSize: 44, lineHeight: 50 },
  figureHuge: { ...FIGURE, fontSize: 80, lineHeight: 88 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
