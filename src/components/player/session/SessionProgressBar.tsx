import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { countSets, type ReportValues } from '@/logic/player/reportValues';
import { type ColorName, createStyles, RADIUS, SPACING, useColors } from '@/theme';

import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Flex';

/** One segment per exercise, filled by its share of sets done. */
export function SessionProgressBar({ exerciseIndex, color }: { exerciseIndex: number; color: ColorName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const exercises = useWatch<ReportValues, 'exerciseResults'>({ name: 'exerciseResults' });
  return (
    <Column gap="xs">
      <Row aria-hidden gap="xs">
        {exercises.map((exercise, index) => {
          const { doneCount, totalCount } = countSets([exercise]);
          return (
            <View key={index} style={styles.segment}>
              <View style={{ width: `${(100 * doneCount) / totalCount}%`, backgroundColor }} />
            </View>
          );
        })}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('player.session.exerciseOf', { number: exerciseIndex + 1, total: exercises.length })}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
