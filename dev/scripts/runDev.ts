import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { seedDatabase } from '../seed/seedDatabase';
import { createDevContext } from '../server/devContext';
import { runJobsRepeatedly } from '../server/jobTimer';
import { PORTS } from '../settings';
import { checkEmulatorTools, checkPortsFree } from './prerequisites';
import { exitScript, ROOT_DIRECTORY, runProcess, runScript } from './processes';
import { runWithoutTriggers, startBackend, warmFunctions, watchFunctions } from './startBackend';

const APP_URL = `http://localhost:${PORTS.app}`;
const POLL_INTERVAL_MS = 500;

/** Resolves once Metro has built the web bundle, so that the printed address opens at once. */
async function startApp(): Promise<void> {
  runProcess('expo', ['start', '--web', '--port', String(PORTS.app)], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
  }).catch((error: unknown) => exitScript(1, error));
  let html: string | undefined;
  while (html === undefined) {
    await setTimeout(POLL_INTERVAL_MS);
    html = await fetch(APP_URL).then(
      (response) => response.text(),
      () => undefined,
    );
  }
  for (const [, bundlePath = ''] of html.matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(APP_URL + bundlePath.replaceAll('&amp;', '&'))).arrayBuffer();
  }
}

async function startSeededBackend(): Promise<void> {
  await startBackend();
  watchFunctions();
  console.log('Seeding the sample team…');
  await runWithoutTriggers(() => seedDatabase(createDevContext()));
  await warmFunctions();
}

runScript(async () => {
  const includesApp = !process.argv.includes('--backend-only');
  checkEmulatorTools();
  if (includesApp) await checkPortsFree(['app']);
  await Promise.all([startSeededBackend(), includesApp && startApp()]);
  console.log(
    includesApp
      ? `\nHomestretch is running at ${APP_URL}\nTest logins and mail are in the dev panel below the app.`
      : '\nThe backend is running.',
  );
  console.log('Press Ctrl+C to stop.');
  await runJobsRepeatedly();
});
