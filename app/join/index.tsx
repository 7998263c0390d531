import { JoinCodeScreen } from '@/components/teams/JoinCodeScreen';

export default function JoinCodeRoute() {
  return <JoinCodeScreen />;
}
