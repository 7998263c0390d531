import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

import { useTranslation } from '@/hooks/useTranslation';
import type { DisplayStatus } from '@/logic/model/assignment';

import type { IconComponent } from '../ui/Icon';
import { Pill } from '../ui/Pill';

export const ICON_BY_STATUS: Record<DisplayStatus, IconComponent> = {
  done: Check,
  late: Clock,
  missed: X,
  open: Circle,
  excused: Minus,
};

export function StatusPill({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation();
  return <Pill icon={ICON_BY_STATUS[status]} color={status} label={t(`common.statuses.${status}`)} />;
}
