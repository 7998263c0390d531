import { useEffect } from 'react';

import { ignoreError } from '@/logic/async';
import { getServices } from '@/services';
import { useSessionState } from '@/store/session';
import { useSyncState } from '@/store/syncState';

import { unregisterDevice } from './pushRegistration';

/** However a session ended, removes its notifications and, as soon as there is a connection, its push token. */
export function useSignedOutCleanup(): void {
  const isSignedOut = useSessionState((state) => state.session === null);
  const isConnected = useSyncState((state) => state.isConnected);
  useEffect(() => {
    if (!isSignedOut) return;
    const { notificationScheduler, crashReporter } = getServices();
    notificationScheduler.clearNotifications().catch(crashReporter.reportError);
    unregisterDevice().catch(ignoreError);
  }, [isSignedOut, isConnected]);
}
