import { useLocalSearchParams } from 'expo-router';

import { SessionScreen } from '@/components/player/SessionScreen';

export default function SessionRoute() {
  const { assignmentId, exerciseIndex } = useLocalSearchParams<{
    assignmentId: string;
    exerciseIndex?: string;
  }>();
  return (
    <SessionScreen key={assignmentId} assignmentId={assignmentId} exerciseIndex={Number(exerciseIndex)} />
  );
}
