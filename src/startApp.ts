import { getDeviceLanguage, i18n } from '@/i18n';
import { registerServices, type Services } from '@/services';
import type { Unsubscribe } from '@/services/backend';
import { loadPreferences, type Preferences, usePreferences } from '@/store/preferences';
import { startSessionTracking } from '@/store/session';

function applyLanguage({ language }: Preferences): void {
  const nextLanguage = language ?? getDeviceLanguage();
  if (nextLanguage !== i18n.language) void i18n.changeLanguage(nextLanguage);
}

/** Takes the services from an entry point and starts everything that runs outside React. */
export function startApp(services: Services): Unsubscribe {
  registerServices(services);
  const stopApplyingLanguage = usePreferences.subscribe(applyLanguage);
  loadPreferences();
  const stopSessionTracking = startSessionTracking();
  return () => {
    stopSessionTracking();
    stopApplyingLanguage();
  };
}
