import { greatest } from 'd3-array';
import isEqual from 'fast-deep-equal';
import {
  type DocumentData,
  type DocumentSnapshot,
  FieldPath,
  FieldValue,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Assignment } from '@/logic/model/assignment';
import { type Completion, completionSchema } from '@/logic/model/completion';
import { reviewSchema } from '@/logic/model/review';
import { pickChangedFields } from '@/logic/objects';
import { createPlayerResult, deriveAssignment } from '@/logic/status';

import type { ServerContext } from '../context';
import { getTeamCollection } from '../documents';
import { requestReminderCheck } from '../notifications/reminderChecks';

/** Rules cannot check nested results. A completion whose results are malformed counts as a plain "Mark done". */
function parseCompletion(data: Record<string, unknown> | undefined): Completion | null {
  if (!data) return null;
  return (
    completionSchema.safeParse(data).data ??
    completionSchema.safeParse({ ...data, exerciseResults: [], runResult: null }).data ??
    null
  );
}

function findLatestReview(
  reviews: QueryDocumentSnapshot[],
  { updateTime: completionTime }: DocumentSnapshot,
): Assignment['latestReview'] {
  const snapshot = greatest(reviews, ({ updateTime }) => updateTime.valueOf());
  const review = snapshot && reviewSchema.safeParse(snapshot.data()).data;
  if (!review) return null;
  const isCurrent = !completionTime || snapshot.updateTime >= completionTime;
  return { authorId: review.authorId, text: review.text, createdAt: review.createdAt, isCurrent };
}

/** Writes the fields that differ from `storedAssignment`, and the player's entry in the occurrence if it differs. */
export function writeAssignment(
  context: ServerContext,
  transaction: Transaction,
  assignment: Assignment,
  storedAssignment: Assignment,
): void {
  const { id, teamId, occurrenceId, playerId } = assignment;
  const changedFields = pickChangedFields(assignment, storedAssignment);
  if (Object.keys(changedFields).length === 0) return;
  transaction.update(getTeamCollection(context, teamId, 'assignments').doc(id), changedFields);
  requestReminderCheck(context, transaction, assignment);

  const result = createPlayerResult(assignment);
  if (isEqual(result, createPlayerResult(storedAssignment))) return;
  // Reading the occurrence would make all completions of one task contend for its lock.
  const occurrenceRef = getTeamCollection(context, teamId, 'occurrences').doc(occurrenceId);
  const entryPath = new FieldPath('resultsByPlayerId', playerId);
  const isLateUpload = (changedFields.uploadedAt ?? 0) > assignment.dueAt;
  const lateUploadField = isLateUpload ? ['lateUploadAt', assignment.uploadedAt] : [];
  if (result) transaction.update(occurrenceRef, entryPath, result, 'cancelledAt', null, ...lateUploadField);
  else transaction.update(occurrenceRef, entryPath, FieldValue.delete());
}

type AssignmentChange = (
  assignment: Assignment,
  transaction: Transaction,
) => Assignment | Promise<Assignment>;

/**
 * Applies `changeAssignment`, derives the assignment from its current completion and reviews, and
 * updates the player's entry in the occurrence. Resolves to undefined if the assignment does not exist.
 */
export function syncAssignment(
  context: ServerContext,
  teamId: string,
  assignmentId: string,
  changeAssignment: AssignmentChange = (assignment) => assignment,
  hasChangedReviews = false,
): Promise<Assignment | undefined> {
  const { firestore, currentTimeMs } = context;
  const assignmentRef = getTeamCollection(context, teamId, 'assignments').doc(assignmentId);
  return firestore.runTransaction(async (transaction) => {
    const [assignmentSnapshot, completionSnapshot] = await transaction.getAll<DocumentData, DocumentData>(
      assignmentRef,
      getTeamCollection(context, teamId, 'completions').doc(assignmentId),
    );
    const storedAssignment = assignmentSnapshot?.data() as Assignment | undefined;
    if (!storedAssignment || !completionSnapshot) return undefined;
    const reviewQuery = getTeamCollection(context, teamId, 'reviews').where(
      'assignmentId',
      '==',
      assignmentId,
    );
    const reviews =
      hasChangedReviews || storedAssignment.latestReview ? (await transaction.get(reviewQuery)).docs : [];

    const receivedAt = Math.min(
      Math.floor(completionSnapshot.updateTime?.toMillis() ?? Infinity),
      currentTimeMs,
    );
    const assignment = {
      ...deriveAssignment(
        await changeAssignment(storedAssignment, transaction),
        parseCompletion(completionSnapshot.data()),
        currentTimeMs,
        receivedAt,
      ),
      latestReview: findLatestReview(reviews, completionSnapshot),
    };
    writeAssignment(context, transaction, assignment, storedAssignment);
    return assignment;
  });
}

/** For an assignment that may have received its first review, which `syncAssignment` does not look for. */
export function syncReviews(context: ServerContext, teamId: string, assignmentId: string) {
  return syncAssignment(context, teamId, assignmentId, undefined, true);
}
