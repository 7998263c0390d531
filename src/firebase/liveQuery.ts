import type { z } from 'zod';

import { getTeamCollectionPath, getTeamDocumentPath, type TeamCollection } from '@/logic/paths';
import type { CollectionSource, QuerySource } from '@/services/backend';

/** A Firestore query as plain data. Pass it to `useLiveQuery`. */
export interface LiveQuery<Data> {
  source: QuerySource;
  /** Names the copy in the SQLite cache. */
  cacheKey: string;
  /** The team whose loss removes the cached copy. */
  teamId: string | null;
  selectData(documents: readonly object[]): Data;
}

interface QueryOptions<Document> {
  /** Required for collections that clients write: a document that fails it is left out. */
  schema?: z.ZodType<Document>;
  teamId?: string;
}

interface CollectionOptions<Document>
  extends QueryOptions<Document>, Omit<CollectionSource, 'type' | 'path'> {
  isCollectionGroup?: boolean;
  /**
   * Required when a filter holds a time or `limit` grows. Queries on one path with the same name
   * share a cached copy, and each shows its predecessor's data while it loads.
   */
  cacheName?: string;
}

const parsedDocuments = new WeakMap<object, unknown>();

function parseDocuments<Document>(documents: readonly object[], schema?: z.ZodType<Document>): Document[] {
  if (!schema) return documents as Document[];
  return documents.flatMap((document) => {
    if (!parsedDocuments.has(document)) parsedDocuments.set(document, schema.safeParse(document).data);
    return (parsedDocuments.get(document) as Document | undefined) ?? [];
  });
}

export function createCollectionQuery<Document>(
  path: string,
  { schema, teamId, cacheName, isCollectionGroup, ...constraints }: CollectionOptions<Document> = {},
): LiveQuery<Document[]> {
  return {
    source: { type: isCollectionGroup ? 'collectionGroup' : 'collection', path, ...constraints },
    cacheKey: `${path}?${cacheName ?? JSON.stringify(constraints)}`,
    teamId: teamId ?? null,
    selectData: (documents) => parseDocuments(documents, schema),
  };
}

/** Its data is null when the document does not exist. */
export function createDocumentQuery<Document>(
  path: string,
  { schema, teamId }: QueryOptions<Document> = {},
): LiveQuery<Document | null> {
  return {
    source: { type: 'document', path },
    cacheKey: path,
    teamId: teamId ?? null,
    selectData: (documents) => parseDocuments(documents, schema)[0] ?? null,
  };
}

export function createTeamCollectionQuery<Document>(
  teamId: string,
  collection: TeamCollection,
  options?: CollectionOptions<Document>,
) {
  return createCollectionQuery(getTeamCollectionPath(teamId, collection), { ...options, teamId });
}

export function createTeamDocumentQuery<Document>(
  teamId: string,
  collection: TeamCollection,
  documentId: string,
  schema?: z.ZodType<Document>,
) {
  return createDocumentQuery(getTeamDocumentPath(teamId, collection, encodeURIComponent(documentId)), {
    schema,
    teamId,
  });
}
