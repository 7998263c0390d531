import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';

import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedRunId } from '@/store/liveRun';

import { Notice } from '../ui/Notice';

/** Leads to the assignment's unsaved run. It renders nothing when there is none. */
export function UnsavedRunNotice({ assignmentId }: { assignmentId: string }) {
  const { t } = useTranslation();
  const runId = useUnsavedRunId(assignmentId);
  if (!runId) return null;
  return (
    <Notice
      icon={Route}
      title={t('runSummary.unsaved.title')}
      message={t('runSummary.unsaved.message')}
      action={{ label: t('runSummary.unsaved.action'), onPress: () => router.navigate(`/runs/${runId}`) }}
    />
  );
}
