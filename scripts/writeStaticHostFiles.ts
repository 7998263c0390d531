import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { loadProjectEnv } from '@expo/env';
import { getConfig } from 'expo/config';

// Completes a web export with the files that team links need on a static host.

const projectRoot = path.resolve(__dirname, '..');
const outputDirectory = process.argv[2] ?? path.join(projectRoot, 'dist');

loadProjectEnv(projectRoot, { mode: 'production' });
const { ios, android } = getConfig(projectRoot).exp;
const appleTeamId = process.env.APPLE_TEAM_ID;
const certificateFingerprints = process.env.ANDROID_CERTIFICATE_SHA256;

function writeWellKnownFile(fileName: string, content: object): void {
  mkdirSync(path.join(outputDirectory, '.well-known'), { recursive: true });
  writeFileSync(path.join(outputDirectory, '.well-known', fileName), JSON.stringify(content, null, 2));
}

// A host without a rewrite rule answers /join/<code> with its not-found page.
copyFileSync(path.join(outputDirectory, 'index.html'), path.join(outputDirectory, '404.html'));

if (appleTeamId) {
  const details = [{ appIDs: [`${appleTeamId}.${ios?.bundleIdentifier}`], components: [{ '/': '/join/*' }] }];
  writeWellKnownFile('apple-app-site-association', { applinks: { details } });
} else {
  console.warn('APPLE_TEAM_ID is not set, so team links will not open the iOS app.');
}

if (certificateFingerprints) {
  const target = {
    namespace: 'android_app',
    package_name: android?.package,
    sha256_cert_fingerprints: certificateFingerprints.split(','),
  };
  writeWellKnownFile('assetlinks.json', [
    { relation: ['delegate_permission/common.handle_all_urls'], target },
  ]);
} else {
  console.warn('ANDROID_CERTIFICATE_SHA256 is not set, so team links will not open the Android app.');
}
