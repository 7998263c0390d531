import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { usePreferences } from '@/store/preferences';
import { COLORS_BY_SCHEME, ColorSchemeContext } from '@/theme';

export function AppTheme({ children }: { children: ReactNode }) {
  const { language } = useTranslation();
  const preference = usePreferences((state) => state.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  const { background } = COLORS_BY_SCHEME[scheme];

  // Keyboards, scroll bars and system dialogs follow the app's choice.
  useEffect(() => {
    void setBackgroundColorAsync(background);
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = scheme;
      document.documentElement.lang = language;
    } else {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }
  }, [background, scheme, preference, language]);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [scheme, background]);

  return (
    <ColorSchemeContext value={scheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: background }}>{children}</View>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
