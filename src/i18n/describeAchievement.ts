import type { TFunction } from 'i18next';

import type { Achievement } from '@/logic/model/post';
import { computeRunTotals, isMeasurableDistance } from '@/logic/statistics/runTotals';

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
    case 'run': {
      const { distanceM, movingSec } = achievement;
      const paceSecPerKm = isMeasurableDistance(distanceM) ? achievement.paceSecPerKm : null;
      // An interval run's pace leaves out the rests, so it need not equal time over distance.
      const isOverallPace =
        formatDuration(paceSecPerKm) === formatDuration(computeRunTotals([achievement]).paceSecPerKm);
      return {
        title: achievement.taskTitle ?? t('recorder.freeRun'),
        figures: [
          { value: formatKilometers(distanceM), label: t('feed.figures.kilometers') },
          { value: formatDuration(movingSec), label: t('feed.figures.time') },
          {
            value: formatDuration(paceSecPerKm),
            label: t(`runSummary.figures.${isOverallPace ? 'pace' : 'intervalPace'}`),
          },
        ],
      };
    }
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
