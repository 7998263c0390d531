import type { CompletionReport } from '@/logic/model/completion';
import type { RunPlan } from '@/logic/model/taskContent';
import { getAssignmentId } from '@/logic/paths';
import { addDays, getLocalDate, getTimeMs, HOUR_MS } from '@/logic/time';
import { assignTestTask, completeTestAssignment, markTestTeamMissed } from '@dev/seed/taskBuilder';
import { createTestTeam } from '@dev/seed/teamBuilder';
import type { ServerContext } from '@functions/context';
import { invokeCallable } from '@functions/handlers';

const TIME_ZONE = 'Europe/Berlin';
export const LONG_NOTE = 'Calf felt tight after the second lap, so I stopped and walked home.';

const RUN_PLAN: RunPlan = { intervals: [{ workMeters: 400, restSec: 60 }], repeats: 4 };
const PLAYER_NAMES = ['Mia Kern', 'Ada Obi', 'Ines Roa', 'Ella Berg', 'Zoe Hart', 'Nora Lind', 'Tia Moss'];

function buildRecordedReport(lapSeconds: number[], effort: number, note = ''): Partial<CompletionReport> {
  const workIntervals = lapSeconds.map((sec) => ({ sec, meters: 400 }));
  const movingSec = lapSeconds.reduce((totalSec, sec) => totalSec + sec);
  return {
    effort,
    note,
    runId: `run-${lapSeconds.join('-')}`,
    runResult: { planned: RUN_PLAN, distanceM: 400 * lapSeconds.length, movingSec, workIntervals },
  };
}

/**
 * 4 × 400 m on three consecutive days, the last of them three days ago. On that date:
 *
 * | Player | Laps (s)        | Pace | Day before | Effort | Status              |
 * | Mia    | 82, 83, 83, 84  | 3:28 | 3:35       | 7      | done                |
 * | Ada    | 88, 88, 88, 88  | 3:40 | missed     | 6      | late; 3:45 on day 1 |
 * | Ines   | 84, 89, 95, 100 | 3:50 | 3:45       | 7      | done                |
 * | Ella   | 97, 103         | 4:10 | 4:00       | 10     | done, with a note   |
 * | Zoe    | 1.6 km in 16:08 | 10:05| missed     | 5      | done, self-reported |
 * | Nora   |                 |      | missed     |        | missed all three    |
 * | Tia    |                 |      | missed     |        | excused             |
 */
export async function arrangeIntervalSeries(context: ServerContext) {
  const testTeam = await createTestTeam(context, { players: PLAYER_NAMES, timeZone: TIME_ZONE });
  const { teamId, coach, players } = testTeam;
  const firstDate = addDays(getLocalDate(context.currentTimeMs, TIME_ZONE), -5);
  const getDueAt = (dateIndex: number) => getTimeMs(addDays(firstDate, dateIndex), '20:00', TIME_ZONE);
  const { occurrenceIds } = await assignTestTask(context, testTeam, {
    title: '4 × 400 m',
    kind: 'run',
    runPlan: RUN_PLAN,
    dueAt: getDueAt(0),
    repeatDays: [1, 2, 3, 4, 5, 6, 7],
    repeatUntil: addDays(firstDate, 2),
  });
  const getPlayerId = (firstName: string) =>
    players.find(({ displayName }) => displayName.startsWith(firstName))!.userId;
  const getId = (dateIndex: number, firstName: string) =>
    getAssignmentId(occurrenceIds[dateIndex]!, getPlayerId(firstName));

  const completions: [
    dateIndex: number,
    firstName: string,
    hoursAfterDue: number,
    Partial<CompletionReport>,
  ][] = [
    [0, 'Mia', -2, buildRecordedReport([88, 88, 88, 88], 7)],
    [0, 'Ada', -2, buildRecordedReport([90, 90, 90, 90], 7)],
    [1, 'Mia', -2, buildRecordedReport([86, 86, 86, 86], 6)],
    [1, 'Ines', -2, buildRecordedReport([90, 90, 90, 90], 6)],
    [1, 'Ella', -2, buildRecordedReport([96, 96, 96, 96], 8)],
    [2, 'Mia', -4, buildRecordedReport([82, 83, 83, 84], 7)],
    [2, 'Ada', 1, buildRecordedReport([88, 88, 88, 88], 6)],
    [2, 'Ines', -5, buildRecordedReport([84, 89, 95, 100], 7)],
    [2, 'Ella', -1, buildRecordedReport([97, 103], 10, LONG_NOTE)],
    [
      2,
      'Zoe',
      -3,
      { effort: 5, runResult: { planned: RUN_PLAN, distanceM: 1600, movingSec: 968, workIntervals: [] } },
    ],
  ];
  await Promise.all(
    completions.map(([dateIndex, firstName, hoursAfterDue, report]) =>
      completeTestAssignment(
        context,
        teamId,
        getId(dateIndex, firstName),
        report,
        getDueAt(dateIndex) + hoursAfterDue * HOUR_MS,
      ),
    ),
  );
  await invokeCallable(context, coach.userId, 'setAssignmentExcused', {
    teamId,
    assignmentId: getId(2, 'Tia'),
    excused: true,
  });
  await markTestTeamMissed(context, teamId);
  return {
    ...testTeam,
    occurrenceIds,
    getPlayerId,
    lastDate: addDays(firstDate, 2),
    lastPath: `/results/${occurrenceIds[2]}`,
  };
}
