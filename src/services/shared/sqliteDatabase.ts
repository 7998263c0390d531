import { openDatabaseAsync } from 'expo-sqlite';

import { createSerialRunner } from '@/logic/async';

import type { SqlDatabase } from '../storage';

export async function openSqliteDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('homestretch.db', { useNewConnection: true });
  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000; PRAGMA secure_delete = ON;',
  );
  // withTransactionAsync takes in every query that runs meanwhile, so all access is serialized.
  const runSerially = createSerialRunner();
  return {
    selectRows: (sql, params = []) => runSerially(() => database.getAllAsync(sql, params)),
    runStatements: (statements) =>
      runSerially(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, params = [] } of statements) await database.runAsync(sql, params);
        }),
      ),
  };
}
