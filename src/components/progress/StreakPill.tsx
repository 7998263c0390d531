import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useOwnAssignmentHistory } from '@/hooks/progress/useAssignmentHistory';
import { useTranslation } from '@/hooks/useTranslation';
import { computeStreakLength, MIN_STREAK_LENGTH } from '@/logic/statistics/streak';
import { LAYOUT } from '@/theme';

import { STREAK_APPEARANCE } from '../feed/achievementAppearance';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

/** The player's current streak, if there is one. It opens My Progress. */
export function StreakPill() {
  const { t } = useTranslation();
  const count = computeStreakLength(useOwnAssignmentHistory().result.data ?? []);
  if (count < MIN_STREAK_LENGTH) return null;
  return (
    <Touchable
      aria-label={t('progress.streak', { count })}
      onPress={() => router.navigate('/progress')}
      style={styles.target}
    >
      <Pill {...STREAK_APPEARANCE} label={t('progress.streakShort', { count })} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: LAYOUT.touchTarget, justifyContent: 'center' } });
