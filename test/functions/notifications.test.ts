import { sum } from 'd3-array';

import { getAssignmentId, getReviewId } from '@/logic/paths';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/logic/time';
import { assignTestTask, completeTestAssignment } from '@dev/seed/taskBuilder';
import { buildTaskContent } from '@dev/seed/taskContent';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { getTeamCollection, getUserRef, readDocument } from '@functions/documents';
import { invokeCallable, JOBS, TRIGGERS } from '@functions/handlers';
import { createFakePushSender } from '@test/support/fakePushSender';
import { recordReads } from '@test/support/recordReads';
import { createIsolatedContext } from '@test/support/serverContext';

/** Tuesday, 18:00 in Berlin. It lies in the past, so every document is recent by the context's clock. */
const DUE_AT = Date.parse('2026-01-13T17:00Z');

let context, pushSender, testTeam, teamId, mia, ada;

const getContextAt = (minutesAfterDue) => ({
  ...context,
  currentTimeMs: DUE_AT + minutesAfterDue * MINUTE_MS,
});
const runReminderJob = (minutesAfterDue) => JOBS.sendReminders.runJob(getContextAt(minutesAfterDue));
const callAsCoach = (name, input, callContext = context) =>
  invokeCallable(callContext, testTeam.coach.userId, name, { teamId, ...input });
const takeMessages = () =>
  pushSender.messages
    .splice(0)
    .map(({ token, title, body }) => `${token} | ${title} | ${body}`)
    .sort();

async function updateUser({ userId }, changes, eventContext = context) {
  const userRef = getUserRef(context, userId);
  const before = await readDocument(userRef);
  await userRef.update(changes);
  await TRIGGERS.checkRemindersOfUser.handleEvent(eventContext, {
    params: { userId },
    before,
    after: { ...before, ...changes },
  });
}

async function assignToMia(spec = {}, callContext = context) {
  const assignees = { type: 'players', playerIds: [mia.userId] };
  const task = await assignTestTask(callContext, testTeam, {
    dueAt: DUE_AT,
    title: 'Core',
    assignees,
    ...spec,
  });
  return { ...task, assignmentId: getAssignmentId(task.occurrenceId, mia.userId) };
}

beforeEach(async () => {
  pushSender = createFakePushSender();
  context = createIsolatedContext({ pushSender, currentTimeMs: DUE_AT - DAY_MS });
  testTeam = await createTestTeam(context, { assistants: ['Omar Haddad'] });
  teamId = testTeam.teamId;
  // The third player has no token.
  [mia, ada] = testTeam.players;
  const usersByToken = { mia, ada, coach: testTeam.coach, assistant: testTeam.assistants[0] };
  await Promise.all(
    Object.entries(usersByToken).map(([pushToken, user]) =>
      updateUser(user, { pushToken, pushPlatform: 'ios' }),
    ),
  );
});

describe('reminders', () => {
  test('go out at the lead time and the due time, once each even when jobs overlap', async () => {
    const { assignmentId } = await assignToMia();
    await runReminderJob(-61);
    expect(takeMessages()).toEqual([]);

    await Promise.all([runReminderJob(-60), runReminderJob(-60)]);
    await runReminderJob(-55);
    expect(pushSender.messages[0]).toMatchObject({
      expiresAt: DUE_AT,
      data: { userId: mia.userId, teamId, assignmentId },
    });
    expect(takeMessages()).toEqual(['mia | Core | Due in 60 minutes.']);

    await runReminderJob(0);
    await runReminderJob(5);
    expect(takeMessages()).toEqual(['mia | Core | Due now. Tap to open it.']);
  });

  test('use the language of the player and hide the title of a rehab task', async () => {
    await updateUser(mia, { locale: 'de' });
    await assignToMia({ kind: 'rehab', title: 'Torn ligament', painLimit: 4 });
    await runReminderJob(-60);
    expect(takeMessages()).toEqual(['mia | Persönliches Training | Fällig in 60 Minuten.']);
  });

  test.each([
    ['completed', ({ assignmentId }) => completeTestAssignment(context, teamId, assignmentId)],
    [
      'completed before the trigger has run',
      ({ assignmentId }) =>
        getTeamCollection(context, teamId, 'completions').doc(assignmentId).set({ undone: false }),
    ],
    ['excused', ({ assignmentId }) => callAsCoach('setAssignmentExcused', { assignmentId, excused: true })],
    ['archived', ({ taskId }) => callAsCoach('setTaskArchived', { taskId, archived: true })],
    ['of a removed player', () => callAsCoach('removeMember', { userId: mia.userId })],
    ['of a player whose reminders are off', () => updateUser(mia, { reminderLeadMin: 0 })],
  ])('skip an assignment that is %s', async (_title, changeState) => {
    await changeState(await assignToMia());
    await runReminderJob(-60);
    await runReminderJob(0);
    expect(pushSender.attemptCount).toBe(0);
  });

  test('follow a changed lead time and a changed due time', async () => {
    const { taskId } = await assignToMia();
    await updateUser(mia, { reminderLeadMin: 120 });
    await runReminderJob(-120);
    expect(takeMessages()).toEqual(['mia | Core | Due in 120 minutes.']);

    await callAsCoach('saveOccurrence', {
      taskId,
      localDate: '2026-01-13',
      expectedRevision: 1,
      dueAt: DUE_AT + 3 * HOUR_MS,
    });
    await runReminderJob(0);
    expect(takeMessages()).toEqual([]);
    await runReminderJob(60);
    expect(takeMessages()).toEqual(['mia | Core | Due in 120 minutes.']);
  });

  test('a failed send holds up nobody else and is retried only while it is useful', async () => {
    await assignToMia({ assignees: { type: 'team' } });
    pushSender.outcomesByToken = { mia: 'failure' };
    await expect(runReminderJob(-60)).rejects.toThrow();
    expect(takeMessages()).toEqual(['ada | Core | Due in 60 minutes.']);
    pushSender.outcomesByToken = {};
    await runReminderJob(-55);
    expect(takeMessages()).toEqual(['mia | Core | Due in 55 minutes.']);
    await runReminderJob(60);
    expect(takeMessages()).toEqual([]);
  });

  test('a run reads no assignment between reminder times', async () => {
    await assignToMia();
    const readCountsByMinute = {};
    for (let minute = -125; minute <= 60; minute += 5) {
      const { countsByCollection } = await recordReads(() => runReminderJob(minute));
      const readCount = sum(Object.values(countsByCollection)) - countsByCollection.jobStates;
      if (readCount !== 0) readCountsByMinute[minute] = readCount;
    }
    expect(readCountsByMinute).toEqual({ '-120': 2, '-60': 6, '-30': 2, 0: 6 });
    expect(takeMessages()).toHaveLength(2);
  });

  test('a run catches up on the runs that were missed', async () => {
    await assignToMia();
    await runReminderJob(-180);
    await runReminderJob(-20);
    expect(takeMessages()).toEqual(['mia | Core | Due in 20 minutes.']);
    await runReminderJob(50);
    expect(takeMessages()).toEqual(['mia | Core | Due now. Tap to open it.']);
  });

  test('a task that is created inside the lead time is reminded of once, unless it is completed first', async () => {
    await runReminderJob(-25);
    const { occurrenceId } = await assignToMia({ assignees: { type: 'team' } }, getContextAt(-22));
    await completeTestAssignment(getContextAt(-21), teamId, getAssignmentId(occurrenceId, ada.userId));
    await runReminderJob(-20);
    const { countsByCollection } = await recordReads(() => runReminderJob(-15));
    expect(takeMessages()).toEqual(['mia | Core | Due in 20 minutes.']);
    expect(countsByCollection).toEqual({ jobStates: 1 });
  });

  test('an excusal that ends and a lead time that grows inside the lead time are followed', async () => {
    const { assignmentId } = await assignToMia({ assignees: { type: 'team' } });
    await callAsCoach('setAssignmentExcused', { assignmentId, excused: true });
    await updateUser(ada, { reminderLeadMin: 30 });
    await runReminderJob(-50);
    await callAsCoach('setAssignmentExcused', { assignmentId, excused: false }, getContextAt(-48));
    await updateUser(ada, { reminderLeadMin: 60 }, getContextAt(-48));
    await runReminderJob(-45);
    expect(takeMessages()).toEqual(['ada | Core | Due in 45 minutes.', 'mia | Core | Due in 45 minutes.']);
  });

  test('a run that overtakes a slow one sends no duplicate', async () => {
    await assignToMia();
    jest.spyOn(pushSender, 'sendPush').mockImplementationOnce(async (message) => {
      await runReminderJob(-55);
      return pushSender.sendPush(message);
    });
    await runReminderJob(-60);
    await runReminderJob(-50);
    expect(takeMessages()).toEqual(['mia | Core | Due in 60 minutes.']);
  });

  test('an invalid token is tried once, and a new one works', async () => {
    await assignToMia();
    pushSender.outcomesByToken = { mia: 'invalidToken' };
    await runReminderJob(-60);
    await runReminderJob(0);
    expect(pushSender.attemptCount).toBe(1);
    await updateUser(mia, { pushToken: 'renewed' }, getContextAt(2));
    await runReminderJob(5);
    expect(takeMessages()).toEqual(['renewed | Core | Due now. Tap to open it.']);
  });

  test('a shared device gets only the messages of the user who registered it last', async () => {
    await assignToMia({ assignees: { type: 'team' } });
    await updateUser(ada, { pushToken: 'mia' });
    await invokeCallable(context, ada.userId, 'claimPushToken', { token: 'mia' });
    await runReminderJob(-60);
    await invokeCallable(context, mia.userId, 'claimPushToken', { token: 'mia' });
    await runReminderJob(0);
    expect(pushSender.messages.map(({ data }) => data.userId)).toEqual([ada.userId, mia.userId]);
  });
});

describe('remindPlayers', () => {
  test('reaches those who have not completed, once an hour', async () => {
    const { occurrenceId, assignmentId } = await assignToMia({ assignees: { type: 'team' } });
    await completeTestAssignment(context, teamId, assignmentId);
    const remindAt = (minuteCount) =>
      callAsCoach('remindPlayers', { occurrenceId }, getContextAt(minuteCount));

    expect(await remindAt(0)).toEqual({ playerCount: 2, reachedCount: 1 });
    expect(takeMessages()).toEqual(['ada | Core | Jana Weber reminds you to complete this task.']);
    await expect(remindAt(59)).rejects.toMatchObject({ reason: 'rateLimited' });
    expect(await remindAt(60)).toEqual({ playerCount: 2, reachedCount: 1 });
  });

  test('a gateway outage does not use up the hour', async () => {
    const { occurrenceId } = await assignToMia();
    pushSender.outcomesByToken = { mia: 'failure' };
    await expect(callAsCoach('remindPlayers', { occurrenceId })).rejects.toMatchObject({
      reason: 'unavailable',
    });
    pushSender.outcomesByToken = {};
    expect(await callAsCoach('remindPlayers', { occurrenceId })).toEqual({ playerCount: 1, reachedCount: 1 });
  });
});

describe('task changes', () => {
  const emitReconciled = (taskId, revision) =>
    TRIGGERS.notifyTaskChange.handleEvent(context, {
      params: { teamId, taskId },
      before: { reconciledRevision: revision - 1 },
      after: { reconciledRevision: revision },
    });

  test('a series is one message, also when the event repeats, and the toggle silences it', async () => {
    await updateUser(ada, { notifyTaskChanges: false });
    const { taskId } = await assignToMia({
      assignees: { type: 'team' },
      repeatDays: [2, 4],
      repeatUntil: '2026-01-31',
    });
    await emitReconciled(taskId, 1);
    await emitReconciled(taskId, 1);
    expect(takeMessages()).toEqual([
      expect.stringMatching(/^mia \| New task: Core \| U17 · Next due Tue,? 13 Jan, 18:00$/),
    ]);
  });

  test('an edit reaches only the players whose plan changed', async () => {
    const { taskId } = await assignToMia();
    await emitReconciled(taskId, 1);
    takeMessages();
    const saveOccurrence = (changes) =>
      callAsCoach('saveOccurrence', { taskId, localDate: '2026-01-13', ...changes });

    await saveOccurrence({ expectedRevision: 1, assignees: { type: 'team' } });
    await emitReconciled(taskId, 2);
    expect(takeMessages()).toEqual([expect.stringMatching(/^ada \| New task: Core \| /)]);

    await saveOccurrence({ expectedRevision: 2, dueAt: DUE_AT + HOUR_MS });
    await emitReconciled(taskId, 3);
    expect(takeMessages()).toEqual([
      expect.stringMatching(/^ada \| Task updated: Core \| .*19:00$/),
      expect.stringMatching(/^mia \| Task updated: Core \| .*19:00$/),
    ]);
  });

  const SERIES = { assignees: { type: 'team' }, repeatDays: [2, 4], repeatUntil: '2026-01-31' };

  /** The messages about one edit, whose event arrives twice. */
  async function editAndNotify(name, input) {
    const { revision } = await callAsCoach(name, input);
    await emitReconciled(input.taskId, revision);
    await emitReconciled(input.taskId, revision);
    return takeMessages();
  }

  test('archiving tells those who had the task still to do, and so does restoring', async () => {
    const { taskId, assignmentId } = await assignToMia({ assignees: { type: 'team' } });
    await completeTestAssignment(context, teamId, assignmentId);
    const sendSpy = jest.spyOn(pushSender, 'sendPush');
    expect(await editAndNotify('setTaskArchived', { taskId, archived: true })).toEqual([
      'ada | Task cancelled: Core | U17 · You no longer need to do it.',
    ]);
    expect(sendSpy.mock.lastCall[0].data).toEqual({ userId: ada.userId, teamId });
    expect(await editAndNotify('setTaskArchived', { taskId, archived: false })).toEqual([
      expect.stringMatching(/^ada \| New task: Core \| /),
    ]);
  });

  test('a skipped date is named to those who were not excused from it, also if another edit follows at once', async () => {
    const { taskId, assignmentId } = await assignToMia(SERIES);
    await callAsCoach('setAssignmentExcused', { assignmentId, excused: true });
    for (const localDate of ['2026-01-13', '2026-01-15'])
      await callAsCoach('setOccurrenceSkipped', { taskId, localDate, skipped: true });
    await emitReconciled(taskId, 2);
    expect(takeMessages()).toEqual([
      expect.stringMatching(/^ada \| Date cancelled: Core \| U17 · No longer due Tue,? 13 Jan, 18:00$/),
    ]);
  });

  test('an edit of a running series tells a removed player, and not one whose plan stays', async () => {
    const { taskId } = await assignToMia({ ...SERIES, kind: 'rehab', painLimit: 4 });
    await emitReconciled(taskId, 1);
    takeMessages();
    context.currentTimeMs = DUE_AT + DAY_MS;
    const saveSeries = (expectedRevision, repeatDays) =>
      editAndNotify('saveTask', {
        taskId,
        expectedRevision,
        taskContent: buildTaskContent({ title: 'Core', kind: 'rehab', painLimit: 4 }),
        schedule: { dueAt: DUE_AT, repeatDays, repeatUntil: SERIES.repeatUntil },
        assignees: { type: 'players', playerIds: [mia.userId] },
      });
    expect(await saveSeries(1, SERIES.repeatDays)).toEqual([
      'ada | Task cancelled: Personal training | U17 · You no longer need to do it.',
    ]);
    // All of her dates are replaced, but the task is not new to her.
    expect(await saveSeries(2, [5])).toEqual([expect.stringMatching(/^mia \| Task updated: .*Fri,? 16 Jan/)]);
  });

  test('a copied week is one message', async () => {
    await assignToMia();
    await assignToMia({ title: 'Sprints', dueAt: DUE_AT + DAY_MS });
    await callAsCoach('copyWeek', { requestId: 'copy', weekStart: '2026-01-12', weekCount: 2 });
    const copies = await getTeamCollection(context, teamId, 'tasks')
      .where('copyRequestId', '==', 'copy')
      .get();
    expect(copies.size).toBe(4);
    for (const { id } of copies.docs) await emitReconciled(id, 1);
    expect(takeMessages()).toEqual(['mia | U17 | Your coach has planned new tasks for you.']);
  });
});

describe('results', () => {
  async function writeReview(assignmentId, text) {
    const authorId = testTeam.coach.userId;
    const id = getReviewId(assignmentId, authorId);
    const review = { id, teamId, assignmentId, playerId: mia.userId, authorId, text, createdAt: DUE_AT };
    await getTeamCollection(context, teamId, 'reviews').doc(id).set(review);
    await TRIGGERS.notifyReview.handleEvent(context, { params: { teamId, reviewId: id }, after: review });
  }

  async function reportPain(assignmentId, pain) {
    await completeTestAssignment(context, teamId, assignmentId, { pain });
    await TRIGGERS.notifyPainAlert.handleEvent(context, {
      params: { teamId, assignmentId },
      after: { pain },
    });
  }

  test('a reply arrives once, without its text for a rehab task, and not with the toggle off', async () => {
    const { assignmentId } = await assignToMia();
    await writeReview(assignmentId, 'Strong!');
    await writeReview(assignmentId, 'Strong!');
    await writeReview((await assignToMia({ kind: 'rehab', painLimit: 4 })).assignmentId, 'Ice the knee.');
    await updateUser(mia, { notifyReviews: false });
    await writeReview(assignmentId, 'Very strong!');
    expect(takeMessages()).toEqual([
      'mia | Jana Weber replied: Core | Strong!',
      'mia | Jana Weber replied: Personal training | Tap to read the reply.',
    ]);
  });

  test('pain above the limit reaches each staff member with the toggle on, once', async () => {
    await updateUser(testTeam.assistants[0], { notifyPainAlerts: false });
    const { assignmentId, occurrenceId } = await assignToMia({ kind: 'rehab', painLimit: 3 });
    await reportPain(assignmentId, 3);
    expect(takeMessages()).toEqual([]);
    await reportPain(assignmentId, 4);
    await reportPain(assignmentId, 4);
    expect(pushSender.messages[0].data).toMatchObject({ occurrenceId, playerId: mia.userId });
    expect(takeMessages()).toEqual([
      'coach | U17 | A player reported pain above the limit. Tap to see the result.',
    ]);
  });
});
