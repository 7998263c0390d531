import { StaffTasksScreen } from '@/components/planner/StaffTasksScreen';
import { PlayerTasksScreen } from '@/components/player/PlayerTasksScreen';
import { useActiveTeam } from '@/hooks/useActiveTeam';

export default function TasksRoute() {
  return useActiveTeam().isStaff ? <StaffTasksScreen /> : <PlayerTasksScreen />;
}
