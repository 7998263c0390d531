import { getServices } from '@/services';
import type { Unsubscribe } from '@/services/backend';

import { readStoredValue, writeStoredValue } from './storedValues';

export type DraftStore = ReturnType<typeof createDraftStore>;

/** One user's unsent form values, in memory and in the key-value storage. */
export function createDraftStore(userId: string) {
  const keyPrefix = `draft:${userId}:`;
  const valuesByKey = new Map<string, unknown>();
  const listeners = new Set<() => void>();
  let isDeleted = false;

  function writeDraft(draftKey: string, value: unknown): void {
    // A form can save its draft while it unmounts after sign-out.
    if (isDeleted) return;
    valuesByKey.set(draftKey, value);
    writeStoredValue(keyPrefix + draftKey, value);
    listeners.forEach((listener) => listener());
  }

  function listStoredDraftKeys(): string[] {
    const storageKeys = getServices().keyValueStorage.listKeys();
    return storageKeys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  return {
    readDraft(draftKey: string): unknown {
      if (!valuesByKey.has(draftKey)) valuesByKey.set(draftKey, readStoredValue(keyPrefix + draftKey));
      return valuesByKey.get(draftKey);
    },

    writeDraft,

    observeDrafts(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    deleteMatchingDrafts(isMatch: (draftKey: string) => boolean): void {
      for (const draftKey of new Set([...listStoredDraftKeys(), ...valuesByKey.keys()])) {
        if (isMatch(draftKey)) writeDraft(draftKey, undefined);
      }
    },

    deleteDrafts(): void {
      isDeleted = true;
      for (const draftKey of listStoredDraftKeys())
        getServices().keyValueStorage.removeItem(keyPrefix + draftKey);
    },
  };
}
