import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  // Exported by the React Native build, but missing from the default typings.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
