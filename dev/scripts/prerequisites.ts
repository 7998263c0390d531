import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { HOST, PORTS } from '../settings';

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
}

export function checkEmulatorTools(): void {
  if (!findExecutable(['java']))
    throw new Error('Java was not found on PATH. The Firestore emulator needs Java 17 or later.');
  if (!findExecutable(['firebase']))
    throw new Error(
      'The Firebase CLI was not found on PATH. Install it with "npm install -g firebase-tools@14".',
    );
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!executablePath)
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export async function checkPortsFree(names: (keyof typeof PORTS)[]): Promise<void> {
  for (const name of names) {
    const server = createServer().listen(PORTS[name], HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${PORTS[name]} (${name}) is in use. Stop the process that listens on it and try again.`,
      );
    });
    await once(server.close(), 'close');
  }
}
