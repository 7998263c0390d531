import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const applicationId = process.env.APPLICATION_ID ?? 'app.homestretch';
const linkHost = process.env.EXPO_PUBLIC_LINK_ORIGIN && new URL(process.env.EXPO_PUBLIC_LINK_ORIGIN).host;

const config: ExpoConfig = {
  name: 'Homestretch',
  slug: 'homestretch',
  description: 'Your team’s training, between practices.',
  version,
  scheme: ['homestretch', applicationId],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#F5C242',
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join' }],
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: '#0C0B0A' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FAF6EE',
        dark: { backgroundColor: '#0C0B0A' },
      },
    ],
  ],
};

export default config;
