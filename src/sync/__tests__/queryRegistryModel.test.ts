import fc from 'fast-check';

import { createOccurrenceRangeQuery, createOwnMembershipsQuery } from '@/firebase/queries/core';
import { AppError } from '@/logic/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/logic/time';

import { deleteCachedData, readCachedData, writeCachedData } from '../queryCache';
import { createQueryRegistry } from '../queryRegistry';

jest.mock('../queryCache');

/** The first two share a cached copy. */
const QUERIES = [
  createOccurrenceRangeQuery('u17', 0, 100, 'list'),
  createOccurrenceRangeQuery('u17', 50, 150, 'list'),
  createOwnMembershipsQuery('mia'),
];

const selectItem = (items, index) => items[index % items.length];

/** Like the SDK, it ends a listener at its first error and gives no sign of a stalled connection. */
function createServer() {
  const server = {
    listeners: [],
    isStalled: false,
    listOpenListeners: () => server.listeners.filter(({ isOpen }) => isOpen),
    subscribeToQuery(source, observer) {
      const listener = { source, observer, isOpen: true };
      server.listeners.push(listener);
      return () => (listener.isOpen = false);
    },
    async resetConnection() {
      server.isStalled = false;
      server.listOpenListeners().forEach(({ observer }) => observer.onSnapshot([], true));
    },
    sendSnapshot(listener, revision) {
      if (!server.isStalled) listener?.observer.onSnapshot([{ source: listener.source, revision }], false);
    },
    sendError(listener, reason) {
      if (!listener) return;
      listener.isOpen = false;
      listener.observer.onError(new AppError(reason, 'The listener failed'));
    },
  };
  return server;
}

function createModel() {
  const server = createServer();
  const cacheReads = [];
  const subscribers = new Set();
  let registry = createQueryRegistry(server, 'mia');
  readCachedData.mockImplementation(() => new Promise((resolve) => cacheReads.push(resolve)));
  const selectListener = (index) => selectItem(server.listOpenListeners(), index);

  const actions = {
    /** Like `useSyncExternalStore`, a subscriber reads the state at first and then only when notified. */
    subscribe(index) {
      const subscriber = { query: selectItem(QUERIES, index) };
      const readState = () => (subscriber.state = registry.getQueryState(subscriber.query));
      subscriber.unsubscribe = registry.observeQuery(subscriber.query, readState);
      readState();
      subscribers.add(subscriber);
    },
    unsubscribe(index) {
      const subscriber = selectItem([...subscribers], index);
      subscribers.delete(subscriber);
      subscriber?.unsubscribe();
    },
    sendSnapshot: (index) => server.sendSnapshot(selectListener(index), index),
    sendSdkCacheSnapshot: (index) => selectListener(index)?.observer.onSnapshot([], true),
    sendFailure: (index) => server.sendError(selectListener(index), 'unavailable'),
    sendRefusal: (index) => server.sendError(selectListener(index), 'forbidden'),
    /** Loading the SDK can fail after the listener was stopped. */
    sendLateFailure: (index) =>
      server.sendError(
        selectItem(
          server.listeners.filter(({ isOpen }) => !isOpen),
          index,
        ),
        'unavailable',
      ),
    /** The connection drops, and the next one opens but delivers nothing. */
    stallConnection() {
      server.isStalled = true;
      server.listOpenListeners().forEach(({ observer }) => observer.onSnapshot([], true));
    },
    finishCacheRead: (index) => cacheReads.shift()?.(index % 2 ? [{ revision: 'cached' }] : undefined),
    retryQuery: (index) => registry.retryQuery(selectItem(QUERIES, index)),
    retainTeams: (index) => registry.retainTeams(index % 2 ? ['u17'] : []),
    advanceTime: (index) =>
      jest.advanceTimersByTime(selectItem([SECOND_MS, MINUTE_MS, 3 * MINUTE_MS], index)),
    /** A screen can still subscribe before it renders without the session. */
    signOut(index) {
      registry.closeRegistry();
      actions.subscribe(index);
      while (subscribers.size > 0) actions.unsubscribe(0);
      expect(server.listOpenListeners()).toEqual([]);
      expect(jest.getTimerCount()).toBe(0);
      registry = createQueryRegistry(server, 'mia');
    },
  };
  return { server, cacheReads, subscribers, actions };
}

beforeEach(() => {
  jest.useFakeTimers();
  writeCachedData.mockResolvedValue();
  deleteCachedData.mockResolvedValue();
});

test('after any sequence of events, every subscriber has the last server snapshot or a refusal', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom('subscribe', 'subscribe', 'sendSnapshot', ...Object.keys(createModel().actions)),
    fc.nat(11),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) => {
      jest.clearAllTimers();
      const { server, cacheReads, subscribers, actions } = createModel();
      for (const [actionName, index] of steps) await actions[actionName](index);

      jest.advanceTimersByTime(HOUR_MS / 4);
      const openListeners = server.listOpenListeners();
      openListeners.forEach((listener) => server.sendSnapshot(listener, 'last'));
      while (cacheReads.length > 0) await actions.finishCacheRead(1);
      actions.sendLateFailure(0);

      const liveQueries = new Set();
      for (const { query, state } of subscribers) {
        if (state.error?.reason === 'forbidden') {
          expect(state).toMatchObject({ data: undefined, isLive: false });
        } else {
          expect(state).toEqual({
            data: [{ source: query.source, revision: 'last' }],
            error: null,
            isLive: true,
          });
          liveQueries.add(query);
        }
      }
      expect(openListeners).toHaveLength(liveQueries.size);
    }),
    { numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 1000), seed: Number(process.env.PROPERTY_SEED ?? 1) },
  );
});
