import { router, usePathname } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import { computeLiveMetrics } from '@/logic/run/liveMetrics';
import { useLiveRunState } from '@/store/liveRun';
import { createStyles, getTint, LAYOUT, SPACING } from '@/theme';

import { getLiveRunHref } from './navigation';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Leads back to an active or unsaved run. Not a `Notice`, whose live region would be read out every second. */
export function RecordingBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const pathname = usePathname();
  const run = useLiveRunState((state) => state.run);
  if (!run || pathname === getLiveRunHref(run)) return null;

  const { status } = run.state;
  const { elapsedSec, distanceM } = computeLiveMetrics(run.state);
  const distance = formatter.formatDistance(distanceM);
  return (
    <Touchable onPress={() => router.navigate(getLiveRunHref(run))} style={styles.banner}>
      <Icon icon={Footprints} color="run" size={16} />
      <AppText variant="caption" fill>
        {status === 'finished'
          ? t('recorder.banner.unsaved', { distance })
          : joinParts([t(`recorder.statuses.${status}`), formatter.formatDuration(elapsedSec), distance])}
      </AppText>
      <AppText variant="bodyBold" color="run">
        {t(status === 'finished' ? 'recorder.banner.review' : 'recorder.banner.open')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: getTint(colors.run),
  },
}));
