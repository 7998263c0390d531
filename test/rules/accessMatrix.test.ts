import {
  ACTORS,
  buildAssignment,
  buildCompletion,
  buildFeedback,
  buildMembership,
  buildPost,
  buildReaction,
  buildReview,
  buildRun,
  buildRunDetail,
  buildTemplate,
  buildUser,
  indexByPath,
  MEMBERS,
  SIGNED_IN,
  STAFF,
  TEAM_ID,
  TEAM_PATH,
} from './support/documents';
import { listAllowedActors, readRules, setUpRulesEnvironment } from './support/environment';

const rules = setUpRulesEnvironment();

const PLAYER_AND_STAFF = ['player', ...STAFF];
const PLAYER_FILTERS = [['playerId', '==', 'player']];
const MEMBERS_READ = { get: MEMBERS, list: MEMBERS, listFiltered: MEMBERS };
const STAFF_READ = { get: STAFF, list: STAFF, listFiltered: STAFF };
const PLAYER_AND_STAFF_READ = { get: PLAYER_AND_STAFF, list: STAFF, listFiltered: PLAYER_AND_STAFF };
const NO_ACCESS = { get: [], list: [], listFiltered: [], create: [], createOwn: [], update: [], delete: [] };

const grantAllWrites = (owner) => ({ create: [owner], update: [owner], delete: [owner] });

/** A case for a server-written document, which names its owner in every field that a rule could trust. */
function createServerCase(collectionPath, expected = {}) {
  const buildDocument = (userId) => ({
    path: `${collectionPath}/${userId}`,
    data: { id: userId, teamId: TEAM_ID, userId, playerId: userId, authorId: userId, createdBy: userId },
  });
  return { buildDocument, expected };
}

function createRunDetailCase(detailId, changes, readers) {
  return {
    buildDocument: (userId) => buildRunDetail(userId, detailId),
    requiredDocuments: ACTORS.map((actor) => buildRun(actor)),
    filters: [['userId', '==', 'player']],
    changes,
    expected: { get: readers, ...grantAllWrites('player'), createOwn: SIGNED_IN },
  };
}

/**
 * `expected` lists who may perform each operation on the document of `owner`; everyone else is denied.
 * `list` reads the whole collection and `listFiltered` applies `filters`. For `createOwn`, each actor
 * writes a document in their own name.
 */
const CASES = [
  {
    buildDocument: buildUser,
    filters: [['id', '==', 'player']],
    changes: { displayName: 'Mia K.' },
    expected: { get: ['player'], create: ['player'], update: ['player'], createOwn: SIGNED_IN },
  },
  {
    buildDocument: (ownerId) => ({ path: TEAM_PATH, data: { id: TEAM_ID, name: 'U17', ownerId } }),
    owner: 'coach',
    filters: [['ownerId', '==', 'coach']],
    changes: { name: 'U18' },
    expected: { get: MEMBERS },
  },
  {
    buildDocument: (userId) => buildMembership(userId, 'player'),
    changes: { role: 'coach' },
    expected: MEMBERS_READ,
  },
  createServerCase(`${TEAM_PATH}/groups`, STAFF_READ),
  createServerCase(`${TEAM_PATH}/absences`, PLAYER_AND_STAFF_READ),
  createServerCase(`${TEAM_PATH}/tasks`, STAFF_READ),
  createServerCase(`${TEAM_PATH}/occurrences`, STAFF_READ),
  { buildDocument: buildAssignment, changes: { status: 'done' }, expected: PLAYER_AND_STAFF_READ },
  {
    buildDocument: buildCompletion,
    changes: { revision: 11, effort: 6 },
    expected: { ...PLAYER_AND_STAFF_READ, create: ['player'], update: ['player'], createOwn: MEMBERS },
  },
  {
    buildDocument: buildReview,
    owner: 'assistant',
    changes: { text: 'Rest tomorrow' },
    expected: { ...PLAYER_AND_STAFF_READ, ...grantAllWrites('assistant'), createOwn: STAFF },
  },
  {
    buildDocument: buildTemplate,
    owner: 'assistant',
    changes: { 'taskContent.title': 'Calves' },
    expected: { ...STAFF_READ, ...grantAllWrites('assistant'), createOwn: STAFF },
  },
  {
    buildDocument: buildPost,
    changes: { text: 'Edited' },
    expected: { ...MEMBERS_READ, create: ['player'], createOwn: MEMBERS },
  },
  {
    buildDocument: buildReaction,
    changes: { createdAt: 1 },
    expected: { ...MEMBERS_READ, ...grantAllWrites('player'), createOwn: MEMBERS },
  },
  createServerCase(`${TEAM_PATH}/postStats`, MEMBERS_READ),
  {
    buildDocument: buildRun,
    filters: [
      ['teamId', '==', TEAM_ID],
      ['userId', '==', 'player'],
    ],
    changes: { effort: 7 },
    expected: {
      get: PLAYER_AND_STAFF,
      listFiltered: PLAYER_AND_STAFF,
      ...grantAllWrites('player'),
      createOwn: MEMBERS,
    },
  },
  createRunDetailCase('chart', { bucketSec: 10 }, PLAYER_AND_STAFF),
  createRunDetailCase('staffRoute', { points: '' }, PLAYER_AND_STAFF),
  createRunDetailCase('route', { points: '' }, ['player']),
  {
    buildDocument: buildFeedback,
    filters: [['userId', '==', 'player']],
    changes: { body: 'Edited' },
    expected: { create: ['player'], createOwn: SIGNED_IN },
  },
  ...[
    'invites',
    'signInCodes',
    'rateLimits',
    'appVersions',
    'pushTokens',
    'invalidPushTokens',
    'deliveries',
    'reminderChecks',
    'jobStates',
    'reservations',
    'accountDeletions',
    'rosterChanges',
    'unknown',
    `${TEAM_PATH}/rosterState`,
    `${TEAM_PATH}/unknown`,
    'users/player/unknown',
  ].map((collectionPath) => createServerCase(collectionPath)),
].map(({ owner = 'player', ...testCase }) => ({ ...testCase, document: testCase.buildDocument(owner) }));

/** The actors whose write is allowed when the document at `path` is `data`, or absent if that is null. */
async function listWriters(path, data, canWrite) {
  const writers = [];
  await rules.storeDocuments({ [path]: data });
  for (const actor of ACTORS) {
    if (!(await canWrite(actor))) continue;
    writers.push(actor);
    await rules.storeDocuments({ [path]: data });
  }
  return writers;
}

/** The actors who can create `buildDocument(actor)`. */
async function listCreators(buildDocument) {
  await rules.storeDocuments(Object.fromEntries(ACTORS.map((actor) => [buildDocument(actor).path, null])));
  return listAllowedActors((actor) => rules.canSet(actor, buildDocument(actor)));
}

test.each(CASES)(
  'access to $document.path',
  async ({
    document,
    buildDocument,
    requiredDocuments = [],
    filters = PLAYER_FILTERS,
    changes = { id: 'changed' },
    expected,
  }) => {
    const { path, data } = document;
    const collectionPath = path.slice(0, path.lastIndexOf('/'));
    await rules.storeDocuments(indexByPath([...requiredDocuments, document]));

    expect({
      get: await listAllowedActors((actor) => rules.canGet(actor, path)),
      list: await listAllowedActors((actor) => rules.canRead(actor, { path: collectionPath })),
      listFiltered: await listAllowedActors((actor) =>
        rules.canRead(actor, { path: collectionPath, filters }),
      ),
      update: await listWriters(path, data, (actor) => rules.canUpdate(actor, path, changes)),
      delete: await listWriters(path, data, (actor) => rules.canDelete(actor, path)),
      create: await listWriters(path, null, (actor) => rules.canSet(actor, document)),
      createOwn: await listCreators(buildDocument),
    }).toEqual({ ...NO_ACCESS, ...expected });
  },
);

test('the matrix has a case for every collection that the rules name', () => {
  const testedCollections = CASES.map(({ document }) => document.path.split('/').at(-2));
  const namedCollections = [...readRules().matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g)].map(
    (match) => match[1],
  );
  expect(namedCollections).toContain('completions');
  expect(testedCollections).toEqual(expect.arrayContaining(namedCollections));
});
