import { useWindowDimensions } from 'react-native';

import { LAYOUT } from '@/theme';

/** True when the sidebar replaces the tab bar. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= LAYOUT.wideBreakpoint;
}
