import { hashText } from '@functions/hash';

import {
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
} from './support/documents';
import { setUpRulesEnvironment } from './support/environment';

const rules = setUpRulesEnvironment();

const markAccountDeleted = (userId) => rules.storeDocuments({ [`accountDeletions/${hashText(userId)}`]: {} });

test.each([
  ['user', buildUser],
  ['run', buildRun],
  ['route', (userId) => buildRunDetail(userId, 'route')],
  ['feedback', buildFeedback],
])('the still-valid token of a deleted account writes no %s', async (_name, buildDocument) => {
  const document = buildDocument('assistant');
  await rules.storeDocument(buildRun('assistant'));
  expect(await rules.canSet('assistant', document)).toBe(true);

  await markAccountDeleted('assistant');
  expect(await rules.canSet('assistant', document)).toBe(false);
  await rules.storeDocuments({ [document.path]: null });
  expect(await rules.canSet('assistant', document)).toBe(false);
});

test.each([
  ['completion', buildCompletion],
  ['review', buildReview],
  ['template', buildTemplate],
  ['post', buildPost],
  ['reaction', buildReaction],
])(
  'a %s depends on the membership that a deletion ends, without a look-up of the marker',
  async (_name, buildDocument) => {
    const document = buildDocument('assistant');
    await markAccountDeleted('assistant');
    expect(await rules.canSet('assistant', document)).toBe(true);

    const { path, data } = buildMembership('assistant', 'assistant');
    await rules.storeDocuments({ [path]: { ...data, active: false } });
    expect(await rules.canSet('assistant', document)).toBe(false);
    await rules.storeDocuments({ [document.path]: null });
    expect(await rules.canSet('assistant', document)).toBe(false);
  },
);

test('a deletion marker affects no other account', async () => {
  await markAccountDeleted('assistant');
  expect(await rules.canSet('player', buildUser('player'))).toBe(true);
});

test('feedback can be replayed by its author only', async () => {
  const feedback = buildFeedback('player');
  await rules.storeDocument(feedback);
  expect(await rules.canSet('player', feedback)).toBe(true);
  expect(await rules.canSet('teammate', feedback)).toBe(false);
  expect(await rules.canSet('teammate', feedback, { userId: 'teammate' })).toBe(false);
});
