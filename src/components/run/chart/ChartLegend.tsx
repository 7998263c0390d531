import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { applyOpacity, createStyles, SPACING } from '@/theme';

import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Flex';

const ENTRIES = [
  { key: 'speed', color: 'run' },
  { key: 'steps', color: 'accent' },
  { key: 'pause', color: 'textSecondary' },
] as const;

export function ChartLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row fill wrap gap="md" style={styles.legend}>
      {ENTRIES.map(({ key, color }) => (
        <Row key={key} gap="xs">
          <View style={styles[key]} />
          <AppText variant="captionBold" color={color}>
            {t(`runSummary.chart.${key}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  legend: { rowGap: 0 },
  speed: { width: 10, height: 2, backgroundColor: colors.run },
  steps: { width: 10, height: 2, borderLeftWidth: 4, borderRightWidth: 4, borderColor: colors.accent },
  pause: { width: SPACING.sm, height: SPACING.md, backgroundColor: applyOpacity(colors.textSecondary, 0.35) },
}));
