import type { ComponentType } from 'react';

import type { PhonePlatform } from '@/logic/account/appVersion';
import type { NotificationContent, NotificationText } from '@/logic/notifications/content';

import type { ProviderCredential, Unsubscribe } from './backend';

export interface CrashReporter {
  /** Never throws. */
  reportError(error: unknown): void;
}

export interface PushGateway {
  /** The transport that the token belongs to; null where push is unavailable. */
  platform: PhonePlatform | null;
  /** Resolves to the device's token, or to null if registration fails. Shows no permission dialog. */
  register(): Promise<string | null>;
  /** Invalidates the device's token. Rejects if that is not possible now, as when offline. */
  unregister(): Promise<void>;
  /** Reports the messages that arrive in the foreground, which the system does not display. */
  onReceive(listener: (message: NotificationText & { data: unknown }) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface LocalAlarm extends NotificationContent {
  id: string;
  fireAt: number;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  showNotification(content: NotificationContent): Promise<void>;
  /** Makes `alarms` the only pending ones. Beyond the platform's limit, the earliest are kept. */
  replaceAlarms(alarms: readonly LocalAlarm[]): Promise<void>;
  /** Removes every pending alarm and every displayed notification. */
  clearNotifications(): Promise<void>;
  /** Reports the data of each tapped notification once, including the one that launched the app. */
  observeTaps(listener: (data: unknown) => void): Unsubscribe;
}

export interface SocialProvider {
  /** Resolves to null if the user cancels. */
  requestCredential(): Promise<ProviderCredential | null>;
}

/** A provider is null where it is unconfigured or unsupported. */
export interface SocialSignIn {
  google: SocialProvider | null;
  /** Apple's guidelines require its own button. */
  apple: (SocialProvider & { Button: ComponentType<{ onPress(): void }> }) | null;
}

export interface InstalledApp {
  version: string;
  /** null in a browser, which loads the latest version by itself. */
  platform: PhonePlatform | null;
}

/** Device capabilities for crash reports, social sign-in and notifications. */
export interface AccountServices {
  crashReporter: CrashReporter;
  pushGateway: PushGateway;
  notificationScheduler: NotificationScheduler;
  socialSignIn: SocialSignIn;
  installedApp: InstalledApp;
}
