import { create } from 'zustand';

import type { Language } from '@/logic/model/common';
import { readStoredValue, writeStoredValue } from '@/sync/storedValues';

export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;

/** Settings of this device. They are read before the first frame. */
export interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
  /** null follows the device. */
  language: Language | null;
  /** Lets the cache render before Firebase Authentication has started. */
  lastUserId: string | null;
  activeTeamId: string | null;
  /** A team link that was opened while signed out. */
  pendingInviteCode: string | null;
}

const STORAGE_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: null,
  lastUserId: null,
  activeTeamId: null,
  pendingInviteCode: null,
};

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

export function loadPreferences(): void {
  usePreferences.setState({ ...DEFAULT_PREFERENCES, ...readStoredValue<Partial<Preferences>>(STORAGE_KEY) });
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  // Merging with the stored value keeps what another browser tab changed.
  writeStoredValue(STORAGE_KEY, { ...readStoredValue<Partial<Preferences>>(STORAGE_KEY), ...changes });
}
