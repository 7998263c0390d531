import type { ComponentType } from 'react';

import type { GpsFix, StepSample } from '@/logic/run/events';
import type { Position } from '@/logic/run/geodesy';

import type { Unsubscribe } from './backend';

export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'servicesOff';
export type BackgroundAccess = 'granted' | 'undetermined' | 'denied' | 'unavailable';
export type StepAccess = 'granted' | 'denied' | 'unavailable';

/** `request` shows the system's prompt where it is still possible; `read` never does. */
export type AccessMode = 'request' | 'read';

/** Resolves once the fixes are stored. Calls can overlap, repeat and arrive late. */
export type FixHandler = (fixes: GpsFix[]) => Promise<void>;

export interface LocationSource {
  checkAccess(mode: AccessMode): Promise<LocationAccess>;
  checkBackgroundAccess(mode: AccessMode): Promise<BackgroundAccess>;
  /** null in a browser, whose site settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
  /** The clock that fixes are stamped with. */
  getCurrentTimeMs(): number;
  /** Foreground fixes, to show the signal quality before a run. */
  observeFixes(listener: (fix: GpsFix) => void): Unsubscribe;
  /** Names the receiver of updates that an earlier process started. */
  defineBackgroundTask(handleFixes: FixHandler): void;
  /** Call it in the foreground. Android shows `notification` for as long as updates run. */
  startUpdates(handleFixes: FixHandler, notification: { title: string; body: string }): Promise<void>;
  stopUpdates(): Promise<void>;
  hasStartedUpdates(): Promise<boolean>;
}

/** Without access, a step counter returns no readings. */
export interface StepCounter {
  checkAccess(mode: AccessMode): Promise<StepAccess>;
  startCounting(): void;
  stopCounting(): void;
  /** The readings since the previous call, oldest first. It can repeat earlier ones. */
  readSamples(startedAt: number, currentTimeMs: number): Promise<StepSample[]>;
  /** A reading for each of the ascending `timesMs`; null where the device keeps no history. */
  readHistory(timesMs: readonly number[]): Promise<StepSample[] | null>;
}

export interface RouteMapProps {
  /** At least one, and none empty. */
  segments: readonly (readonly Position[])[];
  isInteractive?: boolean;
}

/** Device capabilities of the run recorder. */
export interface RunServices {
  locationSource: LocationSource;
  stepCounter: StepCounter;
  /** Fills its parent. null where there is no map, and the route is drawn on its own. */
  RouteMap: ComponentType<RouteMapProps> | null;
}
