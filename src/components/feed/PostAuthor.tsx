import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Flex';

export function PostAuthor({ name, caption, action }: { name: string; caption: string; action?: ReactNode }) {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column fill gap="none">
        <AppText variant="bodyBold" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </AppText>
      </Column>
      {action}
    </Row>
  );
}
