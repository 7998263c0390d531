import { FieldPath, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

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

/** One query for a user's data. The data download and the account deletion both work from these. */
export interface UserDataLocation {
  query: Query;
  /** The documents' section in the download. Absent where they are copies or belong to the team. */
  exportSection?: string;
  /** Deletes the document if absent. Must be safe to repeat. */
  eraseData?(snapshot: QueryDocumentSnapshot): Promise<unknown>;
}

function listTeamLocations(context: ServerContext, teamId: string, userId: string): UserDataLocation[] {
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

  return [
    // Assignments come first: without them, no trigger writes a result back into an occurrence.
    { query: queryByUser('assignments', 'playerId'), exportSection: 'assignments' },
    { query: queryByUser('completions', 'playerId'), exportSection: 'completions' },
    { query: queryByUser('absences', 'playerId'), exportSection: 'absences' },
    { query: queryByUser('templates', 'authorId'), exportSection: 'templates' },
    { query: queryByUser('reviews', 'playerId'), exportSection: 'receivedReviews' },
    { query: queryByUser('reviews', 'authorId'), exportSection: 'writtenReviews' },
    {
      query: queryByUser('assignments', 'latestReview.authorId'),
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
      eraseData: ({ id }) => syncPostStats(context, teamId, id),
    },
    {
      query: getCollection('groups').where('playerIds', 'array-contains', userId),
      eraseData: createEraser((group: Group) => ({
        ...group,
        playerIds: group.playerIds.filter((id) => id !== userId),
      })),
    },
    // The maps that hold the id are not indexed, so these two collections are scanned.
    { query: getCollection('tasks'), eraseData: createEraser(removeUserFromTask) },
    { query: getCollection('occurrences'), eraseData: createEraser(removeUserFromOccurrence) },
    // The membership comes last: a resumed deletion finds the team through it.
    {
      query: getCollection('memberships').where(FieldPath.documentId(), '==', userId),
      exportSection: 'memberships',
    },
  ];
}

/** Includes the memberships of teams that the user has left. */
export function readAllMemberships({ firestore }: ServerContext, userId: string): Promise<Membership[]> {
  return readDocuments(
    firestore.collectionGroup('memberships').where('userId', '==', userId) as Query<Membership>,
  );
}

/** Everywhere that Firestore holds data of the user, in the order of deletion. */
export async function listUserDataLocations(
  context: ServerContext,
  userId: string,
): Promise<UserDataLocation[]> {
  const { firestore } = context;
  const queryByUser = (name: string, field: string | FieldPath) =>
    firestore.collection(name).where(field, '==', userId);
  const memberships = await readAllMemberships(context, userId);
  return [
    ...memberships.flatMap(({ teamId }) => listTeamLocations(context, teamId, userId)),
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
}
