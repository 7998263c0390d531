import { createOccurrenceRangeQuery, createUserQuery } from '@/firebase/queries/core';
import { AppError } from '@/logic/errors';
import { registerServices } from '@/services';
import { createMemoryDatabase } from '@test/support/sqlDatabase';

import { getDatabase } from '../database';
import { migrateDatabase, USER_TABLES } from '../migrations';
import { applyPendingWrites } from '../pendingWrites';
import { createQueryRegistry } from '../queryRegistry';

const QUERY = createOccurrenceRangeQuery('u17', 0, 100, 'list');
const DOCUMENTS = [{ id: 'a' }];

beforeEach(async () => {
  jest.useRealTimers();
  registerServices({ openDatabase: createMemoryDatabase });
  await getDatabase();
  jest.useFakeTimers();
});

async function observeQuery(query = QUERY, userId = 'mia') {
  const subscribeToQuery = jest.fn(() => () => {});
  const resetConnection = jest.fn(async () => {});
  const registry = createQueryRegistry({ subscribeToQuery, resetConnection }, userId);
  registry.observeQuery(query, () => {});
  await jest.advanceTimersByTimeAsync(1);
  return {
    registry,
    subscribeToQuery,
    resetConnection,
    observer: subscribeToQuery.mock.calls[0][1],
    getState: () => registry.getQueryState(query),
  };
}

async function fillCache(query = QUERY) {
  const session = await observeQuery(query);
  session.observer.onSnapshot(DOCUMENTS, false);
  await jest.advanceTimersByTimeAsync(5000);
  return session;
}

test('the cached copy is shown before any network reply, also for a later time window', async () => {
  await fillCache();
  const { getState } = await observeQuery(createOccurrenceRangeQuery('u17', 50, 150, 'list'));
  expect(getState()).toEqual({ data: DOCUMENTS, error: null, isLive: false });
});

test("the SDK's empty offline snapshot replaces neither the data nor the cache", async () => {
  const { observer, getState } = await fillCache();
  observer.onSnapshot([], true);
  await jest.advanceTimersByTimeAsync(5000);
  expect(getState()).toMatchObject({ data: DOCUMENTS, isLive: false });
  expect((await observeQuery()).getState().data).toEqual(DOCUMENTS);
});

test('another user and a user who lost the team see no cached copy', async () => {
  const { registry } = await fillCache();
  expect((await observeQuery(QUERY, 'ada')).getState().data).toBeUndefined();
  await registry.retainTeams([]);
  expect((await observeQuery()).getState().data).toBeUndefined();
});

test('screens share one listener, and a denied query drops its data and its cached copy', async () => {
  const { registry, observer, subscribeToQuery, getState } = await fillCache();
  registry.observeQuery(QUERY, () => {});
  expect(subscribeToQuery).toHaveBeenCalledTimes(1);
  observer.onError(new AppError('forbidden', 'denied'));
  expect(getState()).toMatchObject({ data: undefined, error: { reason: 'forbidden' } });
  expect((await observeQuery()).getState().data).toBeUndefined();
});

test('a malformed client-written document is left out', async () => {
  const { observer, getState } = await observeQuery(createUserQuery('mia'));
  observer.onSnapshot([{ id: 'mia', displayName: 7 }], false);
  expect(getState().data).toBeNull();
});

test('pending writes apply to their own collection only', () => {
  const writes = [
    { type: 'merge', path: 'runs/a', data: { note: 'new' } },
    { type: 'delete', path: 'runs/b' },
    { type: 'set', path: 'runs/c', data: { id: 'c' } },
    { type: 'set', path: 'runs/c/details/chart', data: { id: 'chart' } },
  ];
  expect(applyPendingWrites([{ id: 'a', steps: 1 }, { id: 'b' }], 'runs', [{ writes }])).toEqual([
    { id: 'a', steps: 1, note: 'new' },
    { id: 'c' },
  ]);
});

test('migrating again keeps the rows, and sign-out knows every table', async () => {
  await fillCache();
  const database = await getDatabase();
  await migrateDatabase(database);
  expect(await database.selectRows('SELECT cache_key FROM query_cache')).toHaveLength(1);
  const tables = await database.selectRows(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  expect(tables.map(({ name }) => name)).toEqual(USER_TABLES);
});

test('queries without an answer share one connection reset, with backoff, until the server answers', async () => {
  const { registry, subscribeToQuery, resetConnection } = await observeQuery();
  registry.observeQuery(createUserQuery('mia'), () => {});
  await jest.advanceTimersByTimeAsync(44_000);
  expect(resetConnection).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(90_000);
  expect(resetConnection).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2000);
  expect(resetConnection).toHaveBeenCalledTimes(2);
  subscribeToQuery.mock.calls.forEach(([, observer]) => observer.onSnapshot([], false));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(resetConnection).toHaveBeenCalledTimes(2);
});

/** Resolves before the cache read of `QUERY` does. */
async function failBeforeCacheRead(reason) {
  await fillCache();
  const { registry, subscribeToQuery } = await observeQuery(createUserQuery('mia'));
  const database = await getDatabase();
  const { selectRows } = database;
  jest.spyOn(database, 'selectRows').mockImplementation((sql, params) => {
    const rows = selectRows(sql, params);
    return new Promise((resolve) => setTimeout(resolve, 100, rows));
  });
  registry.observeQuery(QUERY, () => {});
  subscribeToQuery.mock.calls[1][1].onError(new AppError(reason, 'failed'));
  return registry;
}

test('a cached copy that loads after a failure is shown', async () => {
  const registry = await failBeforeCacheRead('unavailable');
  await jest.advanceTimersByTimeAsync(100);
  expect(registry.getQueryState(QUERY).data).toEqual(DOCUMENTS);
});

test('a cached copy that loads after a refusal and a retry is not shown', async () => {
  const registry = await failBeforeCacheRead('forbidden');
  registry.retryQuery(QUERY);
  await jest.advanceTimersByTimeAsync(100);
  expect(registry.getQueryState(QUERY).data).toBeUndefined();
});

describe('loss of the staff role', () => {
  const readCachedCopy = async (query) => (await observeQuery(query)).getState().data;

  test("while the app was closed removes that team's copies only, and only once", async () => {
    const otherTeamQuery = createOccurrenceRangeQuery('u19', 0, 100, 'list');
    await fillCache(otherTeamQuery);
    await (await fillCache()).registry.retainStaffTeams(['u17', 'u19']);

    const { registry } = await observeQuery(createUserQuery('mia'));
    await registry.retainStaffTeams(['u19']);
    expect(await readCachedCopy(QUERY)).toBeUndefined();
    expect(await readCachedCopy(otherTeamQuery)).toEqual(DOCUMENTS);

    await (await fillCache()).registry.retainStaffTeams(['u19']);
    expect(await readCachedCopy(QUERY)).toEqual(DOCUMENTS);
  });

  test('cancels the cache write of a snapshot from just before', async () => {
    const { registry, observer } = await observeQuery();
    await registry.retainStaffTeams(['u17']);
    observer.onSnapshot(DOCUMENTS, false);
    await registry.retainStaffTeams([]);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await readCachedCopy(QUERY)).toBeUndefined();
  });

  test('removes the copies in a database of version 1, which has no roles', async () => {
    const { registry } = await fillCache();
    const database = await getDatabase();
    await database.runStatements([{ sql: 'DROP TABLE staff_teams' }, { sql: 'PRAGMA user_version = 1' }]);
    await migrateDatabase(database);
    expect(await readCachedCopy(QUERY)).toEqual(DOCUMENTS);
    await registry.retainStaffTeams([]);
    expect(await readCachedCopy(QUERY)).toBeUndefined();
  });
});
