import { CreateTeamScreen } from '@/components/teams/CreateTeamScreen';

export default function CreateTeamRoute() {
  return <CreateTeamScreen />;
}
