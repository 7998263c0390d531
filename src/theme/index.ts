import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './colors';

export * from './colors';
export * from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useContext(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = new Map<ColorScheme, Styles>();
  function getStyles(scheme: ColorScheme): Styles {
    const styles = stylesByScheme.get(scheme) ?? StyleSheet.create(buildStyles(COLORS_BY_SCHEME[scheme]));
    stylesByScheme.set(scheme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useContext(ColorSchemeContext));
  };
}
