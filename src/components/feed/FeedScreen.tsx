import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import { removePost } from '@/hooks/feed/postActions';
import { useFeed } from '@/hooks/feed/useFeed';
import { useOwnReactions } from '@/hooks/feed/useOwnReactions';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatter } from '@/hooks/useFormatter';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import type { FeedEntry } from '@/logic/feed/feedEntries';
import { requestConfirmation, showError, showToast } from '@/store/overlays';

import { PostCard } from './PostCard';
import { ShareButton } from './ShareButton';
import { SharePictureSheet } from './SharePictureSheet';
import { ListScreen } from '../shell/ListScreen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Flex';
import { MenuSheet } from '../ui/MenuSheet';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SectionLabel } from '../ui/Section';

export function FeedScreen() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTimeMs = useCurrentTime();
  const { userId, isStaff } = useActiveTeam();
  const { displayName } = useCurrentUser();
  const { data: roster } = useRoster();
  const { result, hasMore, loadMore } = useFeed();
  const { hasReacted, toggleReaction } = useOwnReactions(result.data);
  const [menuEntry, setMenuEntry] = useState<FeedEntry | null>(null);
  const [pictureEntry, setPictureEntry] = useState<FeedEntry | null>(null);
  const entries = result.data ?? [];

  const isOwnEntry = ({ post }: FeedEntry) => post.authorId === userId;
  const getRemovalKey = (entry: FeedEntry) => (isOwnEntry(entry) ? 'feed.delete' : 'feed.remove');
  const getDayTitle = (entry?: FeedEntry) => entry && formatter.formatDay(entry.postedAt, currentTimeMs);

  function getAuthorName(entry: FeedEntry): string {
    if (isOwnEntry(entry)) return displayName;
    return roster?.membershipsByUserId.get(entry.post.authorId)?.displayName ?? t('common.roles.player');
  }

  async function confirmRemoval(entry: FeedEntry): Promise<void> {
    const key = getRemovalKey(entry);
    const isConfirmed = await requestConfirmation({
      title: t(`${key}.title`),
      message: t(`${key}.message`, { name: getAuthorName(entry) }),
      confirmLabel: t(`${key}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePost(entry.post);
    showToast({ message: t(`${key}.success`) });
  }

  function renderEntry(entry: FeedEntry, index: number) {
    const dayTitle = getDayTitle(entry);
    return (
      <Column gap="sm">
        {dayTitle && dayTitle !== getDayTitle(entries[index - 1]) ? <SectionLabel title={dayTitle} /> : null}
        <PostCard
          entry={entry}
          authorName={getAuthorName(entry)}
          currentTimeMs={currentTimeMs}
          hasReacted={hasReacted(entry)}
          onToggleReaction={() => void toggleReaction(entry).catch(showError)}
          onOpenMenu={isStaff || isOwnEntry(entry) ? () => setMenuEntry(entry) : undefined}
        />
      </Column>
    );
  }

  return (
    <>
      <ListScreen
        isTab
        items={entries}
        getItemKey={({ post }) => post.id}
        renderItem={renderEntry}
        onEndReached={loadMore}
        listHeader={
          <>
            <Row>
              <AppText role="heading" variant="title" fill>
                {t('shell.tabs.feed')}
              </AppText>
              {!isStaff && <ShareButton />}
            </Row>
            <QueryBoundary result={result}>
              {({ length }) =>
                length === 0 && (
                  <EmptyState
                    icon={Trophy}
                    title={t('feed.emptyTitle')}
                    message={t(isStaff ? 'feed.emptyMessageStaff' : 'feed.emptyMessagePlayer')}
                  />
                )
              }
            </QueryBoundary>
          </>
        }
        listFooter={hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
      />
      {menuEntry && (
        <MenuSheet
          title={t('feed.postBy', { name: getAuthorName(menuEntry) })}
          onClose={() => setMenuEntry(null)}
          items={[
            { label: t('feed.picture.title'), icon: ImageIcon, onPress: () => setPictureEntry(menuEntry) },
            {
              label: t(`${getRemovalKey(menuEntry)}.action`),
              icon: Trash,
              isDestructive: true,
              onPress: () => confirmRemoval(menuEntry),
            },
          ]}
        />
      )}
      {pictureEntry && (
        <SharePictureSheet
          entry={pictureEntry}
          authorName={getAuthorName(pictureEntry)}
          onClose={() => setPictureEntry(null)}
        />
      )}
    </>
  );
}
