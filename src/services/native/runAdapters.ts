import { Platform } from 'react-native';

import type { AppConfig } from '../config';
import type { RunServices } from '../run';
import { nativeLocationSource } from './locationSource';
import { NativeRouteMap } from './NativeRouteMap';
import { createNativeStepCounter } from './stepCounter';

export function createRunAdapters(config: AppConfig): RunServices {
  return {
    locationSource: nativeLocationSource,
    stepCounter: createNativeStepCounter(),
    // Google Maps crashes without a key.
    RouteMap: Platform.OS === 'ios' || config.hasAndroidMapsKey ? NativeRouteMap : null,
  };
}
