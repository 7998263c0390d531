import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Zap from 'lucide-react-native/icons/zap';

import type { TaskKind } from '@/logic/model/taskContent';

import type { IconComponent } from '../ui/Icon';

export const ICON_BY_KIND: Record<TaskKind, IconComponent> = {
  athletic: Zap,
  run: Footprints,
  cooldown: Snowflake,
  strength: Dumbbell,
  stretching: PersonStanding,
  rehab: HeartPulse,
  other: ClipboardList,
};
