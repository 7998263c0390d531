import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { decodeRoute, type EncodedRoute, TRIMMED_DISTANCE_M } from '@/logic/run/route';
import { getServices } from '@/services';
import { useIsOffline } from '@/store/syncState';
import { createStyles, RADIUS, SPACING } from '@/theme';

import { RouteDrawing } from './RouteDrawing';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Flex';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Touchable } from '../../ui/Touchable';

const ASPECT_RATIO = 1.85;
const MAX_HEIGHT = 260;

/** Not `aspectRatio` with `maxHeight`, which makes Yoga narrow the card on a tablet. */
function useCardHeight(): number {
  return Math.min(MAX_HEIGHT, (useWindowDimensions().width - 2 * SPACING.lg) / ASPECT_RATIO);
}

/** Holds the space of a route that has not loaded yet. */
export function RoutePlaceholder() {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useCardHeight();
  if (useIsOffline()) return <Notice icon={CloudOff} message={t('runSummary.route.offline')} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.card, { height }]} />
  );
}

export function RouteCard({ route, isTrimmed }: { route: EncodedRoute; isTrimmed?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useCardHeight();
  const [isExpanded, setIsExpanded] = useState(false);
  const segments = useMemo(() => decodeRoute(route, 0), [route]);
  const { RouteMap } = getServices();
  const RouteView = RouteMap ?? RouteDrawing;

  if (segments.length === 0) {
    const messageKey = isTrimmed ? 'runSummary.route.fullyTrimmed' : 'runSummary.route.empty';
    return <Notice icon={MapPinOff} message={t(messageKey, { meters: TRIMMED_DISTANCE_M })} />;
  }
  return (
    <Column gap="sm">
      <Touchable
        aria-label={t('runSummary.route.expand')}
        onPress={() => setIsExpanded(true)}
        style={[styles.card, { height }]}
      >
        <View style={styles.preview}>
          <RouteView segments={segments} />
        </View>
        <View style={styles.expandIcon}>
          <Icon icon={Maximize2} size={16} />
        </View>
      </Touchable>
      {isTrimmed && (
        <Row>
          <Icon icon={ShieldCheck} size={16} />
          <AppText variant="caption" color="textSecondary" fill>
            {t('runSummary.route.trimmed', { meters: TRIMMED_DISTANCE_M })}
          </AppText>
        </Row>
      )}
      {isExpanded && (
        <FullScreenModal title={t('runSummary.route.title')} onClose={() => setIsExpanded(false)}>
          <Column fill>
            <RouteView segments={segments} isInteractive />
          </Column>
        </FullScreenModal>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  preview: { flex: 1, pointerEvents: 'none' },
  expandIcon: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
