import { computePace } from '@/logic/metrics';
import type { Achievement, Post } from '@/logic/model/post';
import type { Run } from '@/logic/model/run';
import { addDays, getTimeMs, type LocalDate, MINUTE_MS } from '@/logic/time';
import type { ServerContext } from '@functions/context';
import { getTeamCollection } from '@functions/documents';
import { syncPostStats } from '@functions/feed/syncPostStats';

import { saveTestRun } from './runBuilder';
import { SAMPLE_PLAYERS } from './samplePlayers';
import type { TestTeam } from './teamBuilder';

/** A run with `text` is shared to the feed. `day` is an offset from today. */
const FREE_RUNS = [
  {
    userId: 'ada-obi',
    day: -1,
    localTime: '17:10',
    distanceM: 5200,
    paceSecPerKm: 284,
    text: 'Finally under 24 minutes!',
    isPersonalBest: true,
  },
  {
    userId: 'zoe-hart',
    day: -1,
    localTime: '07:05',
    distanceM: 6200,
    paceSecPerKm: 338,
    text: 'Before school. Cold but worth it.',
  },
  { userId: 'player', day: -3, localTime: '10:20', distanceM: 8400, paceSecPerKm: 318, text: '' },
  { userId: 'hana-sato', day: -5, localTime: '16:00', distanceM: 4100, paceSecPerKm: 331 },
  { userId: 'player', day: -13, localTime: '11:00', distanceM: 6500, paceSecPerKm: 326 },
  {
    userId: 'lea-voss',
    day: -17,
    localTime: '15:30',
    distanceM: 7000,
    paceSecPerKm: 335,
    text: 'Longest run this season.',
  },
];

function buildAchievement({ distanceM, movingSec, best5KmSec }: Run, isPersonalBest = false): Achievement {
  if (isPersonalBest && best5KmSec)
    return { type: 'personalBest', distanceM: 5000, durationSec: best5KmSec, previousDurationSec: null };
  return {
    type: 'run',
    taskTitle: null,
    distanceM,
    movingSec,
    paceSecPerKm: computePace([{ sec: movingSec, meters: distanceM }]) ?? null,
  };
}

async function addPost(context: ServerContext, post: Post, reactionCount: number): Promise<void> {
  const { id: postId, teamId, createdAt } = post;
  const postRef = getTeamCollection(context, teamId, 'posts').doc(postId);
  const batch = context.firestore.batch().set(postRef, post);
  for (const { userId } of SAMPLE_PLAYERS.slice(-reactionCount)) {
    batch.set(postRef.collection('reactions').doc(userId), { id: userId, teamId, postId, userId, createdAt });
  }
  await batch.commit();
  await syncPostStats(context, teamId, postId);
}

export async function seedFreeRunsAndFeed(
  context: ServerContext,
  { teamId, team }: TestTeam,
  today: LocalDate,
): Promise<void> {
  for (const [index, { day, localTime, text, isPersonalBest, ...spec }] of FREE_RUNS.entries()) {
    const run = await saveTestRun(context, {
      ...spec,
      teamId,
      seed: index,
      effort: 6,
      startedAt: getTimeMs(addDays(today, day), localTime, team.timeZone),
    });
    if (text === undefined) continue;
    const achievement = buildAchievement(run, isPersonalBest);
    const post = {
      id: `post-${index}`,
      teamId,
      authorId: run.userId,
      runId: run.id,
      assignmentId: null,
      achievement,
      text,
      createdAt: run.endedAt + 5 * MINUTE_MS,
    };
    await addPost(context, post, FREE_RUNS.length + 1 - index);
  }
}
