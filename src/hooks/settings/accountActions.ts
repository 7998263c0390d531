import { getLanguage, i18n } from '@/i18n';
import type { ExportCursor, ExportPage } from '@/logic/api/account';
import { getErrorReason } from '@/logic/errors';
import type { Language } from '@/logic/model/common';
import { getServices } from '@/services';
import { requestConfirmation, showToast } from '@/store/overlays';
import { updatePreferences } from '@/store/preferences';
import { signOutAndClearDevice } from '@/store/session';

import { callFunction } from '../callFunction';
import { updateCurrentUser } from '../useCurrentUser';

/** A `language` of null follows the device. The server reads `locale` for push messages. */
export async function changeLanguage(language: Language | null): Promise<void> {
  updatePreferences({ language });
  await updateCurrentUser({ locale: getLanguage() });
}

export async function downloadAccountData(): Promise<void> {
  const recordsBySection: Record<string, object[]> = {};
  let cursor: ExportCursor | null = null;
  do {
    const page: ExportPage = await callFunction('exportAccountData', { cursor });
    for (const { section, data } of page.records) (recordsBySection[section] ??= []).push(data);
    cursor = page.nextCursor;
  } while (cursor);

  const exportedAt = new Date().toISOString();
  await getServices().contentSharer.shareTextFile({
    fileName: `homestretch-${exportedAt.slice(0, 10)}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ exportedAt, ...recordsBySection }, null, 2),
  });
}

/** It must precede the deletion, since it needs the account. A failure does not keep the user from deleting. */
async function revokeAppleToken(): Promise<'unlinked' | 'stillLinked' | 'cancelled'> {
  const { backend, socialSignIn, crashReporter } = getServices();
  if (!(await backend.listProviderIds()).includes('apple.com')) return 'unlinked';
  if (!socialSignIn.apple) return 'stillLinked';
  try {
    const credential = await socialSignIn.apple.requestCredential();
    if (!credential) return 'cancelled';
    await backend.revokeProviderToken(credential);
    return 'unlinked';
  } catch (error) {
    crashReporter.reportError(error);
    return 'stillLinked';
  }
}

export async function confirmAndDeleteAccount(): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('settings.deletion.confirmTitle'),
    message: i18n.t('settings.deletion.confirmMessage'),
    confirmLabel: i18n.t('settings.deletion.confirm'),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const appleStatus = await revokeAppleToken();
  if (appleStatus === 'cancelled') return;
  await callFunction('deleteAccount', {}).catch((error: unknown) => {
    // `forbidden` means that an earlier attempt, whose response was lost, has started the deletion.
    if (getErrorReason(error) !== 'forbidden') throw error;
  });
  await signOutAndClearDevice();
  showToast({
    message: i18n.t(
      appleStatus === 'stillLinked' ? 'settings.deletion.finishedExceptApple' : 'settings.deletion.finished',
    ),
  });
}
