import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { useReviewerName } from '@/hooks/player/useReviewerName';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

interface ReviewCardProps {
  review: NonNullable<Assignment['latestReview']>;
  currentTimeMs: number;
}

export function ReviewCard({ review: { authorId, text, createdAt }, currentTimeMs }: ReviewCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = useReviewerName(authorId);
  return (
    <Card stripColor="accent">
      <Row gap="md">
        <Avatar name={name} />
        <Column fill gap="none">
          <AppText variant="bodyBold">{t(text ? 'player.replyFrom' : 'player.seenBy', { name })}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatter.formatDayAndTime(createdAt, currentTimeMs)}
          </AppText>
        </Column>
        {text === '' && <Icon icon={ThumbsUp} color="accent" />}
      </Row>
      {text !== '' && <AppText selectable>{text}</AppText>}
    </Card>
  );
}
