import type { ExportPage } from '@/logic/api/account';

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

export const exportAccountData: CallableHandler<'exportAccountData'> = async (
  context,
  { cursor },
  { userId },
) => {
  const records: ExportPage['records'] = cursor ? [] : [await readSignInRecord(context, userId)];
  let pageLength = 0;

  for (const [sourceIndex, { query, exportSection }] of (
    await listUserDataLocations(context, userId)
  ).entries()) {
    if (!exportSection || sourceIndex < (cursor?.sourceIndex ?? 0)) continue;
    let offset = sourceIndex === cursor?.sourceIndex ? cursor.offset : 0;
    let batch = await query.offset(offset).limit(BATCH_SIZE).get();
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
