import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';

import type { Achievement } from '@/logic/model/post';
import type { ColorName } from '@/theme';

import { ICON_BY_KIND } from '../task/kindIcons';
import type { IconComponent } from '../ui/Icon';

export const STREAK_APPEARANCE = { icon: Flame, color: 'late' } as const;

export function getAchievementAppearance(achievement: Achievement): {
  icon: IconComponent;
  color: ColorName;
} {
  if (achievement.type === 'personalBest') return { icon: Trophy, color: 'accent' };
  if (achievement.type === 'streak') return STREAK_APPEARANCE;
  const kind = achievement.type === 'task' ? achievement.kind : 'run';
  return { icon: ICON_BY_KIND[kind], color: kind };
}
