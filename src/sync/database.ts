import { getServices, type Services } from '@/services';
import type { SqlDatabase } from '@/services/storage';

import { migrateDatabase, USER_TABLES } from './migrations';

const databaseByServices = new WeakMap<Services, Promise<SqlDatabase | null>>();

async function openMigratedDatabase(services: Services): Promise<SqlDatabase | null> {
  const database = await services.openDatabase();
  if (database) await migrateDatabase(database);
  return database;
}

/** The migrated database, opened on first use; null in a second browser tab. */
export function getDatabase(): Promise<SqlDatabase | null> {
  const services = getServices();
  let database = databaseByServices.get(services);
  if (!database) {
    database = openMigratedDatabase(services);
    databaseByServices.set(services, database);
    database.catch(() => databaseByServices.delete(services));
  }
  return database;
}

export async function deleteUserRows(
  userId: string,
  tables: readonly (typeof USER_TABLES)[number][] = USER_TABLES,
): Promise<void> {
  const database = await getDatabase();
  await database?.runStatements(
    tables.map((table) => ({ sql: `DELETE FROM ${table} WHERE user_id = ?`, params: [userId] })),
  );
}
