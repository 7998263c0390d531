import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { i18n } from '@/i18n';
import { getServices } from '@/services';
import type { AccessMode, BackgroundAccess, LocationAccess, StepAccess } from '@/services/run';
import { requestConfirmation, showError } from '@/store/overlays';
import { readStoredValue, writeStoredValue } from '@/sync/storedValues';

/** iOS reports background access as undetermined again after each launch. */
const BACKGROUND_REQUESTED_KEY = 'hasRequestedBackgroundLocation';

export interface RunAccess {
  location: LocationAccess;
  background: BackgroundAccess;
  steps: StepAccess;
}

/** Explains the request first, because Android goes straight to its settings. */
async function requestBackgroundAccess(): Promise<BackgroundAccess> {
  const { locationSource } = getServices();
  const access = await locationSource.checkBackgroundAccess('read');
  if (access !== 'undetermined' || readStoredValue(BACKGROUND_REQUESTED_KEY)) return access;
  const isConfirmed = await requestConfirmation({
    title: i18n.t('recorder.access.backgroundRequest.title'),
    message: i18n.t('recorder.access.backgroundRequest.message'),
    confirmLabel: i18n.t('recorder.access.backgroundRequest.confirm'),
    cancelLabel: i18n.t('recorder.access.backgroundRequest.cancel'),
  });
  writeStoredValue(BACKGROUND_REQUESTED_KEY, true);
  return isConfirmed ? locationSource.checkBackgroundAccess('request') : access;
}

/** Requests location "while using", then "always", then motion. Without the first, nothing else is requested. */
async function checkRunAccess(mode: AccessMode): Promise<RunAccess> {
  const { locationSource, stepCounter } = getServices();
  const location = await locationSource.checkAccess(mode);
  const shouldRequest = mode === 'request' && location === 'granted';
  const background = await (shouldRequest
    ? requestBackgroundAccess()
    : locationSource.checkBackgroundAccess('read'));
  return { location, background, steps: await stepCounter.checkAccess(shouldRequest ? 'request' : 'read') };
}

/** The recorder's permissions, read again when the user returns from the system settings. null until known. */
export function useRunAccess(initialMode: AccessMode) {
  const [access, setAccess] = useState<RunAccess | null>(null);
  const refreshAccess = useCallback(() => checkRunAccess('read').then(setAccess, showError), []);
  const isKnown = access !== null;

  useEffect(() => void checkRunAccess(initialMode).then(setAccess, showError), [initialMode]);

  useEffect(() => {
    // A system prompt also changes the app state, in the middle of the first check.
    if (!isKnown) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshAccess();
    });
    return () => subscription.remove();
  }, [isKnown, refreshAccess]);

  return { access, refreshAccess };
}
