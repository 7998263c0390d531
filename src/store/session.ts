import { create } from 'zustand';

import { AppError } from '@/logic/errors';
import { getServices } from '@/services';
import type { AuthUser, Unsubscribe } from '@/services/backend';
import { deleteUserRows, getDatabase } from '@/sync/database';
import { createDraftStore, type DraftStore } from '@/sync/draftStore';
import { createQueryRegistry, type QueryRegistry } from '@/sync/queryRegistry';
import { createUploadQueue, type UploadItem, type UploadQueue } from '@/sync/uploadQueue';

import { hideToast } from './overlays';
import { updatePreferences, usePreferences } from './preferences';
import { useSyncState } from './syncState';

export interface Session {
  userId: string;
  queryRegistry: QueryRegistry;
  uploadQueue: UploadQueue;
  draftStore: DraftStore;
}

interface SessionState {
  /** undefined until it is known whether someone is signed in. */
  session: Session | null | undefined;
  /** null until Firebase Authentication has confirmed the session. */
  authUser: AuthUser | null;
}

export const useSessionState = create<SessionState>(() => ({ session: undefined, authUser: null }));

function openSession(userId: string): Session {
  const { backend, crashReporter } = getServices();
  const uploadQueue = createUploadQueue({
    userId,
    backend,
    getDatabase,
    onItemsChanged: (pendingItems) => useSyncState.setState({ pendingItems }),
    onItemRefused: (item) =>
      useSyncState.setState((state) => ({
        refusedItems: [...state.refusedItems.filter(({ label }) => label !== item.label), item],
      })),
  });
  uploadQueue.setConnected(useSyncState.getState().isConnected);
  getDatabase().then(
    (database) => useSyncState.setState({ isPersistent: database !== null }),
    crashReporter.reportError,
  );
  return {
    userId,
    uploadQueue,
    queryRegistry: createQueryRegistry(backend, userId),
    draftStore: createDraftStore(userId),
  };
}

function closeSession(): void {
  const { session } = useSessionState.getState();
  session?.queryRegistry.closeRegistry();
  session?.uploadQueue.closeQueue();
  hideToast();
  useSyncState.setState({ pendingItems: [], refusedItems: [], isServerUnresponsive: false });
}

/** An expired sign-in removes the cache but keeps the upload queue for that user's next sign-in. */
function switchUser(userId: string | null): void {
  const { session } = useSessionState.getState();
  if (session !== undefined && (session?.userId ?? null) === userId) return;
  closeSession();
  if (session) deleteUserRows(session.userId, ['query_cache']).catch(getServices().crashReporter.reportError);
  updatePreferences({ lastUserId: userId, ...(session && { activeTeamId: null }) });
  useSessionState.setState({ session: userId === null ? null : openSession(userId) });
}

export function startSessionTracking(): Unsubscribe {
  const { backend, connectivityMonitor, crashReporter } = getServices();
  const stopObservingConnection = connectivityMonitor.observeConnection((isConnected) => {
    if (isConnected === useSyncState.getState().isConnected) return;
    useSyncState.setState({ isConnected });
    if (isConnected) backend.resetConnection().catch(crashReporter.reportError);
    useSessionState.getState().session?.uploadQueue.setConnected(isConnected);
  });

  const { lastUserId } = usePreferences.getState();
  if (lastUserId) switchUser(lastUserId);
  const stopObservingUser = backend.observeUser((authUser) => {
    switchUser(authUser?.userId ?? null);
    useSessionState.setState({ authUser });
  });

  return () => {
    stopObservingConnection();
    stopObservingUser();
    closeSession();
    useSessionState.setState(useSessionState.getInitialState());
    useSyncState.setState(useSyncState.getInitialState());
  };
}

export function getSession(): Session {
  const { session } = useSessionState.getState();
  if (!session) throw new AppError('signedOut', 'getSession was called with no signed-in user');
  return session;
}

/** Stores the item and uploads it when possible. See `UploadQueue.enqueueItem`. */
export async function enqueueUpload(item: UploadItem): Promise<void> {
  await getSession().uploadQueue.enqueueItem(item);
}

/** Signs out and deletes everything that this device stores for the user, pending uploads included. */
export async function signOutAndClearDevice(): Promise<void> {
  const { userId, draftStore } = getSession();
  await getServices().backend.signOut();
  switchUser(null);
  draftStore.deleteDrafts();
  await deleteUserRows(userId);
}
