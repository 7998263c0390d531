import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { TOOL_ENVIRONMENT } from '@dev/settings';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

async function runJsonCommand(binaryName, args) {
  const { stdout } = await promisify(execFile)(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin', binaryName),
    [...args, '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        ...TOOL_ENVIRONMENT,
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_ANDROID_MAPS_API_KEY: 'maps-key',
      },
    },
  );
  return JSON.parse(stdout);
}

describe('the generated native configuration', () => {
  let config;
  let infoPlist;
  let manifest;

  beforeAll(async () => {
    config = await runJsonCommand('expo', ['config', '--type', 'introspect']);
    infoPlist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  const listAndroidPermissions = () =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  test('iOS keeps location and audio running in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio']));
  });

  test('iOS asks only for location, motion and saving pictures, in both languages', () => {
    const expectedKeys = [
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ];
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(expectedKeys);
    expect(Object.keys(config.locales.de.ios).sort()).toEqual(expectedKeys);
    expect(infoPlist).toMatchObject(config.locales.en.ios);
  });

  test('Android can run the location task as a foreground service', () => {
    expect(listAndroidPermissions()).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'ACCESS_BACKGROUND_LOCATION',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'RECEIVE_BOOT_COMPLETED',
      ]),
    );
  });

  test('Android declares no microphone, media playback or exact alarms', () => {
    expect(
      listAndroidPermissions().filter((name) =>
        /RECORD_AUDIO|MICROPHONE|MEDIA_PLAYBACK|EXACT_ALARM/.test(name),
      ),
    ).toEqual([]);
    expect(JSON.stringify(manifest.application)).not.toContain('expo.modules.audio');
  });

  test('the Maps key reaches the Android manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });
});

describe('autolinking', () => {
  async function findStepCounter(...args) {
    const { modules } = await runJsonCommand('expo-modules-autolinking', [
      'resolve',
      '--platform',
      'android',
      ...args,
    ]);
    return modules.find(({ packageName }) => packageName === 'step-counter');
  }

  test('Android links the step counter class that the adapter asks for', async () => {
    const [{ sourceDir, modules }] = (await findStepCounter()).projects;
    const sourcePath = path.join(
      sourceDir,
      'src/main/java',
      `${modules[0].classifier.replaceAll('.', '/')}.kt`,
    );
    const declaredNames = [...readFileSync(sourcePath, 'utf8').matchAll(/(?:Name|Function)\("(\w+)"\)/g)].map(
      ([, name]) => name,
    );
    expect(declaredNames).toEqual(['StepCounter', 'startCounting', 'stopCounting', 'drainSamples']);
  });

  test('the step counter can be excluded by name', async () => {
    expect(await findStepCounter('--exclude', 'step-counter')).toBeUndefined();
  });
});
