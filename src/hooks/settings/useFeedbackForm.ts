import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { describeIssue } from '@/i18n/validation';
import {
  type Feedback,
  FEEDBACK_RATE_LIMIT,
  type FeedbackForm,
  feedbackFormSchema,
  getFeedbackPath,
} from '@/logic/account/feedback';
import { getServices } from '@/services';
import { showToast } from '@/store/overlays';
import { enqueueUpload } from '@/store/session';
import { useIsOffline } from '@/store/syncState';

import { useCurrentUser } from '../useCurrentUser';
import { useDraftAccess } from '../useDraft';
import { useTranslation } from '../useTranslation';

export function useFeedbackForm(onQueued: () => void) {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const isOffline = useIsOffline();
  const { readDraft, writeDraft } = useDraftAccess<FeedbackForm>('feedback');
  const sendTimes = useDraftAccess<number[]>('feedbackSendTimes');
  const [feedbackId] = useState(randomUUID);
  const { control, handleSubmit, setError, subscribe } = useForm<FeedbackForm>({
    resolver: zodResolver(feedbackFormSchema, { error: describeIssue }),
    defaultValues: readDraft() ?? { topic: 'problem', body: '' },
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => writeDraft(values) }),
    [subscribe, writeDraft],
  );

  async function queueFeedback(values: FeedbackForm): Promise<void> {
    const createdAt = Date.now();
    // The server enforces the limit, but cannot answer a queued write.
    const { maxCount, windowMs } = FEEDBACK_RATE_LIMIT;
    const recentTimes = (sendTimes.readDraft() ?? []).filter((timeMs) => timeMs > createdAt - windowMs);
    if (recentTimes.length >= maxCount)
      return setError('body', { message: t('settings.feedback.rateLimited', { maxCount }) });

    const path = getFeedbackPath(feedbackId);
    const appVersion = getServices().installedApp.version;
    const data: Feedback = { ...values, id: feedbackId, userId, appVersion, createdAt };
    await enqueueUpload({
      clientId: path,
      label: t('settings.feedback.title'),
      writes: [{ type: 'set', path, data }],
    });
    sendTimes.writeDraft([...recentTimes, createdAt]);
    writeDraft(undefined);
    showToast({ message: t(isOffline ? 'settings.feedback.queued' : 'settings.feedback.sent') });
    onQueued();
  }

  return { control, submitFeedback: () => handleSubmit(queueFeedback)() };
}
