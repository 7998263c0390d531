import { ExpoRoot } from 'expo-router';

// The context is explicit because the dev entry has another project root.
const routeContext = require.context('../app', true, /\.tsx?$/);

export function AppRoot() {
  return <ExpoRoot context={routeContext} />;
}
