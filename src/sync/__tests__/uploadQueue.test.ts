import fc from 'fast-check';

import { AppError } from '@/logic/errors';
import { createMemoryDatabase } from '@test/support/sqlDatabase';

import { migrateDatabase } from '../migrations';
import { createUploadQueue, MAX_RETRY_DELAY_MS, UPLOAD_TIMEOUT_MS } from '../uploadQueue';

let database;

beforeAll(async () => {
  database = await createMemoryDatabase();
  await migrateDatabase(database);
  jest.useFakeTimers();
});

function clearQueueTable() {
  jest.clearAllTimers();
  return database.runStatements([{ sql: 'DELETE FROM upload_queue' }]);
}

afterEach(clearQueueTable);

function buildItem(clientId, revision = 1) {
  return { clientId, label: clientId, writes: [{ type: 'set', path: clientId, data: { revision } }] };
}

function launchQueue(commitWrites, { isConnected = true, ...options } = {}) {
  const app = { items: [], refusedLabels: [] };
  app.queue = createUploadQueue({
    userId: 'mia',
    backend: { commitWrites },
    getDatabase: async () => database,
    onItemsChanged: (items) => (app.items = items),
    onItemRefused: (item) => app.refusedLabels.push(item.label),
    ...options,
  });
  app.queue.setConnected(isConnected);
  return app;
}

function listCommittedPaths(commitWrites) {
  return commitWrites.mock.calls.map(([, writes]) => writes[0].path);
}

test('items wait offline, survive a restart and upload in order for their own user only', async () => {
  const commitWrites = jest.fn(async () => {});
  const offlineApp = launchQueue(commitWrites, { isConnected: false });
  for (const clientId of ['a', 'b', 'a']) await offlineApp.queue.enqueueItem(buildItem(clientId));
  offlineApp.queue.closeQueue();
  launchQueue(commitWrites, { userId: 'ada' });
  await jest.advanceTimersByTimeAsync(1);
  expect(commitWrites).not.toHaveBeenCalled();

  const app = launchQueue(commitWrites);
  await jest.advanceTimersByTimeAsync(1);
  expect(listCommittedPaths(commitWrites)).toEqual(['b', 'a']);
  expect(app.items).toEqual([]);
});

test('a refused item is reported and its fallback uploads before later items', async () => {
  const commitWrites = jest.fn(async () => {}).mockRejectedValueOnce(new AppError('forbidden', 'refused'));
  const app = launchQueue(commitWrites, { isConnected: false });
  await app.queue.enqueueItem({ ...buildItem('completion'), fallback: buildItem('freeRun') });
  await app.queue.enqueueItem(buildItem('post'));
  app.queue.setConnected(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(listCommittedPaths(commitWrites)).toEqual(['completion', 'freeRun', 'post']);
  expect(app.refusedLabels).toEqual(['completion']);
});

test('an expired sign-in keeps the item', async () => {
  const app = launchQueue(() => Promise.reject(new AppError('signedOut', 'expired')));
  await app.queue.enqueueItem(buildItem('a'));
  await jest.advanceTimersByTimeAsync(5 * MAX_RETRY_DELAY_MS);
  expect(app).toMatchObject({ items: [buildItem('a')], refusedLabels: [] });
});

test('a full disk rejects the new item and keeps the stored ones', async () => {
  const app = launchQueue(jest.fn(), { isConnected: false });
  await app.queue.enqueueItem(buildItem('a'));
  await database.selectRows('PRAGMA max_page_count = 1');
  await expect(
    app.queue.enqueueItem({ ...buildItem('b'), label: 'x'.repeat(100_000) }),
  ).rejects.toMatchObject({ reason: 'storageFull' });
  await database.selectRows('PRAGMA max_page_count = 100000');
  expect(app.items).toEqual([buildItem('a')]);
  expect(await database.selectRows('SELECT client_id FROM upload_queue')).toEqual([{ client_id: 'a' }]);
});

test('without a database the queue works in memory', async () => {
  const commitWrites = jest.fn(async () => {});
  await launchQueue(commitWrites, { getDatabase: async () => null }).queue.enqueueItem(buildItem('a'));
  await jest.advanceTimersByTimeAsync(1);
  expect(listCommittedPaths(commitWrites)).toEqual(['a']);
});

test('500 sequences of going offline, restarts, timeouts and lost acknowledgements lose and duplicate nothing', async () => {
  const step = fc.oneof(
    { weight: 3, arbitrary: fc.record({ enqueue: fc.constantFrom('a', 'b', 'c', 'd') }) },
    {
      weight: 2,
      arbitrary: fc.record({
        network: fc.constantFrom('up', 'offline', 'timeout', 'lostAcknowledgement', 'error'),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({ waitMs: fc.constantFrom(1, 150, UPLOAD_TIMEOUT_MS, MAX_RETRY_DELAY_MS) }),
    },
    fc.constant({ restart: true }),
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
    const serverRevisions = {};
    const expectedRevisions = {};
    const staleWrites = [];
    let network = 'up';

    async function commitWrites(_userId, [{ path, data }]) {
      const mode = network;
      if (mode === 'error') throw new AppError('unavailable', 'network is error');
      if (mode === 'up' || mode === 'lostAcknowledgement') {
        if (data.revision < serverRevisions[path]) staleWrites.push(path);
        serverRevisions[path] = data.revision;
      }
      await new Promise((resolve) => mode === 'up' && setTimeout(resolve, 100));
    }

    let app = launchQueue(commitWrites);
    for (const [index, { enqueue, waitMs, restart, ...rest }] of [
      ...steps,
      { network: 'up' },
      { waitMs: 3 * MAX_RETRY_DELAY_MS },
    ].entries()) {
      if (enqueue) await app.queue.enqueueItem(buildItem(enqueue, (expectedRevisions[enqueue] = index)));
      if (waitMs) await jest.advanceTimersByTimeAsync(waitMs);
      if (rest.network) app.queue.setConnected((network = rest.network) !== 'offline');
      if (restart) {
        app.queue.closeQueue();
        app = launchQueue(commitWrites, { isConnected: network !== 'offline' });
      }
    }

    expect(serverRevisions).toEqual(expectedRevisions);
    expect(staleWrites).toEqual([]);
    expect(await database.selectRows('SELECT * FROM upload_queue')).toEqual([]);
    app.queue.closeQueue();
  });
  await fc.assert(property.afterEach(clearQueueTable), { seed: 1, numRuns: 500 });
});
