import { useLocalSearchParams } from 'expo-router';

import { TaskResultsScreen } from '@/components/results/TaskResultsScreen';

export default function TaskResultsRoute() {
  const { occurrenceId, playerId } = useLocalSearchParams<{ occurrenceId: string; playerId?: string }>();
  return <TaskResultsScreen occurrenceId={occurrenceId} initialPlayerId={playerId} />;
}
