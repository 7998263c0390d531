import { addDays, DAY_MS, getLocalDate } from '@/logic/time';
import { runConcurrently } from '@functions/concurrency';
import type { ServerContext } from '@functions/context';
import { getTeamCollection, readDocuments } from '@functions/documents';
import { invokeCallable } from '@functions/handlers';

import { seedFreeRunsAndFeed } from './sampleFeed';
import { buildSampleTasks, INJURY_DAYS, SAMPLE_GROUPS } from './samplePlan';
import { INJURED_PLAYER, SAMPLE_PLAYERS } from './samplePlayers';
import { seedResult } from './sampleResults';
import { assignTestTask, markTestTeamMissed } from './taskBuilder';
import { createTestTeam } from './teamBuilder';
import { TEST_USERS } from './testUsers';

const TEAM_AGE_MS = 40 * DAY_MS;

/** Creates a made-up team with a month of history, through the app's own handlers and run engine. */
export async function seedDatabase(
  context: ServerContext,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
): Promise<void> {
  const today = getLocalDate(context.currentTimeMs, timeZone);
  const testTeam = await createTestTeam(
    { ...context, currentTimeMs: context.currentTimeMs - TEAM_AGE_MS },
    {
      teamId: 'u17',
      timeZone,
      coach: TEST_USERS.coach,
      assistants: [TEST_USERS.assistant],
      players: SAMPLE_PLAYERS,
    },
  );
  const { teamId, coach } = testTeam;

  for (const group of SAMPLE_GROUPS)
    await invokeCallable(context, coach.userId, 'saveGroup', { teamId, ...group });
  await invokeCallable(context, coach.userId, 'saveAbsence', {
    teamId,
    absenceId: 'injury',
    playerId: INJURED_PLAYER.userId,
    startDate: addDays(today, INJURY_DAYS.start),
    endDate: addDays(today, INJURY_DAYS.end),
  });
  await runConcurrently(buildSampleTasks(today, timeZone), (task) => assignTestTask(context, testTeam, task));

  await runConcurrently(SAMPLE_PLAYERS, async (player) => {
    const assignments = await readDocuments(
      getTeamCollection(context, teamId, 'assignments').where('playerId', '==', player.userId),
    );
    for (const assignment of assignments) await seedResult(context, assignment, player);
  });
  await markTestTeamMissed(context, teamId);
  await seedFreeRunsAndFeed(context, testTeam, today);
}
