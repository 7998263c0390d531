import { useEffect } from 'react';

import type { AppVersion } from '@/logic/account/appVersion';
import { loadAppStatus, useAppStatus } from '@/store/appStatus';
import { useLiveRunState } from '@/store/liveRun';
import { useSessionState } from '@/store/session';
import { useIsOffline, useSyncState } from '@/store/syncState';

/**
 * Checks the published version at launch and, until that succeeds, whenever the connection changes.
 * Returns a mandatory update once no run is active and nothing waits for upload.
 */
export function useBlockingUpdate(): AppVersion | null {
  const isOffline = useIsOffline();
  const update = useAppStatus((state) => (state.update?.mandatory ? state.update : null));
  const isDeferredByUploads = useSyncState((state) => update !== null && state.pendingItems.length > 0);
  const isSignedIn = useSessionState((state) => Boolean(state.session));
  // `run` is undefined while it is unknown whether the last launch left a run behind.
  const isDeferredByRun = useLiveRunState((state) => update !== null && isSignedIn && state.run !== null);
  useEffect(() => void loadAppStatus(), [isOffline]);
  return isDeferredByUploads || isDeferredByRun ? null : update;
}
