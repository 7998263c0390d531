import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { getFirstName } from '@/logic/text';
import { LAYOUT, SPACING } from '@/theme';

import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';

/** Holds the long date and two pills. */
const MIN_WIDTH_WITH_LONG_DATE = 420;

function getDayPeriod(hour: number) {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** The date and a greeting at the top of Tasks. `accessory` holds pills, beside the date so that a long name has the full width. */
export function Greeting({ accessory }: { accessory?: ReactNode }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTimeMs = useCurrentTime();
  const { displayName } = useCurrentUser();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_LONG_DATE;
  return (
    <Column gap="none">
      <Row wrap gap="none" justify="space-between" style={styles.dateRow}>
        <AppText variant="caption" color="textSecondary">
          {formatter.formatDate(currentTimeMs, accessory && isNarrow ? 'short' : 'long')}
        </AppText>
        <Row gap="xs">{accessory}</Row>
      </Row>
      <AppText role="heading" variant="title">
        {t(`shell.greetings.${getDayPeriod(new Date(currentTimeMs).getHours())}`)}{' '}
        <AppText variant="title" color="accent">
          {getFirstName(displayName)}
        </AppText>
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The row always has the height of the pills' touch targets, which reach into the space around it.
  dateRow: {
    minHeight: LAYOUT.touchTarget,
    alignContent: 'center',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
    zIndex: 1,
  },
});
