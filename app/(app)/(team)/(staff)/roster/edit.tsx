import { Redirect } from 'expo-router';

import { EditTeamScreen } from '@/components/teams/EditTeamScreen';
import { useActiveTeam } from '@/hooks/useActiveTeam';

export default function EditTeamRoute() {
  return useActiveTeam().isOwner ? <EditTeamScreen /> : <Redirect href="/team" />;
}
