import type { LiveQuery } from '@/firebase/liveQuery';

import { getDatabase } from './database';

const MAX_ROW_COUNT = 300;

/** Identifies the copy of a query or of a callable's result. */
export type CacheEntry = Pick<LiveQuery<unknown>, 'cacheKey' | 'teamId'>;

export async function readCachedData<Data>(userId: string, query: CacheEntry): Promise<Data | undefined> {
  const database = await getDatabase();
  const rows = await database?.selectRows<{ data_json: string }>(
    'SELECT data_json FROM query_cache WHERE user_id = ? AND cache_key = ?',
    [userId, query.cacheKey],
  );
  return rows?.[0] && (JSON.parse(rows[0].data_json) as Data);
}

export async function writeCachedData<Data>(userId: string, query: CacheEntry, data: Data): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements([
    {
      sql: 'INSERT OR REPLACE INTO query_cache (user_id, cache_key, team_id, data_json) VALUES (?, ?, ?, ?)',
      params: [userId, query.cacheKey, query.teamId, JSON.stringify(data)],
    },
  ]);
}

export async function deleteCachedData(userId: string, query: CacheEntry): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements([
    { sql: 'DELETE FROM query_cache WHERE user_id = ? AND cache_key = ?', params: [userId, query.cacheKey] },
  ]);
}

function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join();
}

/** Removes the copies of teams outside `teamIds`, and all but the most recently written rows. */
export async function pruneCache(userId: string, teamIds: readonly string[]): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements([
    {
      sql: `DELETE FROM query_cache WHERE user_id = ? AND team_id IS NOT NULL AND team_id NOT IN (${createPlaceholders(teamIds)})`,
      params: [userId, ...teamIds],
    },
    {
      sql: 'DELETE FROM query_cache WHERE rowid NOT IN (SELECT rowid FROM query_cache ORDER BY rowid DESC LIMIT ?)',
      params: [MAX_ROW_COUNT],
    },
  ]);
}

/** The teams whose copies can hold documents that only staff may read. */
export async function readStaffTeamIds(userId: string): Promise<string[]> {
  const database = await getDatabase();
  const rows = await database?.selectRows<{ team_id: string }>(
    'SELECT team_id FROM staff_teams WHERE user_id = ?',
    [userId],
  );
  return (rows ?? []).map((row) => row.team_id);
}

/** Stores `teamIds` as the staff teams and, in the same transaction, removes the copies of all former ones. */
export async function replaceStaffTeams(userId: string, teamIds: readonly string[]): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements([
    {
      sql: `DELETE FROM query_cache WHERE user_id = ? AND team_id IN (
        SELECT team_id FROM staff_teams WHERE user_id = ? AND team_id NOT IN (${createPlaceholders(teamIds)}))`,
      params: [userId, userId, ...teamIds],
    },
    { sql: 'DELETE FROM staff_teams WHERE user_id = ?', params: [userId] },
    ...teamIds.map((teamId) => ({
      sql: 'INSERT INTO staff_teams (user_id, team_id) VALUES (?, ?)',
      params: [userId, teamId],
    })),
  ]);
}
