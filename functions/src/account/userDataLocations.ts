import { FieldPath, FieldValue, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { removeUserFromOccurrence, removeUserFromTask } from '@/logic/account/removeUser';
import type { Group, Membership } from '@/logic/model/team';
import type { TeamCollection } from '@/logic/paths';

import { syncReviews } from '../assignments/syncAssignment';
import type { ServerContext } from '../context';
import { getTeamCollection, readDocument, readDocuments } from '../documents';
import { deletePost } from '../feed/removePost';
import { syncPostStats } from '../feed/syncPostStats';
import { queryClaimedTokens } from '../notifications/pushTokens';
import { getReminderCheckCollection } from '../notifications/reminderChecks';

/**
 * The order of deletion. Without assignments, no trigger writes a result back into an occurrence. Copies
 * are recomputed once their sources are gone. A resumed deletion finds a team through its membership.
 */
export const ERASURE_STAGES = ['assignments', 'teamData', 'copies', 'account'] as const;

/** One query for a user's data. The data download and the account deletion both work from these. */
export interface UserDataLocation {
  query: Query;
  /** `teamData` if absent. */
  erasureStage?: (typeof ERASURE_STAGES)[number];
  /** The documents' section in the download. Absent where they are copies or belong to the team. */
  exportSection?: string;
  /** Deletes the document if absent. Must be safe to repeat. */
  eraseData?(snapshot: QueryDocumentSnapshot): Promise<unknown>;
}

function listTeamLocations(
  context: ServerContext,
  teamId: string,
  userId: string,
  scansOccurrences: boolean,
): UserDataLocation[] {
  const getCollection = (name: TeamCollection): Query => getTeamCollection(context, teamId, name);
  const queryByUser = (name: TeamCollection, field: string) => getCollection(name).where(field, '==', userId);

  function createEraser<Document extends object>(
    removeUser: (document: Document, userId: string) => Document,
  ) {
    return async (snapshot: QueryDocumentSnapshot) => {
      if (!JSON.stringify(snapshot.data()).includes(userId)) return;
      await context.firestore.runTransaction(async (transaction) => {
        const document = await readDocument(snapshot.ref, transaction);
        if (document) transaction.set(snapshot.ref, removeUser(document as Document, userId));
      });
    };
  }

  const occurrences = getTeamCollection(context, teamId, 'occurrences');
  const eraseAssignment = (snapshot: QueryDocumentSnapshot) =>
    context.firestore
      .batch()
      .update(
        occurrences.doc(snapshot.get('occurrenceId')),
        new FieldPath('resultsByPlayerId', userId),
        FieldValue.delete(),
      )
      .delete(snapshot.ref)
      .commit();

  return [
    {
      query: queryByUser('assignments', 'playerId'),
      exportSection: 'assignments',
      erasureStage: 'assignments',
      eraseData: eraseAssignment,
    },
    { query: queryByUser('completions', 'playerId'), exportSection: 'completions' },
    { query: queryByUser('absences', 'playerId'), exportSection: 'absences' },
    { query: queryByUser('templates', 'authorId'), exportSection: 'templates' },
    { query: queryByUser('reviews', 'playerId'), exportSection: 'receivedReviews' },
    { query: queryByUser('reviews', 'authorId'), exportSection: 'writtenReviews' },
    {
      query: queryByUser('assignments', 'latestReview.authorId'),
      erasureStage: 'copies',
      eraseData: ({ id }) => syncReviews(context, teamId, id),
    },
    {
      query: queryByUser('posts', 'authorId'),
      exportSection: 'posts',
      eraseData: ({ id }) => deletePost(context, teamId, id),
    },
    {
      query: context.firestore
        .collectionGroup('reactions')
        .where('teamId', '==', teamId)
        .where('userId', '==', userId),
      exportSection: 'reactions',
    },
    {
      query: getCollection('postStats').where('reactorIds', 'array-contains', userId),
      erasureStage: 'copies',
      eraseData: ({ id }) => syncPostStats(context, teamId, id),
    },
    {
      query: getCollection('groups').where('playerIds', 'array-contains', userId),
      eraseData: createEraser((group: Group) => ({
        ...group,
        playerIds: group.playerIds.filter((id) => id !== userId),
      })),
    },
    // No index can find an id in `overridesByLocalDate`, so tasks are scanned.
    { query: getCollection('tasks'), eraseData: createEraser(removeUserFromTask) },
    {
      query: scansOccurrences
        ? occurrences
        : occurrences.where('assignees.playerIds', 'array-contains', userId),
      eraseData: createEraser(removeUserFromOccurrence),
    },
    {
      query: getCollection('memberships').where(FieldPath.documentId(), '==', userId),
      exportSection: 'memberships',
      erasureStage: 'account',
    },
  ];
}

/** Includes the memberships of teams that the user has left. */
export function readAllMemberships({ firestore }: ServerContext, userId: string): Promise<Membership[]> {
  return readDocuments(
    firestore.collectionGroup('memberships').where('userId', '==', userId) as Query<Membership>,
  );
}

/** Everywhere that Firestore holds data of the user. `scansOccurrences` also finds a result that has no assignment. */
export async function listUserDataLocations(
  context: ServerContext,
  userId: string,
  { scansOccurrences = false } = {},
): Promise<UserDataLocation[]> {
  const { firestore } = context;
  const queryByUser = (name: string, field: string | FieldPath) =>
    firestore.collection(name).where(field, '==', userId);
  const memberships = await readAllMemberships(context, userId);
  const accountLocations: UserDataLocation[] = [
    { query: queryByUser('runs', 'userId'), exportSection: 'runs' },
    {
      query: firestore.collectionGroup('details').where('userId', '==', userId),
      exportSection: 'runDetails',
    },
    { query: queryByUser('feedback', 'userId'), exportSection: 'feedback' },
    { query: getReminderCheckCollection(context).where('playerId', '==', userId) },
    { query: queryByUser('invites', 'createdBy'), eraseData: ({ ref }) => ref.update({ createdBy: null }) },
    // Deleting the record would hand the token back to an earlier user of the device.
    { query: queryClaimedTokens(context, userId), eraseData: ({ ref }) => ref.update({ ownerHash: null }) },
    { query: queryByUser('users', FieldPath.documentId()), exportSection: 'profile' },
  ];
  return [
    ...memberships.flatMap(({ teamId }) => listTeamLocations(context, teamId, userId, scansOccurrences)),
    ...accountLocations.map((location) => ({ ...location, erasureStage: 'account' as const })),
  ];
}
