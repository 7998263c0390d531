import type { ExportCursor, ExportPage } from '@/logic/api/account';

import type { ServerContext } from '../context';
import type { CallableHandler } from '../feature';
import { readAuthRecord } from './authRecord';
import { listUserDataLocations } from './userDataLocations';

const BATCH_SIZE = 100;
/** A page ends with the record that takes it beyond this many characters of JSON. */
const MAX_PAGE_LENGTH = 4_000_000;

async function readSignInRecord(context: ServerContext, userId: string) {
  const authRecord = await readAuthRecord(context, userId);
  const providerIds = authRecord?.providerData.map(({ providerId }) => providerId) ?? [];
  return { section: 'signIn', data: { userId, email: authRecord?.email ?? null, providerIds } };
}

/** The sources from `cursor` on. Most fit into one batch, so the first batches are read concurrently. */
async function readFirstBatches(context: ServerContext, userId: string, cursor: ExportCursor) {
  const sources = (await listUserDataLocations(context, userId)).flatMap(
    ({ query, exportSection }, sourceIndex) =>
      exportSection && sourceIndex >= cursor.sourceIndex ? { query, exportSection, sourceIndex } : [],
  );
  return Promise.all(
    sources.map(async (source) => {
      const firstOffset = source.sourceIndex === cursor.sourceIndex ? cursor.offset : 0;
      return {
        ...source,
        firstOffset,
        firstBatch: await source.query.offset(firstOffset).limit(BATCH_SIZE).get(),
      };
    }),
  );
}

export const exportAccountData: CallableHandler<'exportAccountData'> = async (
  context,
  { cursor },
  { userId },
) => {
  const [signInRecord, sources] = await Promise.all([
    cursor ? null : readSignInRecord(context, userId),
    readFirstBatches(context, userId, cursor ?? { sourceIndex: 0, offset: 0 }),
  ]);
  const records: ExportPage['records'] = signInRecord ? [signInRecord] : [];
  let pageLength = 0;

  for (const { sourceIndex, query, exportSection, firstOffset, firstBatch } of sources) {
    let offset = firstOffset;
    let batch = firstBatch;
    while (!batch.empty) {
      for (const snapshot of batch.docs) {
        const data = { path: snapshot.ref.path, ...snapshot.data() };
        records.push({ section: exportSection, data });
        offset += 1;
        pageLength += JSON.stringify(data).length;
        if (pageLength > MAX_PAGE_LENGTH) return { records, nextCursor: { sourceIndex, offset } };
      }
      if (batch.size < BATCH_SIZE) break;
      batch = await query.startAfter(batch.docs.at(-1)).limit(BATCH_SIZE).get();
    }
  }
  return { records, nextCursor: null };
};
