import { create } from 'zustand';

import { type AppVersion, isNewerVersion } from '@/logic/account/appVersion';
import { getServices } from '@/services';
import { readStoredValue, writeStoredValue } from '@/sync/storedValues';

interface AppStatus {
  /** True once the server has answered since launch. */
  isLoaded: boolean;
  /** The published version, if it is above the installed one. */
  update: AppVersion | null;
  isUpdateDismissed: boolean;
  /** The server's last answer on this device; undefined before the first. */
  hasPushGateway: boolean | undefined;
}

const PUSH_GATEWAY_KEY = 'hasPushGateway';

export const useAppStatus = create<AppStatus>(() => ({
  isLoaded: false,
  update: null,
  isUpdateDismissed: false,
  hasPushGateway: undefined,
}));

/** A failed check is silent. A browser has neither updates nor push, so it does not ask. */
export async function loadAppStatus(): Promise<void> {
  const { backend, installedApp } = getServices();
  const { platform, version } = installedApp;
  if (platform === null || useAppStatus.getState().isLoaded) return;
  useAppStatus.setState({ hasPushGateway: readStoredValue<boolean>(PUSH_GATEWAY_KEY) });

  const status = await backend.callFunction('getAppStatus', { platform }).catch(() => null);
  if (!status) return;
  const { appVersion, hasPushGateway } = status;
  writeStoredValue(PUSH_GATEWAY_KEY, hasPushGateway);
  useAppStatus.setState({
    isLoaded: true,
    hasPushGateway,
    update: appVersion && isNewerVersion(appVersion.latest, version) ? appVersion : null,
  });
}

/** Hides the banner until the next launch. */
export function dismissUpdate(): void {
  useAppStatus.setState({ isUpdateDismissed: true });
}
