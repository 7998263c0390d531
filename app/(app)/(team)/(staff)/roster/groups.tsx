import { GroupsScreen } from '@/components/teams/GroupsScreen';

export default function GroupsRoute() {
  return <GroupsScreen />;
}
