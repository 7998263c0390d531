import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { createStorageState, trackFirestoreChannels } from '@dev/browserDevice';

/** Chromium and the Firestore SDK log refused requests and lost connections, which tests cause on purpose. */
const EXPECTED_CONSOLE_ERROR =
  /Failed to load resource|WebSocket connection|Could not reach Cloud Firestore backend/;

/** Opens `path` on a device of its own, signed in as `user` unless that is null. */
type OpenApp = (
  user: { userId: string } | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export const test = baseTest.extend<{ openApp: OpenApp }>({
  async openApp({ browser, baseURL }, provideFixture, testInfo) {
    const contexts: BrowserContext[] = [];
    const closeFunctions: (() => Promise<void>)[] = [];
    const consoleErrors: string[] = [];

    await provideFixture(async (user, path = '/', options = {}) => {
      const context = await browser.newContext({
        storageState: createStorageState(baseURL!, user?.userId),
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
        ...options,
      });
      contexts.push(context);
      closeFunctions.push(trackFirestoreChannels(context));
      context.on('weberror', (error) => consoleErrors.push(String(error.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text()))
          consoleErrors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      const pages = contexts.flatMap((context) => context.pages());
      await Promise.allSettled(
        pages.map((page, index) => page.screenshot({ path: testInfo.outputPath(`page-${index}.png`) })),
      );
    }
    await Promise.all(closeFunctions.map((closeContext) => closeContext()));
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});

export { expect };

/** Screens lower in the stack stay in the page, so text is looked up among visible elements only. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}
