import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { createDevContext } from '@dev/server/devContext';
import { HOST, PORTS } from '@dev/settings';

import { ACTORS, buildBaseDocuments, SIGNED_OUT } from './documents';

export function readRules() {
  return readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8');
}

/** Resolves to whether the rules allow `operation`. Any failure other than permission-denied rejects. */
async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** The actors for whom `canPerform` resolves to true. The calls run concurrently. */
export async function listAllowedActors(canPerform) {
  const outcomes = await Promise.all(ACTORS.map((actor) => canPerform(actor)));
  return ACTORS.filter((_actor, index) => outcomes[index]);
}

/** Commits one batch. A null document is deleted. */
function commitDocuments(firestore, documentsByPath) {
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documentsByPath)) {
    if (data === null) batch.delete(firestore.doc(path));
    else batch.set(firestore.doc(path), data);
  }
  return batch.commit();
}

/** The reference or query for a `QuerySource`. */
function resolveSource(firestore, { type = 'collection', path, filters = [], orderBy, limit }) {
  if (type === 'document') return firestore.doc(path);
  let query = filters.reduce(
    (filteredQuery, filter) => filteredQuery.where(...filter),
    firestore[type](path),
  );
  if (orderBy) query = query.orderBy(...orderBy);
  return limit ? query.limit(limit) : query;
}

/**
 * Loads firestore.rules into an emulator project of the test file's own, which holds exactly
 * `buildBaseDocuments()` before each test. An actor is a user id or `SIGNED_OUT`.
 */
export function setUpRulesEnvironment() {
  const projectId = `demo-rules-${randomUUID().slice(0, 13)}`;
  const { firestore: serverFirestore } = createDevContext({}, projectId);
  const clientsByActor = new Map();
  let environment;

  function getClient(actor) {
    if (!clientsByActor.has(actor)) {
      const context =
        actor === SIGNED_OUT ? environment.unauthenticatedContext() : environment.authenticatedContext(actor);
      clientsByActor.set(actor, context.firestore());
    }
    return clientsByActor.get(actor);
  }

  const storeDocuments = (documentsByPath) => commitDocuments(serverFirestore, documentsByPath);
  const readSource = (actor, source) => resolveSource(getClient(actor), source).get({ source: 'server' });
  const canRead = (actor, source) => isAllowed(readSource(actor, source));
  const canCommit = (actor, documentsByPath) => isAllowed(commitDocuments(getClient(actor), documentsByPath));

  beforeAll(async () => {
    // The SDK logs every denied write as an error.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: HOST, port: PORTS.firestore, rules: readRules() },
    });
  });
  beforeEach(() => storeDocuments(buildBaseDocuments()));
  afterEach(() => environment.clearFirestore());
  afterAll(() => Promise.all([environment.cleanup(), serverFirestore.terminate()]));

  return {
    storeDocuments,
    storeDocument: ({ path, data }) => storeDocuments({ [path]: data }),
    readSource,
    canRead,
    canCommit,
    canGet: (actor, path) => canRead(actor, { type: 'document', path }),
    /** Writes the whole document, with `changes` applied to its top-level fields. */
    canSet: (actor, { path, data }, changes = {}) => canCommit(actor, { [path]: { ...data, ...changes } }),
    canUpdate: (actor, path, changes) => isAllowed(getClient(actor).doc(path).update(changes)),
    canDelete: (actor, path) => canCommit(actor, { [path]: null }),
  };
}
