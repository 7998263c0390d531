import { useLocalSearchParams } from 'expo-router';

import { EditTaskScreen } from '@/components/editor/EditTaskScreen';

export default function EditTaskRoute() {
  const { taskId, localDate } = useLocalSearchParams<{ taskId: string; localDate?: string }>();
  return <EditTaskScreen taskId={taskId} localDate={localDate ?? null} />;
}
