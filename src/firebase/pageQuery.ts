import type { LiveQuery } from './liveQuery';

export interface Page<Document> {
  documents: Document[];
  /** Includes the documents that failed the schema, so it can be compared with the query's `limit`. */
  readCount: number;
}

export function createPageQuery<Document>(query: LiveQuery<Document[]>): LiveQuery<Page<Document>> {
  return {
    ...query,
    selectData: (documents) => ({ documents: query.selectData(documents), readCount: documents.length }),
  };
}
