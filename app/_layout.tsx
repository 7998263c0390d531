import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { AppTheme } from '@/components/shell/AppTheme';
import { ScreenBannersContext } from '@/components/shell/Screen';
import { ConfirmationHost } from '@/components/ui/ConfirmationHost';
import { UpdateBanner } from '@/components/update/UpdateBanner';
import { UpdateRequiredScreen } from '@/components/update/UpdateRequiredScreen';
import { useSignedOutCleanup } from '@/hooks/notifications/useSignedOutCleanup';
import { useBlockingUpdate } from '@/hooks/update/useBlockingUpdate';
import { useSessionEffects } from '@/hooks/useSessionEffects';
import { useSessionState } from '@/store/session';
import { FONT_SOURCES } from '@/theme/fonts';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

const SIGNED_OUT_BANNERS = <UpdateBanner />;

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionKnown = useSessionState((state) => state.session !== undefined);
  const isReady = isSessionKnown && (areFontsLoaded || fontError !== null);
  const blockingUpdate = useBlockingUpdate();
  useSessionEffects();
  useSignedOutCleanup();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppTheme>
      <ScreenBannersContext value={SIGNED_OUT_BANNERS}>
        {isReady && (blockingUpdate ? <UpdateRequiredScreen update={blockingUpdate} /> : <AppStack />)}
      </ScreenBannersContext>
      <ConfirmationHost />
    </AppTheme>
  );
}
