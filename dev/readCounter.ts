import type { Backend } from '@/services/backend';

/** Counts the documents that listeners receive, by collection id. Benchmarks read it as `getDocumentReadCounts`. */
export function addReadCounter(backend: Backend): Backend {
  const readCounts: Record<string, number> = {};
  const countedDocuments = new WeakSet<object>();
  Object.assign(globalThis, { getDocumentReadCounts: () => readCounts });
  return {
    ...backend,
    subscribeToQuery(source, observer) {
      const collectionId = source.path.split('/').at(source.type === 'document' ? -2 : -1) ?? '';
      return backend.subscribeToQuery(source, {
        ...observer,
        onSnapshot(documents, isFromCache) {
          for (const document of isFromCache ? [] : documents) {
            if (!countedDocuments.has(document))
              readCounts[collectionId] = (readCounts[collectionId] ?? 0) + 1;
            countedDocuments.add(document);
          }
          observer.onSnapshot(documents, isFromCache);
        },
      });
    },
  };
}
