import { useLocalSearchParams } from 'expo-router';

import { RecorderScreen } from '@/components/run/recorder/RecorderScreen';

export default function RecorderRoute() {
  const { assignmentId } = useLocalSearchParams<{ assignmentId?: string }>();
  return <RecorderScreen assignmentId={assignmentId} />;
}
