import type { ColorName } from '@/theme';

import { type IconComponent, IconTile } from '../ui/Icon';

export function RowIcon(props: { icon: IconComponent; color?: ColorName }) {
  return <IconTile {...props} size={34} />;
}
