import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { EXPORT_ARGS, ROOT_DIRECTORY, runProcess } from './processes';

/** Exports the production entry with the placeholder configuration of .env.example. */
export async function exportProductionApp(outputDirectory: string, exportArgs: string[]): Promise<void> {
  const env = {
    ...process.env,
    ...parseEnv(readFileSync(path.join(ROOT_DIRECTORY, '.env.example'), 'utf8')),
    APPLE_TEAM_ID: 'EXAMPLE123',
    ANDROID_CERTIFICATE_SHA256: '00:11',
  };
  await runProcess('expo', [...EXPORT_ARGS, '--output-dir', outputDirectory, ...exportArgs], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await runProcess('tsx', ['scripts/writeStaticHostFiles.ts', outputDirectory], { env });
}
