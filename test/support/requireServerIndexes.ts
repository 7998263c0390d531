import { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { findMissingIndex } from './indexCoverage';

// Makes each query of functions/src that a server test runs fail without its index, as it would in production.

const sourcesByQuery = new WeakMap();

function wrapMethod(prototype, name, observeCall) {
  const originalMethod = prototype[name];
  prototype[name] = function wrappedMethod(...args) {
    const result = originalMethod.apply(this, args);
    observeCall(this, args, result);
    return result;
  };
}

function trackDerivedQuery(name, getChanges = () => ({})) {
  wrapMethod(Query.prototype, name, (query, args, derivedQuery) => {
    const source =
      sourcesByQuery.get(query) ??
      (query instanceof CollectionReference && { type: 'collection', path: query.path });
    if (source) sourcesByQuery.set(derivedQuery, { ...source, ...getChanges(source, args) });
  });
}

function isCalledFromFunctions() {
  const callerFrame = new Error().stack
    .split('\n')
    .slice(1)
    .find((frame) => !frame.includes(__filename));
  return callerFrame.includes('functions/src');
}

function assertIndexExists(query) {
  const source = sourcesByQuery.get(query);
  const missingIndex = source?.isFromFunctions && findMissingIndex(source);
  if (missingIndex) throw new Error(`firestore.indexes.json lacks the index ${JSON.stringify(missingIndex)}`);
}

wrapMethod(Firestore.prototype, 'collectionGroup', (_firestore, [path], query) =>
  sourcesByQuery.set(query, { type: 'collectionGroup', path }),
);
trackDerivedQuery('where', ({ filters = [] }, filter) => ({
  filters: [...filters, filter],
  isFromFunctions: isCalledFromFunctions(),
}));
trackDerivedQuery('orderBy', (_source, orderBy) => ({ orderBy }));
for (const name of ['limit', 'offset', 'select', 'startAfter']) trackDerivedQuery(name);
for (const name of ['get', 'count']) wrapMethod(Query.prototype, name, assertIndexExists);
wrapMethod(Transaction.prototype, 'get', (_transaction, [query]) => assertIndexExists(query));
