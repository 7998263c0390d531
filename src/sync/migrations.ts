import type { SqlDatabase } from '@/services/storage';

/** Entry n upgrades `user_version` n to n + 1. Append only. Every table has a `user_id` column. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE query_cache (
      user_id TEXT NOT NULL,
      cache_key TEXT NOT NULL,
      team_id TEXT,
      data_json TEXT NOT NULL,
      PRIMARY KEY (user_id, cache_key))`,
    `CREATE TABLE upload_queue (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      user_id TEXT NOT NULL,
      client_id TEXT NOT NULL,
      item_json TEXT NOT NULL,
      UNIQUE (user_id, client_id))`,
    `CREATE TABLE run_sessions (
      run_id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL,
      session_json TEXT NOT NULL)`,
    `CREATE TABLE run_events (
      sequence INTEGER PRIMARY KEY,
      user_id TEXT NOT NULL,
      run_id TEXT NOT NULL,
      type TEXT NOT NULL,
      t INTEGER NOT NULL,
      event_json TEXT NOT NULL,
      UNIQUE (run_id, type, t))`,
  ],
  [
    `CREATE TABLE staff_teams (
      user_id TEXT NOT NULL,
      team_id TEXT NOT NULL,
      PRIMARY KEY (user_id, team_id))`,
    // The role under which the existing copies were read is unknown.
    'INSERT INTO staff_teams SELECT DISTINCT user_id, team_id FROM query_cache WHERE team_id IS NOT NULL',
  ],
];

export const USER_TABLES = [
  'query_cache',
  'upload_queue',
  'run_sessions',
  'run_events',
  'staff_teams',
] as const;

export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version < (row?.user_version ?? 0)) continue;
    await database.runStatements(
      [...statements, `PRAGMA user_version = ${version + 1}`].map((sql) => ({ sql })),
    );
  }
}
