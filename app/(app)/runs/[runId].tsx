import { useLocalSearchParams } from 'expo-router';

import { RunSummaryScreen } from '@/components/run/summary/RunSummaryScreen';

export default function RunSummaryRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return <RunSummaryScreen key={runId} runId={runId} />;
}
