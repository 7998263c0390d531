import { EMPTY_REPORT } from '@/logic/model/completion';
import { createUser } from '@/logic/model/user';
import { getOccurrenceId, getTeamDocumentPath, getTeamPath, getUserPath } from '@/logic/paths';
import { createAssignment, createCompletion, createPlayerResult, deriveAssignment } from '@/logic/status';
import { DAY_MS, getLocalDate, HOUR_MS } from '@/logic/time';
import { buildTaskContent } from '@dev/seed/taskContent';

export const TEAM_ID = 'u17';
const TIME_ZONE = 'Europe/Berlin';

const MEMBERS = [
  { userId: 'coach', displayName: 'Jana Weber', role: 'coach' },
  { userId: 'assistant', displayName: 'Omar Haddad', role: 'assistant' },
  { userId: 'player', displayName: 'Mia Kern', role: 'player' },
  { userId: 'teammate', displayName: 'Ada Obi', role: 'player' },
];

/** The documents of a team of four, by path. Each member's user id is listed in `MEMBERS`. */
export function buildTeamDocuments() {
  const team = {
    id: TEAM_ID,
    name: 'U17',
    sport: 'Football',
    timeZone: TIME_ZONE,
    ownerId: 'coach',
    createdAt: 0,
    deletedAt: null,
  };
  return Object.fromEntries([
    [getTeamPath(TEAM_ID), team],
    ...MEMBERS.flatMap((member) => [
      [getUserPath(member.userId), createUser(member.userId, member.displayName, 'en', 0)],
      [
        getTeamDocumentPath(TEAM_ID, 'memberships', member.userId),
        { ...member, id: member.userId, teamId: TEAM_ID, active: true, joinedAt: 0, removedAt: null },
      ],
    ]),
  ]);
}

/** A one-off task for both players. Those in `reportsByPlayerId` completed it on time. */
export function buildTaskDocuments({
  taskId = 'task',
  dueAt = Date.now() + DAY_MS,
  reportsByPlayerId = {},
  ...content
} = {}) {
  const taskContent = buildTaskContent(content);
  const localDate = getLocalDate(dueAt, TIME_ZONE);
  const sharedFields = { teamId: TEAM_ID, dueAt, assignees: { type: 'team' }, repeatDays: null };
  const task = {
    ...taskContent,
    ...sharedFields,
    id: taskId,
    repeatUntil: null,
    createdBy: 'coach',
    createdAt: 0,
    updatedAt: 0,
    archived: false,
    revision: 1,
    endsAt: dueAt,
    overridesByLocalDate: {},
    localDatesByScheduledDate: {},
  };
  const occurrence = {
    ...sharedFields,
    id: getOccurrenceId(taskId, localDate),
    taskId,
    localDate,
    taskContent,
    cancelReason: null,
    cancelledAt: null,
  };
  const assignments = ['player', 'teammate'].map((playerId) => {
    const assignment = createAssignment(occurrence, playerId);
    const report = reportsByPlayerId[playerId];
    const completion = report
      ? createCompletion(assignment, { ...EMPTY_REPORT, ...report }, Math.min(Date.now(), dueAt) - HOUR_MS)
      : null;
    return deriveAssignment(assignment, completion, Date.now());
  });
  occurrence.resultsByPlayerId = Object.fromEntries(
    assignments.map((assignment) => [assignment.playerId, createPlayerResult(assignment)]),
  );
  const documents = Object.fromEntries([
    [getTeamDocumentPath(TEAM_ID, 'tasks', taskId), task],
    [getTeamDocumentPath(TEAM_ID, 'occurrences', occurrence.id), occurrence],
    ...assignments.map((assignment) => [
      getTeamDocumentPath(TEAM_ID, 'assignments', assignment.id),
      assignment,
    ]),
  ]);
  return { task, occurrence, assignments, documents };
}
