import type { TFunction } from 'i18next';

import type { Achievement } from '@/logic/model/post';

import type { Formatter } from './formatter';

interface AchievementText {
  title: string;
  figures: { value: string; label: string }[];
}

export function describeAchievement(
  achievement: Achievement,
  t: TFunction,
  formatter: Formatter,
): AchievementText {
  const { formatDistance, formatDuration, formatKilometers, formatNumber, formatSeconds } = formatter;
  switch (achievement.type) {
    case 'run':
      return {
        title: achievement.taskTitle ?? t('progress.freeRun'),
        figures: [
          { value: formatKilometers(achievement.distanceM), label: t('feed.figures.kilometers') },
          { value: formatDuration(achievement.movingSec), label: t('feed.figures.time') },
          { value: formatDuration(achievement.paceSecPerKm), label: t('feed.figures.pace') },
        ],
      };
    case 'task':
      return {
        title: achievement.taskTitle,
        figures: [{ value: t('common.statuses.done'), label: t(`task.kinds.${achievement.kind}`) }],
      };
    case 'personalBest': {
      const { distanceM, durationSec, previousDurationSec } = achievement;
      const gainSec = Math.round(previousDurationSec ?? durationSec) - Math.round(durationSec);
      return {
        title: t('feed.newBest', { distance: formatDistance(distanceM) }),
        figures: [
          { value: formatDuration(durationSec), label: t('feed.figures.time') },
          ...(gainSec > 0 ? [{ value: `−${formatSeconds(gainSec)}`, label: t('feed.figures.gain') }] : []),
        ],
      };
    }
    case 'streak':
      return {
        title: t('progress.streak', { count: achievement.streakLength }),
        figures: [{ value: formatNumber(achievement.streakLength), label: t('feed.figures.streak') }],
      };
  }
}
