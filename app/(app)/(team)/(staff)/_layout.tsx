import { Redirect } from 'expo-router';

import { AppStack } from '@/components/shell/AppStack';
import { useActiveTeam } from '@/hooks/useActiveTeam';

export default function StaffLayout() {
  return useActiveTeam().isStaff ? <AppStack /> : <Redirect href="/" />;
}
