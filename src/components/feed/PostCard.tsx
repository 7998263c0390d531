import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { StyleSheet, View } from 'react-native';

import { getPostPath } from '@/hooks/feed/postActions';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsUploadPending } from '@/hooks/usePendingWrites';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import type { FeedEntry } from '@/logic/feed/feedEntries';
import { isSelfReported } from '@/logic/feed/postSubjects';
import { HOUR_MS, MINUTE_MS } from '@/logic/time';
import { SPACING } from '@/theme';

import { AchievementCard } from './AchievementCard';
import { PostAuthor } from './PostAuthor';
import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';

const MAX_RELATIVE_AGE_MS = 6 * HOUR_MS;

interface PostCardProps {
  entry: FeedEntry;
  authorName: string;
  currentTimeMs: number;
  hasReacted: boolean;
  onToggleReaction(): void;
  onOpenMenu?(): void;
}

export function PostCard({
  entry,
  authorName,
  currentTimeMs,
  hasReacted,
  onToggleReaction,
  onOpenMenu,
}: PostCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { post, postedAt, otherReactionCount } = entry;
  const isUploadPending = useIsUploadPending(getPostPath(post));
  const reactionCount = otherReactionCount + Number(hasReacted);
  const accessibleName = t('feed.postBy', { name: authorName });

  function describeTime(): string {
    const ageMs = currentTimeMs - postedAt;
    if (isUploadPending) return t('common.waitingForUpload');
    if (ageMs < MINUTE_MS) return t('feed.justNow');
    return ageMs < MAX_RELATIVE_AGE_MS
      ? formatter.formatRelativeTime(postedAt, currentTimeMs)
      : formatter.formatTime(postedAt);
  }

  const caption = joinParts([describeTime(), isSelfReported(post) && t('player.run.selfReported')]);
  const menuButton = onOpenMenu && (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreActionsFor', { name: accessibleName })}
      onPress={onOpenMenu}
      style={styles.menuButton}
    />
  );
  return (
    <View role="article" aria-label={accessibleName} style={styles.post}>
      <AchievementCard
        achievement={post.achievement}
        text={post.text}
        header={<PostAuthor name={authorName} caption={caption} action={menuButton} />}
        action={
          <Chip
            role="checkbox"
            icon={ThumbsUp}
            label={formatter.formatNumber(reactionCount)}
            accessibleName={t('feed.react', { count: reactionCount })}
            isSelected={hasReacted}
            disabled={isUploadPending}
            onPress={onToggleReaction}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { marginBottom: SPACING.md },
  menuButton: { marginVertical: -SPACING.xs, marginRight: -SPACING.sm },
});
