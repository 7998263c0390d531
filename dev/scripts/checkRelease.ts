import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CALLABLES, JOBS, TRIGGER_GROUPS } from '@functions/handlers';

import { exportProductionApp } from './exportProductionApp';
import { ROOT_DIRECTORY, runProcess, runScript } from './processes';
import { PROJECT_ID } from '../settings';

const PLATFORMS = ['ios', 'android', 'web'];
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function assertNoDevelopmentCode(bundleName: string, bundle: string, sourcePaths: string[]): void {
  assert.ok(
    sourcePaths.some((sourcePath) => /^[./]*src\/logic\//.test(sourcePath)),
    `${bundleName} lists no source under src/logic`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => /^[./]*(dev|test)\//.test(sourcePath)),
    [],
    `${bundleName} contains development sources`,
  );
  assert.ok(!bundle.includes(PROJECT_ID), `${bundleName} contains the emulator project id`);
}

async function checkAppExports(outputDirectory: string): Promise<void> {
  await exportProductionApp(outputDirectory, [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  for (const platform of PLATFORMS) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const readFiles = (pattern: RegExp) =>
      readdirSync(directory)
        .filter((name) => pattern.test(name))
        .map((name) => readFileSync(path.join(directory, name), 'utf8'));
    assertNoDevelopmentCode(
      `The ${platform} export`,
      readFiles(/\.(js|hbc)$/).join(),
      readFiles(/\.map$/).flatMap((sourceMap) => JSON.parse(sourceMap).sources),
    );
  }
  const expectedContents = {
    '404.html': /_expo\/static/,
    '.well-known/apple-app-site-association': /\/join\/\*/,
    '.well-known/assetlinks.json': /android_app/,
  };
  for (const [fileName, pattern] of Object.entries(expectedContents))
    assert.match(readFileSync(path.join(outputDirectory, fileName), 'utf8'), pattern);
}

/** Installs and loads the deploy directory outside the repository, as Cloud Functions does. */
async function checkFunctions(deployDirectory: string): Promise<void> {
  await runProcess('npm', ['run', '-s', 'build:functions']);
  for (const name of ['package.json', 'lib'])
    cpSync(path.join(ROOT_DIRECTORY, 'functions', name), path.join(deployDirectory, name), {
      recursive: true,
    });
  const bundle = readFileSync(path.join(deployDirectory, 'lib/index.js'), 'utf8');
  assertNoDevelopmentCode(
    'The functions bundle',
    bundle,
    [...bundle.matchAll(/^\/\/ (\S+)$/gm)].map(([, sourcePath = '']) => sourcePath),
  );

  const expectedNames = JSON.stringify(Object.keys({ ...CALLABLES, ...TRIGGER_GROUPS, ...JOBS }));
  const options = { cwd: deployDirectory, env: { ...process.env, GCLOUD_PROJECT: PROJECT_ID } };
  await runProcess('npm', ['install', '--omit=dev', '--ignore-scripts', '--loglevel=error'], options);
  await runProcess(
    'node',
    ['--eval', `assert.deepEqual(Object.keys(require('./')), ${expectedNames})`],
    options,
  );
}

runScript(async () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'homestretch-'));
  try {
    await checkFunctions(path.join(temporaryDirectory, 'functions'));
    await checkAppExports(path.join(ROOT_DIRECTORY, '.cache/release'));
    console.log('The functions and the iOS, Android and web exports build and hold no development code.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
});
