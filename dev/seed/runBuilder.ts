import { randomUUID } from 'node:crypto';

import type { Run } from '@/logic/model/run';
import { getRunPath } from '@/logic/paths';
import { createRunDocuments, createRunReport, getRunDetailPath } from '@/logic/run/documents';
import { summarizeRun } from '@/logic/run/summary';
import type { ServerContext } from '@functions/context';
import { getTeamCollection, readDocument } from '@functions/documents';

import { completeTestAssignment } from './taskBuilder';
import { simulateRun, type SimulationOptions } from '../simulation/simulateRun';

interface TestRunSpec extends SimulationOptions {
  teamId: string;
  userId: string;
  runId?: string;
  /** The run follows this assignment's plan and completes it. */
  assignmentId?: string;
  effort?: number;
  note?: string;
}

/** Simulates a run through the engine and writes the documents that the app would upload. */
export async function saveTestRun(context: ServerContext, spec: TestRunSpec): Promise<Run> {
  const { teamId, userId, runId = randomUUID(), assignmentId = null, effort = null, note = '' } = spec;
  const assignment =
    assignmentId === null
      ? null
      : await readDocument(getTeamCollection(context, teamId, 'assignments').doc(assignmentId));
  if (assignment === undefined) throw new Error(`No assignment exists for assignmentId ${assignmentId}`);

  const plan = assignment?.taskContent.runPlan ?? spec.plan ?? null;
  const { run, details } = createRunDocuments(summarizeRun(simulateRun({ ...spec, plan })), {
    id: runId,
    userId,
    teamId,
    assignmentId,
    taskTitle: assignment?.taskContent.title ?? null,
    effort,
    note,
  });
  const batch = context.firestore.batch().set(context.firestore.doc(getRunPath(runId)), run);
  for (const detail of details) batch.set(context.firestore.doc(getRunDetailPath(runId, detail.id)), detail);
  await batch.commit();

  if (assignment)
    await completeTestAssignment(context, teamId, assignment.id, createRunReport(run, plan), run.endedAt);
  return run;
}
