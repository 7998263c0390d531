import { router, usePathname } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { computeLiveMetrics } from '@/logic/run/liveMetrics';
import { useLiveRunState } from '@/store/liveRun';

import { getLiveRunHref } from './navigation';
import { Notice } from '../ui/Notice';

/** Leads from any other screen back to an active or unsaved run. */
export function RecordingBanner() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pathname = usePathname();
  const run = useLiveRunState((state) => state.run);
  if (!run || pathname === getLiveRunHref(run)) return null;

  const { status } = run.state;
  const { elapsedSec, distanceM } = computeLiveMetrics(run.state);
  const distance = formatter.formatDistance(distanceM);
  const duration = formatter.formatDuration(elapsedSec);
  return (
    <Notice
      isBanner
      severity={status === 'recording' ? 'info' : 'warning'}
      icon={Footprints}
      message={
        status === 'finished'
          ? t('recorder.banner.unsaved', { distance })
          : t('recorder.banner.active', { status: t(`recorder.statuses.${status}`), duration, distance })
      }
      action={{
        label: t(status === 'finished' ? 'recorder.banner.review' : 'recorder.banner.open'),
        onPress: () => router.navigate(getLiveRunHref(run)),
      }}
    />
  );
}
