import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useIsOffline } from '@/store/syncState';

const PRELOAD_DELAY_MS = 1000;

/** A browser fetches the lazily rendered components soon after the first screen, so that they also open offline. */
export function useChunkPreload(): void {
  const isOffline = useIsOffline();
  useEffect(() => {
    if (Platform.OS !== 'web' || isOffline) return;
    const timer = setTimeout(
      () => Promise.allSettled([import('../charts/BarPlot'), import('../ui/MonthCalendar')]),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isOffline]);
}
