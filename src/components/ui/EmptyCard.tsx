import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Flex';
import { type IconComponent, IconTile } from './Icon';

/** The empty state of one section of a screen. */
export function EmptyCard({ icon, message }: { icon: IconComponent; message: string }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} color="textSecondary" />
        <AppText color="textSecondary" fill>
          {message}
        </AppText>
      </Row>
    </Card>
  );
}
