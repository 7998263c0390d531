import { TeamPickerScreen } from '@/components/teams/TeamPickerScreen';

export default function TeamPickerRoute() {
  return <TeamPickerScreen />;
}
