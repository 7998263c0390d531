import { randomUUID } from 'node:crypto';

import { range, rollup } from 'd3-array';
import { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { getErrorReason } from '@/logic/errors';
import type { Role } from '@/logic/model/team';
import { getAssignmentId } from '@/logic/paths';
import type { GrantableRole } from '@/logic/teams/invite';
import { DAY_MS, MINUTE_MS } from '@/logic/time';
import { assignTestTask, completeTestAssignment } from '@dev/seed/taskBuilder';
import { addTestMember, createTestTeam, createTestUser, type TestTeam } from '@dev/seed/teamBuilder';
import { getAccountDeletionRef } from '@functions/authorization';
import { getTeamCollection, getTeamRef, readDocument } from '@functions/documents';
import { CALLABLES, invokeCallable, JOBS, TRIGGERS } from '@functions/handlers';
import { createIsolatedContext } from '@test/support/serverContext';

jest.mock('firebase-functions/logger');

const DETAILS = { name: 'U19', sport: 'Handball', timeZone: 'America/New_York' };
const context = createIsolatedContext();
const advanceContext = (elapsedMs: number) => ({
  ...context,
  currentTimeMs: context.currentTimeMs + elapsedMs,
});

let testTeam: TestTeam;
let teamId: string;
let coachId: string;
let assistantId: string;
let playerId: string;
let outsiderId: string;

beforeEach(async () => {
  testTeam = await createTestTeam(context, { assistants: ['Omar Haddad'], players: ['Mia Kern'] });
  teamId = testTeam.teamId;
  coachId = testTeam.coach.userId;
  assistantId = testTeam.assistants[0]!.userId;
  playerId = testTeam.players[0]!.userId;
  outsiderId = (await createTestUser(context, 'Zoe Hart')).userId;
});

function readMembership(userId: string) {
  return readDocument(getTeamCollection(context, teamId, 'memberships').doc(userId));
}

function readAssignment(occurrenceId: string, userId: string) {
  return readDocument(
    getTeamCollection(context, teamId, 'assignments').doc(getAssignmentId(occurrenceId, userId)),
  );
}

async function assignTask(dayOffset: number): Promise<string> {
  return (await assignTestTask(context, testTeam, { dueAt: context.currentTimeMs + dayOffset * DAY_MS }))
    .occurrenceId;
}

async function getInviteCode(role: GrantableRole = 'player', elapsedMs = 0): Promise<string> {
  return (await invokeCallable(advanceContext(elapsedMs), coachId, 'getInvite', { teamId, role })).code;
}

/** Resolves to "joined" or to the reason of the refusal. */
function attemptJoin(userId: string, code: string, elapsedMs = 0): Promise<string> {
  return invokeCallable(advanceContext(elapsedMs), userId, 'joinTeam', { code }).then(
    () => 'joined',
    getErrorReason,
  );
}

/** Writes only the fields that the limits count. */
async function addMemberships(count: number, fields: { teamId?: string; userId?: string; role: Role }) {
  const batch = context.firestore.batch();
  for (let index = 0; index < count; index++) {
    const membership = { teamId: randomUUID(), userId: randomUUID(), active: true, ...fields };
    batch.set(
      context.firestore.doc(`teams/${membership.teamId}/memberships/${membership.userId}`),
      membership,
    );
  }
  await batch.commit();
}

describe('creating and editing', () => {
  test('the creator becomes the coach, and a retry changes nothing', async () => {
    teamId = randomUUID();
    await invokeCallable(context, outsiderId, 'createTeam', { teamId, ...DETAILS, name: '  U19 ' });
    await invokeCallable(advanceContext(1000), outsiderId, 'createTeam', { teamId, ...DETAILS });
    expect(await readDocument(getTeamRef(context, teamId))).toEqual({
      ...DETAILS,
      id: teamId,
      ownerId: outsiderId,
      createdAt: context.currentTimeMs,
      deletedAt: null,
    });
    expect(await readMembership(outsiderId)).toMatchObject({
      role: 'coach',
      active: true,
      displayName: 'Zoe Hart',
    });
  });

  test('the id of an existing team is refused', async () => {
    await expect(
      invokeCallable(context, playerId, 'createTeam', { teamId, ...DETAILS }),
    ).rejects.toMatchObject({ reason: 'forbidden' });
    expect(await readDocument(getTeamRef(context, teamId))).toEqual(testTeam.team);
  });

  test('an edit changes name, sport and time zone', async () => {
    await invokeCallable(context, coachId, 'updateTeam', { teamId, ...DETAILS });
    expect(await readDocument(getTeamRef(context, teamId))).toEqual({ ...testTeam.team, ...DETAILS });
  });
});

describe('invites', () => {
  test('each role has one live invite, which lasts 14 days', async () => {
    const code = await getInviteCode();
    expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
    expect(await getInviteCode('assistant')).not.toBe(code);
    expect(await getInviteCode('player', 14 * DAY_MS - 1)).toBe(code);
    expect(await attemptJoin(outsiderId, code, 14 * DAY_MS)).toBe('inviteInvalid');
    expect(await attemptJoin(outsiderId, code, 14 * DAY_MS - 1)).toBe('joined');
    expect(await getInviteCode('player', 14 * DAY_MS)).not.toBe(code);
  });

  test.each(['getInvite', 'regenerateInvite'] as const)(
    '%s gives an assistant the player invite only',
    async (name) => {
      expect(await invokeCallable(context, assistantId, name, { teamId, role: 'player' })).toMatchObject({
        code: await getInviteCode(),
      });
      await expect(
        invokeCallable(context, assistantId, name, { teamId, role: 'assistant' }),
      ).rejects.toMatchObject({ reason: 'forbidden' });
    },
  );

  test('regenerating revokes the invite of that role only', async () => {
    const [playerCode, assistantCode] = [await getInviteCode(), await getInviteCode('assistant')];
    await invokeCallable(context, coachId, 'regenerateInvite', { teamId, role: 'player' });
    expect(await attemptJoin(outsiderId, playerCode)).toBe('inviteInvalid');
    expect(await attemptJoin(outsiderId, assistantCode)).toBe('joined');
    expect(await readMembership(outsiderId)).toMatchObject({ role: 'assistant' });
  });

  test('a preview names the team and the role without joining', async () => {
    const preview = await invokeCallable(context, outsiderId, 'previewInvite', {
      code: await getInviteCode(),
    });
    expect(preview).toEqual({
      teamId,
      teamName: 'U17',
      sport: 'Football',
      memberCount: 3,
      role: 'player',
      isMember: false,
    });
    expect(await readMembership(outsiderId)).toBeUndefined();
  });

  test('a member passes with any link of the team and keeps their role', async () => {
    const code = await getInviteCode('assistant');
    expect(await attemptJoin(playerId, code)).toBe('joined');
    expect(await readMembership(playerId)).toMatchObject({ role: 'player' });
    expect(
      await invokeCallable(advanceContext(30 * DAY_MS), playerId, 'previewInvite', { code }),
    ).toMatchObject({ isMember: true });
  });

  test('a new player gets upcoming tasks and no past ones', async () => {
    const [pastId, upcomingId] = [await assignTask(-0.5), await assignTask(2)];
    await attemptJoin(outsiderId, await getInviteCode());
    expect(await readAssignment(upcomingId, outsiderId)).toMatchObject({ status: 'open', cancelledAt: null });
    expect(await readAssignment(pastId, outsiderId)).toBeUndefined();
  });

  test('a user has 30 look-ups an hour', async () => {
    for (let index = 0; index < 30; index++)
      expect(await attemptJoin(outsiderId, '00000000')).toBe('inviteInvalid');
    await expect(
      invokeCallable(context, outsiderId, 'previewInvite', { code: await getInviteCode() }),
    ).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test('a squad that joins at the same moment is admitted and assigned, without a write of the occurrence for each', async () => {
    const occurrenceId = await assignTask(2);
    const code = await getInviteCode();
    const users = await Promise.all(Array.from({ length: 24 }, () => createTestUser(context, 'Ada Obi')));
    const setSpy = jest.spyOn(Transaction.prototype, 'set');
    expect(await Promise.all(users.map(({ userId }) => attemptJoin(userId, code)))).toEqual(
      Array(24).fill('joined'),
    );
    const occurrence = await readDocument(
      getTeamCollection(context, teamId, 'occurrences').doc(occurrenceId),
    );
    expect(Object.keys(occurrence!.resultsByPlayerId)).toHaveLength(25);
    expect(setSpy.mock.calls.filter(([{ id }]) => id === occurrenceId).length).toBeLessThan(24);
    setSpy.mockRestore();
  });
});

describe('limits', () => {
  const countOutcomes = (outcomes: string[]) =>
    Object.fromEntries(
      rollup(
        outcomes,
        ({ length }) => length,
        (outcome) => outcome,
      ),
    );

  async function joinSimultaneously(userCount: number, role: GrantableRole) {
    const code = await getInviteCode(role);
    const users = await Promise.all(range(userCount).map(() => createTestUser(context, 'Ada Obi')));
    return countOutcomes(await Promise.all(users.map(({ userId }) => attemptJoin(userId, code))));
  }

  test('30 simultaneous assistants fill the staff exactly', async () => {
    expect(await joinSimultaneously(30, 'assistant')).toEqual({ joined: 18, staffLimit: 12 });
    expect((await context.firestore.collection('reservations').get()).size).toBe(0);
  });

  test('simultaneous players fill a remaining capacity of 30 exactly', async () => {
    await addMemberships(169, { teamId, role: 'player' });
    expect(await joinSimultaneously(33, 'player')).toEqual({ joined: 30, playerLimit: 3 });
  });

  test('a user who creates 24 teams simultaneously gets 20', async () => {
    const outcomes = await Promise.all(
      range(24).map(() =>
        invokeCallable(context, outsiderId, 'createTeam', { teamId: randomUUID(), ...DETAILS }).then(
          () => 'created',
          getErrorReason,
        ),
      ),
    );
    expect(countOutcomes(outcomes)).toEqual({ created: 20, teamLimit: 4 });
  });

  test('a reservation that was never released holds its capacity only until it expires', async () => {
    await addMemberships(16, { teamId, role: 'assistant' });
    const deleteSpy = jest
      .spyOn(DocumentReference.prototype, 'delete')
      .mockRejectedValue(new Error('UNAVAILABLE'));
    expect(await joinSimultaneously(1, 'assistant')).toEqual({ joined: 1 });
    deleteSpy.mockRestore();
    const code = await getInviteCode('assistant');
    expect(await attemptJoin(outsiderId, code)).toBe('unavailable');
    expect(await attemptJoin(outsiderId, code, 5 * MINUTE_MS)).toBe('joined');
  });

  test('a team takes 200 players, also when two join at once', async () => {
    await addMemberships(198, { teamId, role: 'player' });
    const code = await getInviteCode();
    const userIds = [outsiderId, (await createTestUser(context, 'Ada Obi')).userId];
    expect((await Promise.all(userIds.map((userId) => attemptJoin(userId, code)))).sort()).toEqual([
      'joined',
      'playerLimit',
    ]);
    await expect(
      invokeCallable(context, coachId, 'changeRole', { teamId, userId: assistantId, role: 'player' }),
    ).rejects.toMatchObject({ reason: 'playerLimit' });
  });

  test('a team takes 20 staff, the coach included', async () => {
    await addMemberships(18, { teamId, role: 'assistant' });
    expect(await attemptJoin(outsiderId, await getInviteCode('assistant'))).toBe('staffLimit');
    await expect(
      invokeCallable(context, coachId, 'transferOwnership', { teamId, userId: playerId }),
    ).rejects.toMatchObject({ reason: 'staffLimit' });
    await expect(
      invokeCallable(context, coachId, 'transferOwnership', { teamId, userId: assistantId }),
    ).resolves.toBeUndefined();
  });

  test('a user is in up to 20 teams', async () => {
    await addMemberships(19, { userId: outsiderId, role: 'player' });
    const createTeam = () =>
      invokeCallable(context, outsiderId, 'createTeam', { teamId: randomUUID(), ...DETAILS });
    await createTeam();
    await expect(createTeam()).rejects.toMatchObject({ reason: 'teamLimit' });
    expect(await attemptJoin(outsiderId, await getInviteCode())).toBe('teamLimit');
  });
});

describe('leaving and removal', () => {
  test('removal cancels open assignments, keeps results and takes the player out of groups', async () => {
    const [pastId, upcomingId] = [await assignTask(-2), await assignTask(2)];
    await completeTestAssignment(context, teamId, getAssignmentId(pastId, playerId));
    await invokeCallable(context, coachId, 'saveGroup', {
      teamId,
      groupId: 'backs',
      name: 'Backs',
      playerIds: [playerId],
    });
    await invokeCallable(context, assistantId, 'removeMember', { teamId, userId: playerId });

    expect(await readMembership(playerId)).toMatchObject({ active: false, removedAt: context.currentTimeMs });
    expect(await readAssignment(upcomingId, playerId)).toMatchObject({ cancelledAt: context.currentTimeMs });
    expect(await readAssignment(pastId, playerId)).toMatchObject({ status: 'late', cancelledAt: null });
    expect(await readDocument(getTeamCollection(context, teamId, 'groups').doc('backs'))).toMatchObject({
      playerIds: [],
    });
  });

  test('a player who left can reuse the invite, and a removed one needs a newer invite', async () => {
    const code = await getInviteCode();
    await invokeCallable(context, playerId, 'leaveTeam', { teamId });
    expect(await readMembership(playerId)).toMatchObject({ active: false });
    expect(await attemptJoin(playerId, code)).toBe('joined');

    await invokeCallable(advanceContext(1), coachId, 'removeMember', { teamId, userId: playerId });
    expect(await attemptJoin(playerId, code, 2)).toBe('inviteInvalid');
    const newInvite = await invokeCallable(advanceContext(2), coachId, 'regenerateInvite', {
      teamId,
      role: 'player',
    });
    expect(await attemptJoin(playerId, newInvite.code, 3)).toBe('joined');
  });

  test('an assistant removes no staff, and the owner cannot leave', async () => {
    const colleague = await addTestMember(context, teamId, 'assistant', 'Lea Voss');
    for (const userId of [coachId, colleague.userId]) {
      await expect(
        invokeCallable(context, assistantId, 'removeMember', { teamId, userId }),
      ).rejects.toMatchObject({ reason: 'forbidden' });
    }
    await expect(invokeCallable(context, coachId, 'leaveTeam', { teamId })).rejects.toMatchObject({
      reason: 'ownsTeam',
    });
  });
});

describe('roles', () => {
  test('assignments follow a role change in both directions', async () => {
    const occurrenceId = await assignTask(2);
    await invokeCallable(context, coachId, 'changeRole', { teamId, userId: playerId, role: 'assistant' });
    await invokeCallable(context, coachId, 'changeRole', { teamId, userId: assistantId, role: 'player' });
    expect(await readAssignment(occurrenceId, playerId)).toMatchObject({
      cancelledAt: context.currentTimeMs,
    });
    expect(await readAssignment(occurrenceId, assistantId)).toMatchObject({ cancelledAt: null });
  });

  test('the owner cannot change their own role', async () => {
    await expect(
      invokeCallable(context, coachId, 'changeRole', { teamId, userId: coachId, role: 'player' }),
    ).rejects.toMatchObject({ reason: 'ownsTeam' });
  });

  test('a transfer leaves one coach, even if a second one passed the access check before it', async () => {
    await invokeCallable(context, coachId, 'transferOwnership', { teamId, userId: playerId });
    const staleCaller = { userId: coachId, team: testTeam.team, role: 'coach' } as const;
    await expect(
      CALLABLES.transferOwnership(context, { teamId, userId: assistantId }, staleCaller),
    ).rejects.toMatchObject({ reason: 'forbidden' });

    const memberships = await Promise.all([coachId, assistantId, playerId].map(readMembership));
    expect(memberships.map((membership) => membership?.role)).toEqual(['assistant', 'assistant', 'coach']);
    expect(await readDocument(getTeamRef(context, teamId))).toMatchObject({ ownerId: playerId });
  });

  test('ownership goes to no outsider, former member or account that is being deleted', async () => {
    await invokeCallable(context, playerId, 'leaveTeam', { teamId });
    await getAccountDeletionRef(context, assistantId).set({});
    for (const userId of [outsiderId, playerId, assistantId]) {
      await expect(
        invokeCallable(context, coachId, 'transferOwnership', { teamId, userId }),
      ).rejects.toMatchObject({ reason: 'notFound' });
    }
  });

  test.each([
    [
      'a demotion',
      () => invokeCallable(context, coachId, 'changeRole', { teamId, userId: assistantId, role: 'player' }),
    ],
    [
      'the removal of an assistant',
      () => invokeCallable(context, coachId, 'removeMember', { teamId, userId: assistantId }),
    ],
    ['an assistant who leaves', () => invokeCallable(context, assistantId, 'leaveTeam', { teamId })],
    [
      'a transfer',
      () => invokeCallable(context, coachId, 'transferOwnership', { teamId, userId: assistantId }),
    ],
  ])('%s revokes the assistant invite and keeps the player invite', async (_description, changeStaff) => {
    const [playerCode, assistantCode] = [await getInviteCode(), await getInviteCode('assistant')];
    await changeStaff();
    expect(await attemptJoin(outsiderId, assistantCode)).toBe('inviteInvalid');
    expect(await attemptJoin(outsiderId, playerCode)).toBe('joined');
  });
});

describe('deletion', () => {
  async function expectTeamPurged(): Promise<void> {
    expect(await readDocument(getTeamRef(context, teamId))).toBeUndefined();
    expect(await getTeamRef(context, teamId).listCollections()).toEqual([]);
    expect((await context.firestore.collection('invites').where('teamId', '==', teamId).get()).size).toBe(0);
  }

  test('deleting a team removes its data and leaves runs and other teams', async () => {
    const otherTeam = await createTestTeam(context, { players: [] });
    const runRef = context.firestore.doc(`runs/${randomUUID()}`);
    await Promise.all([assignTask(2), getInviteCode(), runRef.set({ userId: playerId, teamId })]);
    await invokeCallable(context, coachId, 'deleteTeam', { teamId });
    await expectTeamPurged();

    await JOBS.resumeTeamDeletions!.runJob(context);
    expect(await readDocument(runRef)).toEqual({ userId: playerId, teamId });
    expect(await readDocument(getTeamRef(context, otherTeam.teamId))).toEqual(otherTeam.team);
  });

  test('an interrupted deletion ends access at once, and the job finishes it', async () => {
    const code = await getInviteCode();
    jest.spyOn(context.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('DEADLINE_EXCEEDED'));
    await invokeCallable(context, coachId, 'deleteTeam', { teamId });
    expect(await readDocument(getTeamRef(context, teamId))).toMatchObject({
      deletedAt: context.currentTimeMs,
    });
    expect(await readMembership(playerId)).toMatchObject({ active: false });
    expect(await attemptJoin(outsiderId, code)).toBe('inviteInvalid');

    await JOBS.resumeTeamDeletions!.runJob(context);
    await expectTeamPurged();
  });
});

test('the current display name is copied to memberships, even by an outdated event', async () => {
  await context.firestore.doc(`users/${playerId}`).update({ displayName: 'Mia Sommer' });
  await TRIGGERS.copyDisplayName!.handleEvent(context, {
    params: { userId: playerId },
    before: { displayName: 'Mia Kern' },
    after: { displayName: 'Mia S' },
  });
  expect(await readMembership(playerId)).toMatchObject({ displayName: 'Mia Sommer' });
});
