import { create } from 'zustand';

import type { UploadItem } from '@/sync/uploadQueue';

interface SyncState {
  isConnected: boolean;
  /** True while the device has a connection but Firestore has not answered for some seconds. */
  isServerUnresponsive: boolean;
  /** False in a second browser tab, whose cache and upload queue live in memory. */
  isPersistent: boolean;
  pendingItems: readonly UploadItem[];
  /** Items that the server refused and the user has not yet dismissed. */
  refusedItems: readonly UploadItem[];
}

export const useSyncState = create<SyncState>(() => ({
  isConnected: true,
  isServerUnresponsive: false,
  isPersistent: true,
  pendingItems: [],
  refusedItems: [],
}));

export function useIsOffline(): boolean {
  return useSyncState((state) => !state.isConnected || state.isServerUnresponsive);
}

export function findPendingItem(clientId: string): UploadItem | undefined {
  return useSyncState.getState().pendingItems.find((item) => item.clientId === clientId);
}

export function dismissRefusedItem(item: UploadItem): void {
  useSyncState.setState((state) => ({
    refusedItems: state.refusedItems.filter((candidate) => candidate !== item),
  }));
}
