import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { DisplayStatus } from '@/logic/model/assignment';
import { getTint, RADIUS, useColors } from '@/theme';

import { ICON_BY_STATUS } from '../task/StatusPill';
import { Icon } from '../ui/Icon';

interface StatusCellProps {
  /** Undefined where the player has no assignment. */
  status: DisplayStatus | undefined;
  size?: number;
  /** Defaults to the status in words. */
  accessibleName?: string;
}

/** A status symbol on its tint, for a grid of players and dates. Not a control. */
export function StatusCell({ status, size = 28, accessibleName }: StatusCellProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName ?? (status ? t(`common.statuses.${status}`) : t('results.notAssigned'))}
      style={[
        styles.cell,
        { width: size, height: size },
        status && { backgroundColor: getTint(colors[status]) },
      ]}
    >
      {status ? (
        <Icon icon={ICON_BY_STATUS[status]} color={status} size={Math.round(size * 0.54)} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors.border }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill },
});
