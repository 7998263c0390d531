import type { ColorName } from '@/theme';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon, type IconComponent } from '../ui/Icon';

/** A paragraph with an icon as its bullet. */
export function IconLine({ icon, color, text }: { icon: IconComponent; color: ColorName; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon icon={icon} color={color} />
      <AppText fill>{text}</AppText>
    </Row>
  );
}
