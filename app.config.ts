import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const applicationId = process.env.APPLICATION_ID ?? 'app.homestretch';
const linkHost = process.env.EXPO_PUBLIC_LINK_ORIGIN && new URL(process.env.EXPO_PUBLIC_LINK_ORIGIN).host;

const NOTIFICATION_ICON = './assets/notification-icon.png';

function createPermissionTexts(
  foregroundText: string,
  backgroundText: string,
  motionText: string,
  photoText: string,
) {
  return {
    NSLocationWhenInUseUsageDescription: foregroundText,
    NSLocationAlwaysAndWhenInUseUsageDescription: backgroundText,
    NSLocationAlwaysUsageDescription: backgroundText,
    NSMotionUsageDescription: motionText,
    // "Save Image" in the share sheet requires this key.
    NSPhotoLibraryAddUsageDescription: photoText,
  };
}

const PERMISSION_TEXTS = {
  en: createPermissionTexts(
    'Homestretch uses your location to measure the distance, pace and route of the runs you record.',
    'Homestretch keeps measuring your run and announcing intervals while your screen is locked. It uses your location only while you record.',
    'Homestretch counts your steps for each kilometre and interval of a run.',
    'Homestretch saves the invite or achievement picture you chose to your photos.',
  ),
  de: createPermissionTexts(
    'Homestretch nutzt deinen Standort, um Distanz, Pace und Strecke deiner Läufe zu messen.',
    'Homestretch misst deinen Lauf auch bei gesperrtem Bildschirm und sagt Intervalle an. Dein Standort wird nur während der Aufzeichnung genutzt.',
    'Homestretch zählt deine Schritte für jeden Kilometer und jedes Intervall eines Laufs.',
    'Homestretch sichert das gewählte Bild einer Einladung oder eines Erfolgs in deinen Fotos.',
  ),
};

const config: ExpoConfig = {
  name: 'Homestretch',
  slug: 'homestretch',
  description: 'Your team’s training, between practices.',
  version,
  scheme: ['homestretch', applicationId],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // The audio mode keeps announcements audible under a locked screen.
    infoPlist: { ...PERMISSION_TEXTS.en, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // expo-task-manager delivers fixes through a persisted job, which throws without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SCHEDULE_EXACT_ALARM'],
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
    'expo-apple-authentication',
    'expo-web-browser',
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: '#F5C242', defaultChannel: 'training' }],
    [
      'expo-build-properties',
      {
        android: {
          extraMavenRepos: [path.join(__dirname, 'node_modules/@notifee/react-native/android/libs')],
        },
      },
    ],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY }],
  ],
};

export default config;
