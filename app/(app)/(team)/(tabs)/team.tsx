import { RosterScreen } from '@/components/teams/RosterScreen';

export default function RosterRoute() {
  return <RosterScreen />;
}
