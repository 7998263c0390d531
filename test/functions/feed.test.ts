import type { Post } from '@/logic/model/post';
import { DAY_MS } from '@/logic/time';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { getTeamCollection, getTeamRef, readDocument } from '@functions/documents';
import { invokeCallable, TRIGGERS } from '@functions/handlers';
import { createIsolatedContext } from '@test/support/serverContext';
import { buildPostDocument, buildReactionDocument } from '@test/support/statisticsDocuments';

const context = createIsolatedContext();

async function arrangePost(fields: Partial<Post> = {}) {
  const testTeam = await createTestTeam(context, {
    assistants: ['Omar Haddad'],
    players: ['Mia Kern', 'Ada Obi'],
  });
  const { teamId } = testTeam;
  const post = buildPostDocument({ teamId, authorId: testTeam.players[0]!.userId, ...fields });
  const postRef = getTeamCollection(context, teamId, 'posts').doc(post.id);
  const reactions = postRef.collection('reactions');
  const { writeTime } = await postRef.set(post);
  return {
    ...testTeam,
    post,
    postRef,
    reactions,
    receivedAt: writeTime.toMillis(),
    addReaction: (userId: string) => reactions.doc(userId).set(buildReactionDocument(post, userId)),
    readStats: () => readDocument(getTeamCollection(context, teamId, 'postStats').doc(post.id)),
    removePost: (userId: string) =>
      invokeCallable(context, userId, 'removePost', { teamId, postId: post.id }),
    deliverEvent: (triggerName = 'applyReaction') =>
      TRIGGERS[triggerName]!.handleEvent(context, {
        params: { teamId, postId: post.id },
        before: undefined,
        after: {},
      }),
  };
}

describe('reaction count', () => {
  test('12 concurrent reactions, 3 of them taken back meanwhile, count as 9', async () => {
    const { addReaction, reactions, deliverEvent, readStats } = await arrangePost();
    await Promise.all(
      Array.from({ length: 12 }, async (_, index) => {
        await addReaction(`member-${index}`);
        await deliverEvent();
        if (index >= 3) return;
        await reactions.doc(`member-${index}`).delete();
        await deliverEvent();
      }),
    );
    expect(await readStats()).toMatchObject({ reactions: 9, removed: false });
  });

  test('a repeated write and repeated events count once', async () => {
    const { addReaction, deliverEvent, readStats } = await arrangePost();
    await addReaction('member');
    await addReaction('member');
    await Promise.all([deliverEvent(), deliverEvent(), deliverEvent()]);
    expect(await readStats()).toMatchObject({ reactions: 1, reactorIds: ['member'] });
  });

  test('create events that arrive after a reaction was taken back restore nothing and reset nothing', async () => {
    const { addReaction, reactions, deliverEvent, readStats } = await arrangePost();
    await Promise.all([addReaction('first'), addReaction('second')]);
    await reactions.doc('first').delete();
    await deliverEvent();
    await deliverEvent('applyPost');
    expect(await readStats()).toMatchObject({ reactions: 1, reactorIds: ['second'] });
  });

  test('an event creates nothing in a team that is being deleted, or is gone', async () => {
    const { teamId, addReaction, deliverEvent, readStats } = await arrangePost();
    await addReaction('member');
    await getTeamRef(context, teamId).update({ deletedAt: context.currentTimeMs });
    await deliverEvent();
    await getTeamRef(context, teamId).delete();
    await deliverEvent();
    expect(await readStats()).toBeUndefined();
  });
});

describe('postedAt', () => {
  test('is the time of receipt for a post dated in the future', async () => {
    const { deliverEvent, readStats, receivedAt } = await arrangePost({
      createdAt: Date.now() + 365 * DAY_MS,
    });
    await deliverEvent('applyPost');
    expect(await readStats()).toMatchObject({ postedAt: receivedAt });
  });

  test('is the device time for a post that was uploaded later', async () => {
    const { deliverEvent, readStats, post } = await arrangePost({ createdAt: Date.now() - DAY_MS });
    await deliverEvent('applyPost');
    expect(await readStats()).toMatchObject({ postedAt: post.createdAt });
  });
});

describe('removePost', () => {
  test.each(['author', 'assistant', 'coach'] as const)(
    'the %s removes a post with its reactions; a repeat and a late event change nothing',
    async (caller) => {
      const {
        coach,
        assistants,
        post,
        postRef,
        reactions,
        addReaction,
        deliverEvent,
        removePost,
        readStats,
      } = await arrangePost();
      const userId = { author: post.authorId, assistant: assistants[0]!.userId, coach: coach.userId }[caller];
      await addReaction(coach.userId);
      await deliverEvent();
      await removePost(userId);
      await removePost(userId);
      await deliverEvent();
      expect(await readDocument(postRef)).toBeUndefined();
      expect((await reactions.get()).size).toBe(0);
      expect(await readStats()).toEqual({ id: post.id, reactions: 0, removed: true });
    },
  );

  test('a teammate is refused', async () => {
    const { players, post, postRef, removePost } = await arrangePost();
    await expect(removePost(players[1]!.userId)).rejects.toMatchObject({ reason: 'forbidden' });
    expect(await readDocument(postRef)).toEqual(post);
  });
});
