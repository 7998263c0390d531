import type { Completion, CompletionReport } from '../model/completion';
import type { Run, RUN_DETAIL_IDS, RunChart, RunRoute } from '../model/run';
import type { RunPlan } from '../model/taskContent';
import { getRunPath } from '../paths';
import type { RunMetrics, RunSummary } from './summary';

export const MIN_TASK_RUN_SEC = 60;
export const MIN_TASK_RUN_METERS = 50;

export function meetsTaskMinimum({ movingSec, distanceM }: RunMetrics): boolean {
  return movingSec >= MIN_TASK_RUN_SEC && distanceM >= MIN_TASK_RUN_METERS;
}

export function getRunDetailPath(runId: string, detailId: (typeof RUN_DETAIL_IDS)[number]): string {
  return `${getRunPath(runId)}/details/${detailId}`;
}

export interface RunDocuments {
  run: Run;
  details: [RunChart, RunRoute, RunRoute];
}

export function createRunDocuments(
  summary: RunSummary,
  fields: Omit<Run, keyof RunMetrics | 'free'>,
): RunDocuments {
  const { userId } = fields;
  return {
    run: { ...fields, ...summary.metrics, free: fields.assignmentId === null },
    details: [
      { id: 'chart', userId, ...summary.chart },
      { id: 'route', userId, ...summary.route },
      { id: 'staffRoute', userId, ...summary.staffRoute },
    ],
  };
}

export function listFinishedWorkIntervals({ intervals }: RunMetrics): Run['intervals'] {
  return intervals.filter(({ kind, finished }) => kind === 'work' && finished);
}

/** What a run adds to the report that completes its assignment. */
export function createRunReport(
  run: Run,
  planned: RunPlan | null,
): Pick<CompletionReport, 'effort' | 'note' | 'runId' | 'runResult'> {
  const { id: runId, effort, note, distanceM, movingSec } = run;
  const workIntervals = listFinishedWorkIntervals(run).map(({ sec, meters }) => ({ sec, meters }));
  return { effort, note, runId, runResult: { planned, distanceM, movingSec, workIntervals } };
}

/** `report` with the measurements of `run` in place of typed ones. It keeps its own rating. */
export function attachRun(report: CompletionReport, run: Run, planned: RunPlan | null): CompletionReport {
  const { runId, runResult } = createRunReport(run, planned);
  return { ...report, durationSec: null, runId, runResult };
}

/** The next revision of a completion whose run is deleted. Its totals remain, as a self-reported run. */
export function detachRun(completion: Completion, currentTimeMs: number): Completion {
  return {
    ...completion,
    revision: Math.max(completion.revision + 1, currentTimeMs),
    runId: null,
    runResult: completion.runResult && { ...completion.runResult, workIntervals: [] },
  };
}
