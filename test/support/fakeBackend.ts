import { AppError } from '@/logic/errors';
import { sortByValue } from '@/logic/sorting';

const OPERATORS = {
  '==': (left, right) => left === right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
  in: (left, right) => right.includes(left),
  'array-contains': (left, right) => left.includes(right),
};

function isInSource(path, source) {
  if (source.type === 'document') return path === source.path;
  const collectionSegments = path.split('/').slice(0, -1);
  return (
    (source.type === 'collection' ? collectionSegments.join('/') : collectionSegments.at(-1)) === source.path
  );
}

/**
 * A `Backend` in memory, without rules or triggers. `callFunction` is a Jest mock that rejects by default.
 * A listener whose source satisfies `isFailingSource` gets an error.
 */
export function createFakeBackend({ userId = null, documents = {}, isFailingSource = () => false } = {}) {
  const documentsByPath = new Map(Object.entries(documents));
  const queryListeners = new Set();
  const userListeners = new Set();
  let currentUserId = userId;

  function runQuery(source) {
    const matches = [...documentsByPath]
      .filter(([path]) => isInSource(path, source))
      .map(([, document]) => document)
      .filter((document) =>
        (source.filters ?? []).every(([field, operator, value]) =>
          OPERATORS[operator](document[field], value),
        ),
      );
    const [field, direction] = source.orderBy ?? ['id', 'asc'];
    return sortByValue(
      matches,
      (document) => document[field],
      direction === 'asc' ? 'ascending' : 'descending',
    ).slice(0, source.limit);
  }

  function addListener(listeners, listener) {
    listeners.add(listener);
    listener();
    return () => listeners.delete(listener);
  }

  async function setUser(nextUserId) {
    currentUserId = nextUserId;
    userListeners.forEach((listener) => listener());
  }

  function applyWrites(writes) {
    for (const { type, path, data } of writes) {
      if (type === 'delete') documentsByPath.delete(path);
      else documentsByPath.set(path, type === 'merge' ? { ...documentsByPath.get(path), ...data } : data);
    }
    queryListeners.forEach((listener) => listener());
  }

  return {
    documentsByPath,
    applyWrites,
    observeUser: (listener) =>
      addListener(userListeners, () =>
        listener(
          currentUserId && {
            userId: currentUserId,
            email: `${currentUserId}@example.com`,
            providerName: null,
          },
        ),
      ),
    signInWithToken: setUser,
    signInWithProvider: ({ idToken }) => setUser(idToken),
    listProviderIds: jest.fn(async () => []),
    revokeProviderToken: jest.fn(async () => {}),
    signOut: () => setUser(null),
    subscribeToQuery: (source, observer) =>
      addListener(queryListeners, () =>
        isFailingSource(source)
          ? observer.onError(new AppError('unavailable', `The listener of ${source.path} failed`))
          : observer.onSnapshot(runQuery(source), false),
      ),
    commitWrites: jest.fn(async (_userId, writes) => applyWrites(writes)),
    callFunction: jest.fn(async (name) => {
      throw new AppError('unavailable', `callFunction has no mock result for name ${name}`);
    }),
    resetConnection: async () => {},
  };
}
