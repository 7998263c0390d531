import type { LiveQuery } from '@/firebase/liveQuery';

import { getDatabase } from './database';

const MAX_ROW_COUNT = 300;

export async function readCachedData<Data>(
  userId: string,
  query: LiveQuery<Data>,
): Promise<Data | undefined> {
  const database = await getDatabase();
  const rows = await database?.selectRows<{ data_json: string }>(
    'SELECT data_json FROM query_cache WHERE user_id = ? AND cache_key = ?',
    [userId, query.cacheKey],
  );
  return rows?.[0] && (JSON.parse(rows[0].data_json) as Data);
}

export async function writeCachedData<Data>(
  userId: string,
  query: LiveQuery<Data>,
  data: Data,
): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements([
    {
      sql: 'INSERT OR REPLACE INTO query_cache (user_id, cache_key, team_id, data_json) VALUES (?, ?, ?, ?)',
      params: [userId, query.cacheKey, query.teamId, JSON.stringify(data)],
    },
  ]);
}

export async function deleteCachedData(userId: string, query: LiveQuery<unknown>): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements([
    { sql: 'DELETE FROM query_cache WHERE user_id = ? AND cache_key = ?', params: [userId, query.cacheKey] },
  ]);
}

/** Removes the copies of teams outside `teamIds`, and all but the most recently written rows. */
export async function pruneCache(userId: string, teamIds: readonly string[]): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements([
    {
      sql: `DELETE FROM query_cache WHERE user_id = ? AND team_id IS NOT NULL AND team_id NOT IN (${teamIds.map(() => '?').join()})`,
      params: [userId, ...teamIds],
    },
    {
      sql: 'DELETE FROM query_cache WHERE rowid NOT IN (SELECT rowid FROM query_cache ORDER BY rowid DESC LIMIT ?)',
      params: [MAX_ROW_COUNT],
    },
  ]);
}
