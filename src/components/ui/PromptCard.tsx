import X from 'lucide-react-native/icons/x';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/theme';

import { Button, type ButtonProps, IconButton } from './Button';
import { Card } from './Card';
import { Row } from './Flex';
import { type IconComponent, IconTile } from './Icon';
import { ListRow } from './ListRow';

const MIN_WIDTH_WITH_ICON = 375;

interface PromptCardProps {
  icon: IconComponent;
  color?: ColorName;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'accessibleName' | 'onPress'>;
  dismissLabel: string;
  onDismiss(): void;
}

/** A one-row suggestion with an action and a dismiss button. */
export function PromptCard({
  icon,
  color,
  title,
  message,
  action,
  dismissLabel,
  onDismiss,
}: PromptCardProps) {
  const isIconVisible = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
  return (
    <Card isPadded={false}>
      <ListRow
        leading={isIconVisible && <IconTile icon={icon} color={color} />}
        title={title}
        subtitle={message}
        action={
          <Row gap="none">
            <Button {...action} variant="text" />
            <IconButton icon={X} label={dismissLabel} onPress={onDismiss} />
          </Row>
        }
      />
    </Card>
  );
}
