import { useLocalSearchParams } from 'expo-router';

import { JoinTeamScreen } from '@/components/teams/JoinTeamScreen';

export default function JoinTeamRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinTeamScreen key={code} codeText={code} />;
}
