import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  initializeFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';

import type {
  CollectionSource,
  DocumentWrite,
  QueryObserver,
  QuerySource,
  Unsubscribe,
} from '@/services/backend';

import { convertSdkError } from './errors';

// Metadata changes tell when a snapshot from the SDK's memory has been confirmed by the server.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Returns the same instance on every call. */
export function openFirestore(app: FirebaseApp): Firestore {
  return initializeFirestore(app, { ignoreUndefinedProperties: true });
}

function buildQuery(firestore: Firestore, source: CollectionSource) {
  return query(
    source.type === 'collection'
      ? collection(firestore, source.path)
      : collectionGroup(firestore, source.path),
    ...(source.filters ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(source.orderBy ? [orderBy(...source.orderBy)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

export function subscribeToSource(
  app: FirebaseApp,
  source: QuerySource,
  observer: QueryObserver,
): Unsubscribe {
  const firestore = openFirestore(app);
  const handleError = (error: unknown) => observer.onError(convertSdkError(error));
  if (source.type === 'document') {
    return onSnapshot(
      doc(firestore, source.path),
      LISTEN_OPTIONS,
      (snapshot) =>
        observer.onSnapshot(snapshot.exists() ? [snapshot.data()] : [], snapshot.metadata.fromCache),
      handleError,
    );
  }
  // Decoding only the changed documents keeps an update cheap in a list of large occurrences.
  const documents: object[] = [];
  return onSnapshot(
    buildQuery(firestore, source),
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.oldIndex !== -1) documents.splice(change.oldIndex, 1);
        if (change.newIndex !== -1) documents.splice(change.newIndex, 0, change.doc.data());
      }
      observer.onSnapshot([...documents], snapshot.metadata.fromCache);
    },
    handleError,
  );
}

const commitsByWrites = new WeakMap<readonly DocumentWrite[], Promise<void>>();

/**
 * The SDK keeps sending a batch after its caller has timed out, so a retry with the same `writes` array
 * awaits that commit. A second copy would queue behind it and, on a slow connection, time out as well.
 */
export function commitBatch(app: FirebaseApp, writes: readonly DocumentWrite[]): Promise<void> {
  const previousCommit = commitsByWrites.get(writes);
  if (previousCommit) return previousCommit;

  const firestore = openFirestore(app);
  const batch = writeBatch(firestore);
  for (const write of writes) {
    if (write.type === 'delete') batch.delete(doc(firestore, write.path));
    else batch.set(doc(firestore, write.path), write.data, { merge: write.type === 'merge' });
  }
  const commit = batch.commit();
  commitsByWrites.set(writes, commit);
  commit.catch(() => commitsByWrites.delete(writes));
  return commit;
}

export async function reopenStreams(app: FirebaseApp): Promise<void> {
  await disableNetwork(openFirestore(app));
  await enableNetwork(openFirestore(app));
}
