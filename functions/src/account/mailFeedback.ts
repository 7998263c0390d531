import { FEEDBACK_RATE_LIMIT, feedbackSchema, getFeedbackPath } from '@/logic/account/feedback';
import { getErrorReason } from '@/logic/errors';

import { readDocument, readUser } from '../documents';
import type { Trigger } from '../feature';
import { ensureDelivery } from '../notifications/deliverOnce';
import { consumeRateLimit } from '../rateLimit';
import { readAuthRecord } from './authRecord';

/** Feedback beyond the rate limit stays in the database and is not mailed. */
export const mailFeedback: Trigger = {
  document: 'feedback/{feedbackId}',
  async handleEvent(context, { params: { feedbackId = '' }, before }) {
    if (before) return;
    const document = await readDocument(context.firestore.doc(getFeedbackPath(feedbackId)));
    const feedback = feedbackSchema.safeParse(document).data;
    if (!feedback) return;

    const { userId, topic, body, appVersion } = feedback;
    try {
      // Counted once, so that retries during an SMTP outage do not use up the limit.
      await ensureDelivery(context, { key: `feedbackCount:${feedbackId}` }, () =>
        consumeRateLimit(context, FEEDBACK_RATE_LIMIT, userId),
      );
    } catch (error) {
      if (getErrorReason(error) === 'rateLimited') return;
      throw error;
    }

    const [user, authRecord] = await Promise.all([
      readUser(context, userId),
      readAuthRecord(context, userId),
    ]);
    const author = [user?.displayName, authRecord?.email, `user id ${userId}`].filter(Boolean).join(', ');
    await ensureDelivery(context, { key: `feedbackMail:${feedbackId}` }, () =>
      context.mailSender.sendMail({
        to: context.feedbackAddress,
        replyTo: authRecord?.email,
        subject: `Homestretch feedback: ${topic}`,
        text: `${body}\n\nFrom: ${author}\nApp version: ${appVersion}\n`,
      }),
    );
  },
};
