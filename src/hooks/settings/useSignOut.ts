import { useHasActiveRun } from '@/store/liveRun';
import { requestConfirmation } from '@/store/overlays';
import { signOutAndClearDevice } from '@/store/session';
import { useSyncState } from '@/store/syncState';

import { removeDeviceToken } from '../notifications/pushRegistration';
import { useCurrentUser } from '../useCurrentUser';
import { useTranslation } from '../useTranslation';

/** Returns a function that asks for confirmation, naming what would be lost, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasActiveRun = useHasActiveRun();
  return async () => {
    const pendingCount = useSyncState.getState().pendingItems.length;
    const warnings = [
      hasActiveRun && t('settings.signOut.activeRun'),
      pendingCount > 0 && t('settings.signOut.pendingUploads', { count: pendingCount }),
    ].filter(Boolean);
    const hasWarnings = warnings.length > 0;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.confirmTitle'),
      message: hasWarnings ? warnings.join(' ') : t('settings.signOut.confirmMessage'),
      confirmLabel: t(hasWarnings ? 'settings.signOut.confirmLoss' : 'settings.signOut.label'),
      isDestructive: hasWarnings,
    });
    if (!isConfirmed) return;
    await removeDeviceToken(user);
    await signOutAndClearDevice();
  };
}
