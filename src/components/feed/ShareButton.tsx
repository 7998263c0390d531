import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import { useOwnPosts } from '@/hooks/feed/useOwnPosts';
import { useShareableSubjects } from '@/hooks/feed/useShareableSubjects';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAchievement } from '@/i18n/describeAchievement';
import { joinParts } from '@/i18n/describeTask';
import { isSubjectShared } from '@/logic/feed/postSubjects';
import type { PostSubject } from '@/logic/model/post';

import { getAchievementAppearance } from './achievementAppearance';
import { SharePostSheet } from './SharePostSheet';
import { Button } from '../ui/Button';
import { EmptyCard } from '../ui/EmptyCard';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../ui/PagedList';
import { Pill } from '../ui/Pill';
import { QueryFallback } from '../ui/QueryBoundary';
import { Sheet } from '../ui/Sheet';

function SubjectList({ onSelect }: { onSelect(subject: PostSubject): void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const currentTimeMs = useCurrentTime();
  const result = useShareableSubjects();
  const { data: ownPosts = [] } = useOwnPosts(result.data ?? []);
  if (!result.data) return <QueryFallback result={result} />;
  if (result.data.length === 0) return <EmptyCard icon={Trophy} message={t('feed.share.pickerEmpty')} />;
  return (
    <PagedList
      items={result.data}
      initialCount={7}
      renderItem={({ subject, reachedAt }, index) => {
        const { achievement } = subject;
        return (
          <ListRow
            key={index}
            title={describeAchievement(achievement, t, formatter).title}
            subtitle={joinParts([
              achievement.type !== 'streak' && formatter.formatDay(reachedAt, currentTimeMs),
              achievement.type === 'run' && formatter.formatDistance(achievement.distanceM),
              achievement.type === 'personalBest' && formatter.formatDuration(achievement.durationSec),
            ])}
            leading={<IconTile {...getAchievementAppearance(achievement)} />}
            {...(isSubjectShared({ subject, reachedAt }, ownPosts)
              ? { trailing: <Pill icon={Check} color="done" label={t('feed.share.shared')} /> }
              : { onPress: () => onSelect(subject) })}
          />
        );
      }}
    />
  );
}

/** Lets a player choose one of their achievements and post it. */
export function ShareButton() {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [subject, setSubject] = useState<PostSubject | null>(null);

  function selectSubject(selectedSubject: PostSubject): void {
    setIsPickerOpen(false);
    setSubject(selectedSubject);
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Send}
        label={t('common.share')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={t('feed.share.pickerTitle')} onClose={() => setIsPickerOpen(false)}>
          <SubjectList onSelect={selectSubject} />
        </Sheet>
      )}
      {subject && <SharePostSheet {...subject} onClose={() => setSubject(null)} />}
    </>
  );
}
