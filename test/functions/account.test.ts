import { logger } from 'firebase-functions/logger';

import { getAssignmentId, getReviewId } from '@/logic/paths';
import { addDays, DAY_MS, getLocalDate, HOUR_MS } from '@/logic/time';
import { assignTestTask, completeTestAssignment } from '@dev/seed/taskBuilder';
import { buildTaskContent } from '@dev/seed/taskContent';
import { createTestTeam, createTestUser } from '@dev/seed/teamBuilder';
import { syncReviews } from '@functions/assignments/syncAssignment';
import { getAccountDeletionRef } from '@functions/authorization';
import { getTeamCollection, readDocument } from '@functions/documents';
import { syncPostStats } from '@functions/feed/syncPostStats';
import { CALLABLES, invokeCallable, JOBS, TRIGGERS } from '@functions/handlers';
import { hashText } from '@functions/hash';
import { createFakePushSender } from '@test/support/fakePushSender';
import { recordReads } from '@test/support/recordReads';
import { createIsolatedContext } from '@test/support/serverContext';

jest.mock('firebase-functions/logger', () => ({ logger: { error: jest.fn() } }));

const USER = { userId: 'uidOfZelda', displayName: 'Zelda Quist', email: 'zelda@example.com' };
const { userId } = USER;

let context, sendMail;

beforeEach(() => {
  sendMail = jest.fn(async () => {});
  context = createIsolatedContext({ mailSender: { sendMail }, pushSender: createFakePushSender() });
});

const writeDocument = (path, data) => context.firestore.doc(path).set(data);

/** Every document as "path JSON", including those below a deleted parent. */
async function dumpDatabase(parent = context.firestore) {
  const collections = await parent.listCollections();
  const references = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const dumpDocument = async (reference) => [
    `${reference.path} ${JSON.stringify(await readDocument(reference))}`,
    ...(await dumpDatabase(reference)),
  ];
  return (await Promise.all(references.map(dumpDocument))).flat();
}

async function findUserReferences() {
  const values = [...Object.values(USER), hashText(USER.email)];
  return (await dumpDatabase()).filter((line) => values.some((value) => line.includes(value)));
}

async function writeReview(teamId, occurrenceId, playerId, authorId, text) {
  const assignmentId = getAssignmentId(occurrenceId, playerId);
  const id = getReviewId(assignmentId, authorId);
  await writeDocument(`teams/${teamId}/reviews/${id}`, {
    id,
    teamId,
    assignmentId,
    playerId,
    authorId,
    text,
    createdAt: 0,
  });
  await syncReviews(context, teamId, assignmentId);
}

async function writePost(teamId, postId, authorId, reactorId) {
  const path = `teams/${teamId}/posts/${postId}`;
  await writeDocument(path, { id: postId, teamId, authorId, text: postId, createdAt: 0 });
  await writeDocument(`${path}/reactions/${reactorId}`, { id: reactorId, teamId, postId, userId: reactorId });
  await syncPostStats(context, teamId, postId);
}

/** A player in one team and a former assistant of another, with every kind of document. */
async function createBusyAccount() {
  const { currentTimeMs } = context;
  const currentTeam = await createTestTeam(context, { players: [USER, 'Ada Obi'] });
  const { teamId, coach } = currentTeam;
  const teammateId = currentTeam.players[1].userId;
  const callAsCoach = (name, input) => invokeCallable(context, coach.userId, name, { teamId, ...input });
  const assignees = { type: 'players', playerIds: [userId, teammateId] };
  const localDate = getLocalDate(currentTimeMs + DAY_MS, 'Europe/Berlin');

  const { occurrenceId } = await assignTestTask(context, currentTeam, {
    dueAt: currentTimeMs - 3 * DAY_MS,
    assignees,
  });
  await completeTestAssignment(context, teamId, getAssignmentId(occurrenceId, userId), { note: 'own note' });
  await completeTestAssignment(context, teamId, getAssignmentId(occurrenceId, teammateId), {
    note: 'teammate note',
  });
  await writeReview(teamId, occurrenceId, userId, coach.userId, 'received reply');
  const schedule = {
    dueAt: currentTimeMs + DAY_MS,
    repeatDays: [1, 2, 3, 4, 5, 6, 7],
    repeatUntil: addDays(localDate, 1),
  };
  const { taskId } = await assignTestTask(context, currentTeam, schedule);
  await callAsCoach('saveOccurrence', { taskId, localDate, expectedRevision: 1, assignees });
  await callAsCoach('saveGroup', { groupId: 'keepers', name: 'Keepers', playerIds: assignees.playerIds });
  await callAsCoach('saveAbsence', {
    absenceId: 'trip',
    playerId: userId,
    startDate: localDate,
    endDate: localDate,
  });
  await writePost(teamId, 'ownPost', userId, teammateId);
  await writePost(teamId, 'teammatePost', teammateId, userId);

  const formerTeam = await createTestTeam(context, { players: ['Lea Voss'] });
  const formerTeamId = formerTeam.teamId;
  const formerPlayerId = formerTeam.players[0].userId;
  const membership = await readDocument(getTeamCollection(context, teamId, 'memberships').doc(userId));
  await writeDocument(`teams/${formerTeamId}/memberships/${userId}`, {
    ...membership,
    teamId: formerTeamId,
    role: 'assistant',
  });
  const createdTask = await assignTestTask(
    context,
    { ...formerTeam, coach: USER },
    { dueAt: currentTimeMs + DAY_MS },
  );
  await writeReview(
    formerTeamId,
    createdTask.occurrenceId,
    formerPlayerId,
    formerTeam.coach.userId,
    'earlier reply',
  );
  await writeReview(formerTeamId, createdTask.occurrenceId, formerPlayerId, userId, 'written reply');
  await writeDocument(`teams/${formerTeamId}/templates/own`, {
    authorId: userId,
    taskContent: buildTaskContent(),
  });
  await invokeCallable(context, userId, 'getInvite', { teamId: formerTeamId, role: 'player' });
  await invokeCallable(context, userId, 'leaveTeam', { teamId: formerTeamId });

  await writeDocument('runs/own', { id: 'own', userId, teamId, distanceM: 5000 });
  for (const id of ['chart', 'route', 'staffRoute'])
    await writeDocument(`runs/own/details/${id}`, { id, userId });
  await writeDocument('feedback/own', { id: 'own', userId, body: 'own feedback' });
  await invokeCallable(context, userId, 'claimPushToken', { token: 'device' });
  await invokeCallable(context, null, 'requestCode', { email: USER.email });
  const reviewedAssignmentPath = `teams/${formerTeamId}/assignments/${getAssignmentId(createdTask.occurrenceId, formerPlayerId)}`;
  return { teamId, teammateId, occurrenceId, reviewedAssignmentPath };
}

describe('deleteAccount', () => {
  test('leaves neither the id, the name nor the email of a busy account, and keeps what belongs to others', async () => {
    const { teamId, teammateId, occurrenceId, reviewedAssignmentPath } = await createBusyAccount();
    expect((await findUserReferences()).length).toBeGreaterThan(25);

    await invokeCallable(context, userId, 'deleteAccount', {});
    const assignmentId = getAssignmentId(occurrenceId, userId);
    await TRIGGERS.applyCompletion.handleEvent(context, { params: { teamId, assignmentId } });

    expect(logger.error).not.toHaveBeenCalled();
    expect(await findUserReferences()).toEqual([]);
    await expect(context.auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    await expect(
      invokeCallable(context, userId, 'claimPushToken', { token: 'device' }),
    ).rejects.toMatchObject({ reason: 'forbidden' });

    const readPath = (path) => readDocument(context.firestore.doc(path));
    const occurrence = await readPath(`teams/${teamId}/occurrences/${occurrenceId}`);
    expect(occurrence.resultsByPlayerId).toEqual({
      [teammateId]: expect.objectContaining({ notePreview: 'teammate note' }),
    });
    expect(await readPath(`teams/${teamId}/postStats/teammatePost`)).toMatchObject({
      reactions: 0,
      removed: false,
    });
    expect((await readPath(reviewedAssignmentPath)).latestReview.text).toBe('earlier reply');
  });

  test('an interrupted deletion is finished by the job', async () => {
    await createBusyAccount();
    const runTransaction = context.firestore.runTransaction.bind(context.firestore);
    const assignmentsQuery = context.firestore.collectionGroup('assignments').where('playerId', '==', userId);
    const transactionSpy = jest
      .spyOn(context.firestore, 'runTransaction')
      .mockImplementation(async (...args) => {
        if ((await assignmentsQuery.get()).empty)
          throw new Error('Simulated outage after the assignments were deleted');
        return runTransaction(...args);
      });
    await invokeCallable(context, userId, 'deleteAccount', {});
    transactionSpy.mockRestore();
    expect(await findUserReferences()).toContainEqual(expect.stringMatching(/^runs\/own /));

    await JOBS.resumeAccountDeletions.runJob({ ...context, currentTimeMs: context.currentTimeMs + HOUR_MS });
    expect(await findUserReferences()).toEqual([]);
  });

  test('the commit that writes the marker ends every membership', async () => {
    const { teamId } = await createTestTeam(context, { players: [USER] });
    jest.spyOn(context.firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
      await context.firestore.runTransaction(updateFunction);
      jest.spyOn(context.firestore, 'collectionGroup').mockImplementation(() => {
        throw new Error('Simulated outage after the first commit');
      });
    });
    await invokeCallable(context, userId, 'deleteAccount', {});
    const [membership, marker] = await context.firestore.getAll(
      getTeamCollection(context, teamId, 'memberships').doc(userId),
      getAccountDeletionRef(context, userId),
    );
    expect(membership.get('active')).toBe(false);
    expect(membership.updateTime).toEqual(marker.createTime);
  });

  test('a join that passed the access check before the deletion creates no membership', async () => {
    const { teamId, coach } = await createTestTeam(context, { players: [] });
    const { code } = await invokeCallable(context, coach.userId, 'getInvite', { teamId, role: 'player' });
    await createTestUser(context, USER);
    await getAccountDeletionRef(context, userId).set({});
    await expect(CALLABLES.joinTeam(context, { code }, { userId })).rejects.toMatchObject({
      reason: 'forbidden',
    });
  });

  test('removes past results without reading their occurrences', async () => {
    const testTeam = await createTestTeam(context, { players: [USER] });
    await assignTestTask(context, testTeam, { dueAt: context.currentTimeMs - 3 * DAY_MS });
    const reads = await recordReads(() => invokeCallable(context, userId, 'deleteAccount', {}));
    expect(reads.countsByCollection).not.toHaveProperty('occurrences');
    expect(reads.maxConcurrency).toBeGreaterThan(5);
    expect(await findUserReferences()).toEqual([]);
  });

  test('a resumed deletion ends an active membership and removes a result that has no assignment', async () => {
    const testTeam = await createTestTeam(context, { players: [USER] });
    const { occurrenceId } = await assignTestTask(context, testTeam, {
      dueAt: context.currentTimeMs - 3 * DAY_MS,
    });
    await getTeamCollection(context, testTeam.teamId, 'assignments')
      .doc(getAssignmentId(occurrenceId, userId))
      .delete();
    await getAccountDeletionRef(context, userId).set({ userId, resumeAt: 0 });
    await JOBS.resumeAccountDeletions.runJob(context);
    expect(await findUserReferences()).toEqual([]);
  });

  test('an owner is refused and loses nothing', async () => {
    await createTestTeam(context, { coach: USER, players: [] });
    const expectedDump = await dumpDatabase();
    await expect(invokeCallable(context, userId, 'deleteAccount', {})).rejects.toMatchObject({
      reason: 'ownsTeam',
    });
    expect(await dumpDatabase()).toEqual(expectedDump);
  });
});

describe('exportAccountData', () => {
  const exportPage = (cursor) => invokeCallable(context, userId, 'exportAccountData', { cursor });

  test('holds every record of the user and nothing of a teammate', async () => {
    const { teammateId } = await createBusyAccount();
    const { records, nextCursor } = await exportPage(null);
    const countsBySection = {};
    for (const { section } of records) countsBySection[section] = (countsBySection[section] ?? 0) + 1;

    expect(nextCursor).toBeNull();
    expect(countsBySection).toEqual({
      signIn: 1,
      profile: 1,
      memberships: 2,
      assignments: 3,
      completions: 1,
      absences: 1,
      templates: 1,
      receivedReviews: 1,
      writtenReviews: 1,
      posts: 1,
      reactions: 1,
      runs: 1,
      runDetails: 3,
      feedback: 1,
    });
    expect(records[0].data.email).toBe('zelda@example.com');
    expect(JSON.stringify(records)).not.toMatch(new RegExp(`${teammateId}|teammate note`));
  });

  test('queries its 13 sources concurrently', async () => {
    await createTestTeam(context, { players: [USER] });
    expect((await recordReads(() => exportPage(null))).maxConcurrency).toBe(13);
  });

  test('splits 5 MB of routes over pages without a gap or a repeat', async () => {
    await createTestUser(context, USER);
    const paths = Array.from({ length: 25 }, (_, index) => `runs/run${index + 10}/details/route`);
    await Promise.all(paths.map((path) => writeDocument(path, { userId, points: 'x'.repeat(200_000) })));
    const firstPage = await exportPage(null);
    const secondPage = await exportPage(firstPage.nextCursor);
    const routes = [...firstPage.records, ...secondPage.records].filter(
      ({ section }) => section === 'runDetails',
    );
    expect(routes.map(({ data }) => data.path)).toEqual(paths);
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('mailFeedback', () => {
  async function submitFeedback(id) {
    const feedback = { id, userId, topic: 'idea', body: `Text ${id}`, appVersion: '1.2.0', createdAt: 0 };
    await writeDocument(`feedback/${id}`, feedback);
    await TRIGGERS.mailFeedback.handleEvent(context, { params: { feedbackId: id }, after: feedback });
  }

  beforeEach(() => createTestUser(context, USER));

  test('mails the makers once, after any number of SMTP failures', async () => {
    sendMail.mockRejectedValue(new Error('SMTP is down'));
    for (let attempt = 0; attempt < 6; attempt += 1)
      await expect(submitFeedback('a')).rejects.toThrow('SMTP is down');
    sendMail.mockReset().mockResolvedValue(undefined);
    await submitFeedback('a');
    await submitFeedback('a');
    expect(sendMail.mock.calls.flat()).toEqual([
      {
        to: 'makers@example.com',
        replyTo: 'zelda@example.com',
        subject: 'Homestretch feedback: idea',
        text: 'Text a\n\nFrom: Zelda Quist, zelda@example.com, user id uidOfZelda\nApp version: 1.2.0\n',
      },
    ]);
  });

  test('a repeated event is not acknowledged while the first attempt can still fail', async () => {
    let repeatedEvent;
    sendMail.mockImplementationOnce(async () => {
      [repeatedEvent] = await Promise.allSettled([submitFeedback('a')]);
    });
    await submitFeedback('a');
    expect(repeatedEvent.status).toBe('rejected');
    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  test('mails at most five messages of one user in an hour', async () => {
    for (const id of 'abcdefg') await submitFeedback(id);
    expect(sendMail).toHaveBeenCalledTimes(5);
  });
});

test('getAppStatus answers without sign-in and ignores a malformed version', async () => {
  await writeDocument('appVersions/ios', { platform: 'ios', latest: '1.10.0', mandatory: true });
  await writeDocument('appVersions/android', { platform: 'android', latest: 'soon', mandatory: true });
  expect(await invokeCallable(context, null, 'getAppStatus', { platform: 'ios' })).toEqual({
    appVersion: { platform: 'ios', latest: '1.10.0', mandatory: true, storeUrl: null },
    hasPushGateway: true,
  });
  expect(
    await invokeCallable({ ...context, pushSender: null }, null, 'getAppStatus', { platform: 'android' }),
  ).toEqual({
    appVersion: null,
    hasPushGateway: false,
  });
});
