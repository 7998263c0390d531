import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

import { ignoreError } from '@/logic/async';

import { LAUNCH_USER_KEY, PANEL_HIDDEN_KEY } from './storageKeys';

export const DEVICE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  colorScheme: 'dark',
} satisfies BrowserContextOptions;

/** Makes the dev entry hide its panel and, with a `userId`, sign in as that user. */
export function createStorageState(origin: string, userId?: string) {
  const localStorage = [
    { name: PANEL_HIDDEN_KEY, value: 'true' },
    ...(userId ? [{ name: LAUNCH_USER_KEY, value: userId }] : []),
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/**
 * Returns a function that closes `context` and ends the Firestore channels that it opened. The emulator
 * keeps serving the listeners of a closed page, which would slow down every later write.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<void> {
  const urlsBySessionId = new Map<string, URL>();
  context.on('request', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    if (sessionId && request.method() === 'GET') urlsBySessionId.set(sessionId, url);
  });
  return async function closeContext() {
    await context.close();
    for (const url of urlsBySessionId.values()) {
      url.searchParams.set('TYPE', 'terminate');
      // The emulator can drop the connection instead of answering.
      await fetch(url).catch(ignoreError);
    }
  };
}
