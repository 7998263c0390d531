import { EMPTY_REPORT } from '@/logic/model/completion';
import { createCompletion } from '@/logic/status';
import { buildTaskContent } from '@dev/seed/taskContent';
import { createTestTeam } from '@dev/seed/teamBuilder';
import { getTeamCollection, readDocument } from '@functions/documents';
import { invokeCallable, JOBS, TRIGGERS } from '@functions/handlers';
import { markRosterChanged, reconcileTeam } from '@functions/tasks/rosterChanges';
import { createIsolatedContext } from '@test/support/serverContext';

import { readTeamState } from './taskAssertions';

/** Berlin wall-clock time in winter, as "2026-01-05T18:00". 5 January 2026 is a Monday. */
export function parseBerlinTime(text) {
  return Date.parse(`${text}+01:00`);
}

/** A team in an emulator project of its own, with a clock that starts on Monday 5 January 2026 at 09:00. */
export async function createTaskScenario(playerIds = ['mia', 'ada', 'lea']) {
  const context = createIsolatedContext({ currentTimeMs: parseBerlinTime('2026-01-05T09:00') });
  const buildUser = (userId) => ({ userId, displayName: userId, email: `${userId}@example.com` });
  const { teamId } = await createTestTeam(context, {
    teamId: 'team',
    coach: buildUser('coach'),
    players: playerIds.map(buildUser),
  });
  const getCollection = (name) => getTeamCollection(context, teamId, name);
  const callAsCoach = (name, input, callContext = context) =>
    invokeCallable(callContext, 'coach', name, { teamId, ...input });

  async function uploadCompletion(completion) {
    await getCollection('completions').doc(completion.id).set(completion);
    await TRIGGERS.applyCompletion.handleEvent(context, {
      params: { teamId, assignmentId: completion.id },
      after: completion,
    });
  }

  return {
    context,
    teamId,
    getCollection,
    callAsCoach,
    uploadCompletion,
    setTime: (text) => (context.currentTimeMs = parseBerlinTime(text)),
    readState: () => readTeamState(context, teamId),
    readAssignment: (assignmentId) => readDocument(getCollection('assignments').doc(assignmentId)),
    saveTask(
      {
        taskId = 'task',
        expectedRevision = 0,
        due = '2026-01-06T18:00',
        dueAt = parseBerlinTime(due),
        repeatDays = null,
        repeatUntil = null,
        assignees = { type: 'team' },
        ...content
      } = {},
      callContext = context,
    ) {
      const input = {
        taskId,
        expectedRevision,
        assignees,
        taskContent: buildTaskContent(content),
        schedule: { dueAt, repeatDays, repeatUntil },
      };
      return callAsCoach('saveTask', input, callContext);
    },
    /** A null `report` undoes the completion. */
    async completeAssignment(assignmentId, report = {}) {
      const assignment = await this.readAssignment(assignmentId);
      await uploadCompletion(
        createCompletion(assignment, report && { ...EMPTY_REPORT, ...report }, context.currentTimeMs),
      );
    },
    async changeMembership(userId, changes) {
      const membership = {
        id: userId,
        teamId,
        userId,
        displayName: userId,
        role: 'player',
        active: true,
        joinedAt: 0,
        removedAt: null,
        ...changes,
      };
      await context.firestore.runTransaction(async (transaction) => {
        transaction.set(getCollection('memberships').doc(userId), membership);
        markRosterChanged(context, teamId, transaction);
      });
      await reconcileTeam(context, teamId);
    },
    async runJobs() {
      await JOBS.reconcileDueTasks.runJob(context);
      await JOBS.markMissedAssignments.runJob(context);
    },
  };
}
