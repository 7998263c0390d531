import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase } from '@/services/storage';

/** A real, empty SQLite database in memory. */
export async function createMemoryDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async selectRows(sql, params = []) {
      const [result] = database.exec(sql, params);
      return (result?.values ?? []).map((values) =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
      );
    },
    async runStatements(statements) {
      database.run('BEGIN');
      try {
        for (const { sql, params = [] } of statements) database.run(sql, params);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
