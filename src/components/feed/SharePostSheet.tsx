import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { publishPost } from '@/hooks/feed/postActions';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraftAccess } from '@/hooks/useDraft';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeAchievement } from '@/i18n/describeAchievement';
import { describeIssue } from '@/i18n/validation';
import { postSchema, type PostSubject } from '@/logic/model/post';
import { showToast } from '@/store/overlays';
import { useIsOffline } from '@/store/syncState';

import { AchievementCard } from './AchievementCard';
import { PostAuthor } from './PostAuthor';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const formSchema = postSchema.pick({ text: true });

export interface SharePostSheetProps extends PostSubject {
  onClose(): void;
  /** Runs before the post is queued, such as saving the run. If it rejects, nothing is posted. */
  onBeforeShare?(): unknown;
  /** Runs after `onClose` once the post is queued. */
  onShared?(): void;
}

export function SharePostSheet({ onClose, onBeforeShare, onShared, ...subject }: SharePostSheetProps) {
  const { t } = useTranslation();
  const { team, teamId, userId } = useActiveTeam();
  const { displayName } = useCurrentUser();
  const isOffline = useIsOffline();
  const { achievement, runId, assignmentId } = subject;
  const { title } = describeAchievement(achievement, t, useFormatter());
  const [postId] = useState(randomUUID);
  const { readDraft, writeDraft } = useDraftAccess<string>(
    `post:${achievement.type}:${runId ?? assignmentId ?? teamId}`,
  );
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { text: readDraft() ?? '' },
    resolver: zodResolver(formSchema, { error: describeIssue }),
  });

  async function sharePost({ text }: { text: string }): Promise<void> {
    await onBeforeShare?.();
    await publishPost({ ...subject, id: postId, teamId, authorId: userId, text }, title);
    writeDraft(undefined);
    onClose();
    onShared?.();
    showToast({ message: t(isOffline ? 'feed.share.queued' : 'feed.share.posted') });
  }

  return (
    <Sheet
      title={t('feed.share.title')}
      onClose={onClose}
      footer={<Button fill label={t('feed.share.submit')} onPress={handleSubmit(sharePost)} />}
    >
      <AchievementCard
        achievement={achievement}
        header={<PostAuthor name={displayName} caption={team.name} />}
      />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('feed.share.textLabel')}
        hint={t('feed.share.privacyHint')}
        onChangeText={(text) => writeDraft(text || undefined)}
      />
    </Sheet>
  );
}
