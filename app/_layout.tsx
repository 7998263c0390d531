import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { AppTheme } from '@/components/shell/AppTheme';
import { useSessionEffects } from '@/hooks/useSessionEffects';
import { useSessionState } from '@/store/session';
import { FONT_SOURCES } from '@/theme/fonts';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionKnown = useSessionState((state) => state.session !== undefined);
  const isReady = isSessionKnown && (areFontsLoaded || fontError !== null);
  useSessionEffects();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return <AppTheme>{isReady && <AppStack />}</AppTheme>;
}
