import {
  BASE_POST,
  buildAssignment,
  buildCompletion,
  buildMembership,
  buildPost,
  buildReaction,
  buildReview,
  buildTemplate,
  TEAM_PATH,
} from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const rules = setUpRulesEnvironment();

describe('completions', () => {
  const completion = buildCompletion('player');

  test('an identical replay is accepted, but other data at the same revision is not', async () => {
    expect(await rules.canSet('player', completion)).toBe(true);
    expect(await rules.canSet('player', completion)).toBe(true);
    expect(await rules.canSet('player', completion, { effort: 9 })).toBe(false);
  });

  test.each([
    ['a correction', { effort: 6 }],
    ['an undo', { undone: true }],
  ])('a stale replay does not reverse %s', async (_name, changes) => {
    await rules.storeDocument(completion);
    expect(await rules.canSet('player', completion, { ...changes, revision: 11 })).toBe(true);
    expect(await rules.canSet('player', completion)).toBe(false);
  });

  test('a teammate cannot complete the assignment in their own name', async () => {
    expect(await rules.canSet('teammate', completion, { playerId: 'teammate' })).toBe(false);
  });

  test('a completion needs an assignment, which may be cancelled', async () => {
    const { path, data } = buildAssignment('player');
    await rules.storeDocuments({ [path]: null });
    expect(await rules.canSet('player', completion)).toBe(false);
    await rules.storeDocuments({ [path]: { ...data, cancelledAt: 1 } });
    expect(await rules.canSet('player', completion)).toBe(true);
  });
});

describe('documents of another author', () => {
  test.each([
    ['review', buildReview('assistant')],
    ['template', buildTemplate('assistant')],
    ['post', buildPost('assistant')],
  ])('the coach cannot overwrite a %s by naming themselves its author', async (_name, document) => {
    await rules.storeDocument(document);
    expect(await rules.canSet('coach', document, { authorId: 'coach' })).toBe(false);
  });

  test('a review id is reserved for its author', async () => {
    expect(await rules.canSet('coach', buildReview('assistant'), { authorId: 'coach' })).toBe(false);
  });
});

test.each([
  ['review', buildReview('assistant')],
  ['template', buildTemplate('assistant')],
  ['reaction', buildReaction('assistant')],
])('writing and deleting a %s can each be replayed', async (_name, document) => {
  expect(await rules.canSet('assistant', document)).toBe(true);
  expect(await rules.canSet('assistant', document)).toBe(true);
  expect(await rules.canDelete('assistant', document.path)).toBe(true);
  expect(await rules.canDelete('assistant', document.path)).toBe(true);
});

describe('posts', () => {
  const statsPath = `${TEAM_PATH}/postStats/${BASE_POST.data.id}`;

  test('a replay is accepted until the post is removed', async () => {
    await rules.storeDocuments({ [statsPath]: { removed: false } });
    expect(await rules.canSet('teammate', BASE_POST)).toBe(true);
    await rules.storeDocuments({ [statsPath]: { removed: true }, [BASE_POST.path]: null });
    expect(await rules.canSet('teammate', BASE_POST)).toBe(false);
  });

  test('a removed post takes no reaction', async () => {
    await rules.storeDocuments({ [statsPath]: { removed: true }, [BASE_POST.path]: null });
    expect(await rules.canSet('player', buildReaction('player'))).toBe(false);
  });
});

describe('membership changes', () => {
  test('a removed player loses their own assignments and completions at once', async () => {
    const completion = buildCompletion('player');
    const checkAccess = async () => [
      await rules.canSet('player', completion),
      await rules.canGet('player', completion.path),
      await rules.canGet('player', buildAssignment('player').path),
    ];
    expect(await checkAccess()).toEqual([true, true, true]);
    await rules.storeDocument(buildMembership('player', 'player', { active: false }));
    expect(await checkAccess()).toEqual([false, false, false]);
  });

  test('an assistant who becomes a player loses staff access, also to what they wrote', async () => {
    const template = buildTemplate('assistant');
    const checkAccess = async () => [
      await rules.canSet('assistant', template),
      await rules.canGet('assistant', template.path),
      await rules.canGet('assistant', buildAssignment('player').path),
    ];
    expect(await checkAccess()).toEqual([true, true, true]);
    await rules.storeDocument(buildMembership('assistant', 'player'));
    expect(await checkAccess()).toEqual([false, false, false]);
  });

  test('a removed member cannot reactivate their membership', async () => {
    expect(await rules.canUpdate('removed', `${TEAM_PATH}/memberships/removed`, { active: true })).toBe(
      false,
    );
  });
});
