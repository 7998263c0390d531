import { useLocalSearchParams } from 'expo-router';

import { InviteScreen } from '@/components/teams/InviteScreen';

export default function InviteRoute() {
  const { isNewTeam } = useLocalSearchParams<{ isNewTeam?: string }>();
  return <InviteScreen isNewTeam={isNewTeam === '1'} />;
}
