import { router } from 'expo-router';

import { useOwnAssignmentHistory } from '@/hooks/progress/useAssignmentHistory';
import { useTranslation } from '@/hooks/useTranslation';
import { computeStreakLength, MIN_STREAK_LENGTH } from '@/logic/statistics/streak';

import { STREAK_APPEARANCE } from '../feed/achievementAppearance';
import { PillButton } from '../ui/PillButton';

/** The player's current streak, if there is one. It opens My Progress. */
export function StreakPill() {
  const { t } = useTranslation();
  const count = computeStreakLength(useOwnAssignmentHistory().result.data ?? []);
  if (count < MIN_STREAK_LENGTH) return null;
  return (
    <PillButton
      {...STREAK_APPEARANCE}
      label={t('progress.streakShort', { count })}
      accessibleName={t('progress.streak', { count })}
      onPress={() => router.navigate('/progress')}
    />
  );
}
