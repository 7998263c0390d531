import { randomUUID } from 'node:crypto';

import { CALLABLE_CONTRACTS } from '@/logic/api';
import { DAY_MS } from '@/logic/time';
import { buildTaskContent } from '@dev/seed/taskContent';
import { createTestTeam, createTestUser } from '@dev/seed/teamBuilder';
import { createDevContext } from '@dev/server/devContext';
import { getTeamCollection } from '@functions/documents';
import { CALLABLES } from '@functions/handlers';
import { callOverHttp, fetchIdToken } from '@test/support/httpCallable';

const ROLES = ['signedOut', 'outsider', 'removedMember', 'teammate', 'player', 'assistant', 'coach'];

/** The first of `ROLES` that may call; every later one may too. */
const LOWEST_ROLE_BY_CALLABLE = {
  requestCode: 'signedOut',
  verifyCode: 'signedOut',
  getAppStatus: 'signedOut',
  createTeam: 'outsider',
  previewInvite: 'outsider',
  joinTeam: 'outsider',
  claimPushToken: 'outsider',
  exportAccountData: 'outsider',
  deleteAccount: 'outsider',
  leaveTeam: 'teammate',
  removePost: 'player',
  getInvite: 'assistant',
  regenerateInvite: 'assistant',
  removeMember: 'assistant',
  saveTask: 'assistant',
  saveOccurrence: 'assistant',
  setOccurrenceSkipped: 'assistant',
  setTaskArchived: 'assistant',
  rescheduleOccurrence: 'assistant',
  copyWeek: 'assistant',
  setAssignmentExcused: 'assistant',
  setStaffCompletion: 'assistant',
  saveGroup: 'assistant',
  deleteGroup: 'assistant',
  saveAbsence: 'assistant',
  deleteAbsence: 'assistant',
  remindPlayers: 'assistant',
  updateTeam: 'coach',
  deleteTeam: 'coach',
  changeRole: 'coach',
  transferOwnership: 'coach',
};

const context = createDevContext();
afterAll(() => context.firestore.terminate());

/** One input that every contract accepts, since each ignores the fields it does not have. */
function buildInput(name, teamId, subjectId) {
  const dueAt = Date.now() + DAY_MS;
  const localDate = '2026-01-05';
  return {
    ...{
      teamId: name === 'createTeam' ? randomUUID() : teamId,
      name: 'U19',
      sport: 'Hockey',
      timeZone: 'Europe/Berlin',
    },
    ...{
      email: `${randomUUID()}@example.com`,
      code: '23456789',
      platform: 'ios',
      token: randomUUID(),
      cursor: null,
    },
    ...{
      role: 'player',
      userId: subjectId,
      playerId: subjectId,
      playerIds: [],
      startDate: localDate,
      endDate: localDate,
    },
    ...{
      taskId: 'a',
      newTaskId: 'b',
      occurrenceId: 'a',
      assignmentId: 'a',
      groupId: 'a',
      absenceId: 'a',
      postId: 'a',
      requestId: 'a',
    },
    ...{
      expectedRevision: 1,
      localDate,
      dueAt,
      weekStart: localDate,
      weekCount: 1,
      skipped: true,
      archived: true,
      excused: true,
      completed: true,
    },
    ...{
      taskContent: buildTaskContent(),
      assignees: { type: 'team' },
      schedule: { dueAt, repeatDays: null, repeatUntil: null },
    },
  };
}

test('every contract has a handler and an expected access level', () => {
  const expectedNames = Object.keys(LOWEST_ROLE_BY_CALLABLE).sort();
  expect(Object.keys(CALLABLE_CONTRACTS).sort()).toEqual(expectedNames);
  expect(Object.keys(CALLABLES).sort()).toEqual(expectedNames);
});

describe.each(Object.entries(LOWEST_ROLE_BY_CALLABLE))('%s', (name, lowestRole) => {
  test(`is open from ${lowestRole} upwards and denied below`, async () => {
    const { teamId, coach, assistants, players } = await createTestTeam(context, {
      assistants: ['A'],
      players: ['B', 'C', 'D', 'E'],
    });
    const [player, teammate, removedMember, subject] = players;
    const usersByRole = {
      outsider: await createTestUser(context, 'F'),
      removedMember,
      teammate,
      player,
      assistant: assistants[0],
      coach,
    };
    await getTeamCollection(context, teamId, 'memberships')
      .doc(removedMember.userId)
      .update({ active: false, role: 'assistant' });
    if (name === 'removePost')
      await getTeamCollection(context, teamId, 'posts')
        .doc('a')
        .set({ id: 'a', authorId: player.userId, createdAt: 1 });

    const outcomes = {};
    const expectedOutcomes = {};
    for (const [index, role] of ROLES.entries()) {
      const idToken = usersByRole[role] && (await fetchIdToken(usersByRole[role].userId));
      const { error } = await callOverHttp(name, buildInput(name, teamId, subject.userId), idToken);
      // Any other refusal comes from the handler, so the caller got past the access check.
      const isAllowed =
        !error || !['signedOut', 'forbidden', 'invalidInput', undefined].includes(error.details?.reason);
      outcomes[role] = isAllowed ? 'allowed' : error.status;
      expectedOutcomes[role] =
        index >= ROLES.indexOf(lowestRole) ? 'allowed' : idToken ? 'PERMISSION_DENIED' : 'UNAUTHENTICATED';
    }
    expect(outcomes).toEqual(expectedOutcomes);
  });

  test('refuses oversized and malformed input', async () => {
    const validInput = buildInput(name, 'a', 'a');
    const inputs = [{ ...validInput, padding: 'x'.repeat(100_000) }, null, 'text', [validInput]];
    if (name !== 'deleteAccount')
      inputs.push(Object.fromEntries(Object.keys(validInput).map((key) => [key, { path: '../a' }])));
    for (const input of inputs)
      expect((await callOverHttp(name, input)).error.status).toBe('INVALID_ARGUMENT');
  });
});
