import { Stack } from 'expo-router';

const SCREEN_OPTIONS = { headerShown: false };

/** A stack whose screens draw their own headers. */
export function AppStack() {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}
