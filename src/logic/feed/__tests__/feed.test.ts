import type { Post, PostStats } from '@/logic/model/post';
import { findPersonalBests } from '@/logic/statistics/personalBests';
import { DAY_MS } from '@/logic/time';
import { buildPostDocument, buildRunDocument } from '@test/support/statisticsDocuments';
import { buildTaskDocuments } from '@test/support/teamDocuments';

import { buildFeedEntries } from '../feedEntries';
import { createRunSubject, createTaskSubject, isSelfReported, isSubjectShared } from '../postSubjects';
import { listShareOffers } from '../shareOffers';

function buildStats({ id, createdAt }: Post, fields: Partial<PostStats>): PostStats {
  return { id, createdAt, postedAt: createdAt, reactions: 0, reactorIds: [], removed: false, ...fields };
}

describe('buildFeedEntries', () => {
  const futurePost = buildPostDocument({ id: 'future', createdAt: 9000 });
  const sources = {
    posts: [
      futurePost,
      buildPostDocument({ id: 'later', createdAt: 300 }),
      buildPostDocument({ id: 'earlier', createdAt: 100 }),
    ],
    postStats: [buildStats(futurePost, { postedAt: 200, reactions: 2, reactorIds: ['coach', 'player'] })],
    startMs: 0,
    userId: 'player',
    currentTimeMs: 1000,
  };

  test('a post dated in the future is ordered by the time the server received it', () => {
    expect(buildFeedEntries(sources).map(({ post }) => post.id)).toEqual(['later', 'future', 'earlier']);
  });

  test('such a post is left out until the loaded pages reach that time', () => {
    const entries = buildFeedEntries({ ...sources, posts: sources.posts.slice(0, 2), startMs: 300 });
    expect(entries.map(({ post }) => post.id)).toEqual(['later']);
  });

  test('the count of other reactions excludes only that of the reader', () => {
    expect(buildFeedEntries(sources)[1]?.otherReactionCount).toBe(1);
    expect(buildFeedEntries({ ...sources, userId: 'teammate' })[1]?.otherReactionCount).toBe(2);
  });
});

describe('post subjects', () => {
  test('a run contributes its totals, and neither note nor effort', () => {
    expect(createRunSubject(buildRunDocument({ note: 'Knee hurt', effort: 9 }))?.achievement).toEqual({
      type: 'run',
      taskTitle: null,
      distanceM: 5000,
      movingSec: 1500,
      paceSecPerKm: 300,
    });
  });

  test('a run can be shared from 50 m', () => {
    expect(createRunSubject(buildRunDocument({ distanceM: 49.9 }))).toBeNull();
    expect(createRunSubject(buildRunDocument({ id: 'run', distanceM: 50 }))?.runId).toBe('run');
  });

  test.each([
    ['recorded', 'run', [{ sec: 96, meters: 400 }], 240, false],
    ['typed', null, [], 250, true],
  ])(
    'a task with a %s run contributes the totals of that run',
    (_description, runId, workIntervals, paceSecPerKm, isTyped) => {
      const runResult = { planned: null, distanceM: 1600, movingSec: 400, workIntervals };
      const [assignment] = buildTaskDocuments({
        title: 'Laps',
        kind: 'run',
        reportsByPlayerId: { player: { runId, runResult } },
      }).assignments;
      const subject = createTaskSubject(assignment!)!;
      expect(subject).toEqual({
        achievement: { type: 'run', taskTitle: 'Laps', distanceM: 1600, movingSec: 400, paceSecPerKm },
        runId,
        assignmentId: assignment!.id,
      });
      expect(isSelfReported(subject)).toBe(isTyped);
    },
  );

  test.each<[string, Partial<Post>, boolean]>([
    ['the run', {}, true],
    ['its task', { achievement: { type: 'task', taskTitle: 'Laps', kind: 'run' }, runId: null }, true],
    ['another run of its task', { runId: 'other' }, false],
    [
      'its personal best',
      { achievement: { type: 'personalBest', distanceM: 1000, durationSec: 240, previousDurationSec: null } },
      false,
    ],
  ])('whether a post of %s marks a run as shared', (_description, postFields, isShared) => {
    const subject = createRunSubject(buildRunDocument({ assignmentId: 'assignment' }))!;
    expect(
      isSubjectShared({ subject, reachedAt: 0 }, [buildPostDocument({ ...subject, ...postFields })]),
    ).toBe(isShared);
  });

  test('only a completed task that is not rehab can be shared', () => {
    const listAchievements = (kind: 'strength' | 'rehab') =>
      buildTaskDocuments({
        title: 'Legs',
        kind,
        reportsByPlayerId: { player: { note: 'Hard' } },
      }).assignments.map((assignment) => createTaskSubject(assignment)?.achievement);
    expect(listAchievements('strength')).toEqual([
      { type: 'task', taskTitle: 'Legs', kind: 'strength' },
      undefined,
    ]);
    expect(listAchievements('rehab')).toEqual([undefined, undefined]);
  });
});

describe('share offers', () => {
  const endedAt = Date.parse('2027-01-04T17:00Z');
  const bests = findPersonalBests([
    buildRunDocument({ id: 'run', endedAt, best1KmSec: 270, best5KmSec: 1500 }),
  ]);

  test('a personal best is offered for 7 days, the longer distance first', () => {
    expect(listShareOffers([], bests, endedAt + 7 * DAY_MS - 1).map(({ id }) => id)).toEqual([
      'best:5000:run',
      'best:1000:run',
    ]);
    expect(listShareOffers([], bests, endedAt + 7 * DAY_MS)).toEqual([]);
  });

  test('a post settles the offer of its own run and distance only', () => {
    const offers = listShareOffers([], bests, endedAt);
    const posts = [
      buildPostDocument(offers[0]!.subject),
      buildPostDocument({ ...offers[1]!.subject, runId: 'other' }),
    ];
    expect(offers.map((offer) => isSubjectShared(offer, posts))).toEqual([true, false]);
  });

  test('a streak milestone is settled by a streak post made after it', () => {
    const [assignment] = buildTaskDocuments({ reportsByPlayerId: { player: {} } }).assignments;
    const [offer] = listShareOffers(Array(6).fill({ ...assignment, completedAt: endedAt }), [], endedAt);
    expect(offer?.subject.achievement).toEqual({ type: 'streak', streakLength: 5 });
    expect(isSubjectShared(offer!, [buildPostDocument({ createdAt: endedAt - 1 })])).toBe(false);
    expect(isSubjectShared(offer!, [buildPostDocument({ createdAt: endedAt + 1 })])).toBe(true);
  });
});
