import { useLocalSearchParams } from 'expo-router';

import { TaskDetailScreen } from '@/components/player/TaskDetailScreen';

export default function TaskDetailRoute() {
  const { assignmentId } = useLocalSearchParams<{ assignmentId: string }>();
  return <TaskDetailScreen key={assignmentId} assignmentId={assignmentId} />;
}
