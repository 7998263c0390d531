import { defineConfig } from '@playwright/test';

import { DEVICE_OPTIONS } from './dev/browserDevice';
import { getLaunchOptions } from './dev/scripts/chromium';
import { PORTS } from './dev/settings';

/** E2E_APP_URL points the tests at a running `npm run dev` instead of the export in dev/dist. */
const appUrl = process.env.E2E_APP_URL;

export default defineConfig({
  testDir: 'test/e2e',
  tsconfig: './tsconfig.json',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: appUrl ?? `http://localhost:${PORTS.exportedApp}`,
    actionTimeout: 30_000,
    ...DEVICE_OPTIONS,
    launchOptions: getLaunchOptions(),
  },
  webServer: appUrl ? undefined : { command: 'tsx dev/scripts/serveExport.ts', port: PORTS.exportedApp },
});
