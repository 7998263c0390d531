import type { UploadItem } from './uploadQueue';

/** `documents` of the collection at `collectionPath` as they will be once `items` are uploaded. New ones come last. */
export function applyPendingWrites<Document extends { id: string }>(
  documents: Document[],
  collectionPath: string,
  items: readonly UploadItem[],
): Document[] {
  const prefix = `${collectionPath}/`;
  const writes = items
    .flatMap((item) => item.writes)
    .filter(({ path }) => path.startsWith(prefix) && !path.includes('/', prefix.length));
  if (writes.length === 0) return documents;

  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const write of writes) {
    const id = write.path.slice(prefix.length);
    const document = documentsById.get(id);
    if (write.type === 'delete') documentsById.delete(id);
    else if (write.type === 'set') documentsById.set(id, write.data as Document);
    else if (document) documentsById.set(id, { ...document, ...write.data });
  }
  return [...documentsById.values()];
}
