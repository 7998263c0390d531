import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import type { Assignment, Occurrence } from '@/logic/model/assignment';
import type { Task } from '@/logic/model/task';
import type { Absence, Group, Membership, Team } from '@/logic/model/team';
import { type User, userSchema } from '@/logic/model/user';
import { getTeamCollectionPath, getTeamPath, getUserPath, type TeamCollection } from '@/logic/paths';

import type { ServerContext } from './context';

/** Collections that clients write are absent: parse their documents with the model's schema. */
interface ServerDocuments {
  memberships: Membership;
  groups: Group;
  absences: Absence;
  tasks: Task;
  occurrences: Occurrence;
  assignments: Assignment;
}

type TeamDocument<Name> = Name extends keyof ServerDocuments
  ? ServerDocuments[Name]
  : Record<string, unknown>;

export function getTeamRef({ firestore }: ServerContext, teamId: string): DocumentReference<Team> {
  return firestore.doc(getTeamPath(teamId)) as DocumentReference<Team>;
}

export function getTeamCollection<Name extends TeamCollection>(
  { firestore }: ServerContext,
  teamId: string,
  name: Name,
) {
  return firestore.collection(getTeamCollectionPath(teamId, name)) as CollectionReference<TeamDocument<Name>>;
}

export async function readDocument<Document>(
  reference: DocumentReference<Document>,
  transaction?: Transaction,
): Promise<Document | undefined> {
  return (await (transaction ? transaction.get(reference) : reference.get())).data();
}

export async function readDocuments<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  return (await (transaction ? transaction.get(query) : query.get())).docs.map((snapshot) => snapshot.data());
}

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** One request for all `references`. Parallel reads in a transaction can fail with an error that is not retried. */
export async function readAllDocuments<const References extends readonly DocumentReference<object>[]>(
  reader: Transaction | Firestore,
  references: References,
) {
  const snapshots = references.length > 0 ? await reader.getAll(...references) : [];
  return snapshots.map((snapshot) => snapshot.data()) as {
    [Index in keyof References]: References[Index] extends DocumentReference<infer Document>
      ? Document | undefined
      : never;
  };
}

export function getUserRef({ firestore }: ServerContext, userId: string) {
  return firestore.doc(getUserPath(userId));
}

/** undefined if the user has no document, or a malformed one. */
export async function readUser(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  return userSchema.safeParse(await readDocument(getUserRef(context, userId), transaction)).data;
}

const PAGE_SIZE = 200;

/** Yields the query's document snapshots a page at a time, so that a job's memory stays bounded. */
export async function* readPages<Document>(query: Query<Document>, pageSize = PAGE_SIZE) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}
