import { TeamAnalysisScreen } from '@/components/analysis/TeamAnalysisScreen';
import { MyProgressScreen } from '@/components/progress/MyProgressScreen';
import { useActiveTeam } from '@/hooks/useActiveTeam';

export default function ProgressRoute() {
  return useActiveTeam().isStaff ? <TeamAnalysisScreen /> : <MyProgressScreen />;
}
