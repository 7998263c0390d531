import { Redirect } from 'expo-router';

import { AppStack } from '@/components/shell/AppStack';
import { useActiveTeam } from '@/hooks/useActiveTeam';

export default function PlayerLayout() {
  return useActiveTeam().isStaff ? <Redirect href="/" /> : <AppStack />;
}
