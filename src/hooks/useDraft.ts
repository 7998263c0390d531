import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useSessionState } from '@/store/session';

/**
 * A JSON value that outlives the screen and the app, until it is set to undefined or the user signs
 * out. All users of one `draftKey` see the same value.
 */
export function useDraft<Value>(draftKey: string): [Value | undefined, (value: Value | undefined) => void] {
  const { readDraft, writeDraft, observeDrafts } = useDraftAccess<Value>(draftKey);
  return [useSyncExternalStore(observeDrafts, readDraft), writeDraft];
}

/** Reads and writes a draft without rendering on each change, for a form that holds its own state. */
export function useDraftAccess<Value>(draftKey: string) {
  const draftStore = useSessionState((state) => state.session?.draftStore);
  const observeDrafts = useCallback(
    (listener: () => void) => draftStore?.observeDrafts(listener) ?? (() => {}),
    [draftStore],
  );
  return useMemo(
    () => ({
      observeDrafts,
      readDraft: () => draftStore?.readDraft(draftKey) as Value | undefined,
      writeDraft: (value: Value | undefined) => draftStore?.writeDraft(draftKey, value),
    }),
    [draftStore, draftKey, observeDrafts],
  );
}
