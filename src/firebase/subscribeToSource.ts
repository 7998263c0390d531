import {
  collection,
  collectionGroup,
  doc,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import type { CollectionSource, QueryObserver, QuerySource, Unsubscribe } from '@/services/backend';

import { convertSdkError } from './errors';

// Metadata changes tell when a snapshot from the SDK's memory has been confirmed by the server.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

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
  firestore: Firestore,
  source: QuerySource,
  observer: QueryObserver,
): Unsubscribe {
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
