import { AbsencesScreen } from '@/components/teams/AbsencesScreen';

export default function AbsencesRoute() {
  return <AbsencesScreen />;
}
