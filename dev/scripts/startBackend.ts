import { createInterface } from 'node:readline';

import { startInboxServer } from '../server/inboxServer';
import { FUNCTIONS_URL, HOST, PORTS, PROJECT_ID } from '../settings';
import { checkEmulatorTools, checkPortsFree } from './prerequisites';
import { exitScript, runProcess, startProcess } from './processes';

const BUNDLE_ARGS = [
  'run',
  '-s',
  'bundle',
  '-w',
  'functions',
  '--',
  '../dev/functions/index.ts',
  '--outfile=../dev/functions/lib/index.js',
];
const CORE_CALLABLES = ['requestCode', 'verifyCode', 'createTeam', 'saveTask'];
const RECENT_LINE_COUNT = 20;

function startEmulators(): Promise<void> {
  const child = startProcess(
    'firebase',
    [
      'emulators:start',
      '--config',
      'firebase.dev.json',
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
    ],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      // The emulator starts one process per concurrent invocation.
      env: { NODE_ENV: 'development', FUNCTIONS_EMULATOR_PARALLEL: '4', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    },
  );
  let recentLines: string[] = [];
  const exitWithOutput = () =>
    void exitScript(1, `The Firebase emulators failed:\n${recentLines.join('\n')}`);
  child.on('exit', exitWithOutput);
  return new Promise((resolve) => {
    createInterface({ input: child.stdout! }).on('line', (line) => {
      recentLines = [...recentLines.slice(-RECENT_LINE_COUNT), line];
      // A function's own output starts with ">". The full log is in firebase-debug.log.
      if (/^\S*>.*(ERROR|WARNING|Error)|Failed to load function/.test(line)) console.error(line);
      if (line.includes('All emulators ready')) resolve();
    });
  });
}

/** Starts the Auth, Firestore and Functions emulators and the inbox server. */
export async function startBackend(): Promise<void> {
  checkEmulatorTools();
  await checkPortsFree(['auth', 'firestore', 'functions', 'hub', 'smtp', 'devServer']);
  console.log('Starting the Firebase emulators…');
  await runProcess('npm', BUNDLE_ARGS);
  await Promise.all([startInboxServer(), startEmulators()]);
}

export function watchFunctions(): void {
  startProcess('npm', [...BUNDLE_ARGS, '--watch=forever']);
}

/** A function's first call starts its process, which takes seconds. An empty input is refused right after that. */
export async function warmFunctions(): Promise<void> {
  for (const name of CORE_CALLABLES) {
    await fetch(`${FUNCTIONS_URL}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"data":null}',
    });
  }
}

/** For bulk writes whose handlers the caller runs itself. */
export async function runWithoutTriggers<Result>(operation: () => Promise<Result>): Promise<Result> {
  const setTriggerState = (state: 'enable' | 'disable') =>
    fetch(`http://${HOST}:${PORTS.hub}/functions/${state}BackgroundTriggers`, { method: 'PUT' });
  await setTriggerState('disable');
  try {
    return await operation();
  } finally {
    await setTriggerState('enable');
  }
}
