import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { completionSchema } from '@/logic/model/completion';
import { reviewSchema } from '@/logic/model/review';
import { getPainLimit } from '@/logic/results/resultMetrics';

import { runConcurrently } from '../concurrency';
import type { ServerContext } from '../context';
import { getTeamCollection, getTeamRef, readDocument, readDocuments } from '../documents';
import type { Trigger } from '../feature';
import { ensureDelivery } from './deliverOnce';
import { findRecipient, MESSAGE_LIFETIME_MS } from './recipients';

const painReportSchema = completionSchema.pick({ pain: true, undone: true });

/** undefined if the document is missing, malformed or too old for a message about it to be useful. */
async function readRecentDocument<Document>(
  { currentTimeMs }: ServerContext,
  reference: DocumentReference,
  schema: z.ZodType<Document>,
): Promise<Document | undefined> {
  const snapshot = await reference.get();
  const isRecent = (snapshot.updateTime?.toMillis() ?? 0) + MESSAGE_LIFETIME_MS > currentTimeMs;
  return isRecent ? schema.safeParse(snapshot.data()).data : undefined;
}

export const notifyReview: Trigger = {
  document: 'teams/{teamId}/reviews/{reviewId}',
  async handleEvent(context, { params: { teamId = '', reviewId = '' }, after }) {
    if (!context.pushSender || !after) return;
    const reviewRef = getTeamCollection(context, teamId, 'reviews').doc(reviewId);
    const review = await readRecentDocument(context, reviewRef, reviewSchema);
    const recipient = review && (await findRecipient(context, teamId, review.playerId, 'notifyReviews'));
    if (!recipient) return;

    const { assignmentId, authorId, text } = review;
    const [assignment, author] = await Promise.all([
      readDocument(getTeamCollection(context, teamId, 'assignments').doc(assignmentId)),
      readDocument(getTeamCollection(context, teamId, 'memberships').doc(authorId)),
    ]);
    if (!assignment || !author) return;
    await ensureDelivery(context, { key: `review:${teamId}:${reviewId}`, version: text }, () =>
      recipient.sendMessage({
        ...recipient.texts.describeReview(assignment.taskContent, author.displayName, text),
        target: { assignmentId },
      }),
    );
  },
};

export const notifyPainAlert: Trigger = {
  document: 'teams/{teamId}/completions/{assignmentId}',
  async handleEvent(context, { params: { teamId = '', assignmentId = '' }, before, after }) {
    if (!context.pushSender || !after?.pain || after.pain === before?.pain) return;
    const completionRef = getTeamCollection(context, teamId, 'completions').doc(assignmentId);
    const [report, assignment, team] = await Promise.all([
      readRecentDocument(context, completionRef, painReportSchema),
      readDocument(getTeamCollection(context, teamId, 'assignments').doc(assignmentId)),
      readDocument(getTeamRef(context, teamId)),
    ]);
    const pain = report?.undone === false ? (report.pain ?? 0) : 0;
    if (!assignment || !team || pain <= getPainLimit(assignment.taskContent)) return;

    const { occurrenceId, playerId } = assignment;
    const staff = await readDocuments(
      getTeamCollection(context, teamId, 'memberships')
        .where('active', '==', true)
        .where('role', 'in', ['coach', 'assistant']),
    );
    await runConcurrently(staff, async ({ userId }) => {
      const recipient = await findRecipient(context, teamId, userId, 'notifyPainAlerts');
      if (!recipient) return;
      await ensureDelivery(context, { key: `pain:${teamId}:${assignmentId}:${userId}` }, () =>
        recipient.sendMessage({
          ...recipient.texts.describePainAlert(team.name),
          target: { occurrenceId, playerId },
        }),
      );
    });
  },
};
