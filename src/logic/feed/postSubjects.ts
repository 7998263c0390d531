import { KIND_DEFINITIONS } from '../kinds';
import type { Assignment } from '../model/assignment';
import { achievementSchema, type PostSubject } from '../model/post';
import type { Run } from '../model/run';
import type { PersonalBest } from '../statistics/personalBests';
import { computeRunPace, isMeasurableDistance } from '../statistics/runTotals';
import { isCompletedStatus } from '../status';

/** null for a run without a measurable distance. */
export function createRunSubject(run: Run): PostSubject | null {
  const { taskTitle, distanceM, movingSec } = run;
  if (!isMeasurableDistance(distanceM)) return null;
  return {
    achievement: { type: 'run', taskTitle, distanceM, movingSec, paceSecPerKm: computeRunPace(run) ?? null },
    runId: run.id,
    assignmentId: run.assignmentId,
  };
}

/** null for an assignment that is not completed or is of a medical kind. */
export function createTaskSubject({ id, status, taskContent }: Assignment): PostSubject | null {
  const { title, kind } = taskContent;
  if (!isCompletedStatus(status) || KIND_DEFINITIONS[kind].isMedical) return null;
  return {
    achievement: achievementSchema.parse({ type: 'task', taskTitle: title, kind }),
    runId: null,
    assignmentId: id,
  };
}

export function createBestSubject({ run, ...best }: PersonalBest): PostSubject {
  return { achievement: { type: 'personalBest', ...best }, runId: run.id, assignmentId: null };
}

export function createStreakSubject(streakLength: number): PostSubject {
  return { achievement: { type: 'streak', streakLength }, runId: null, assignmentId: null };
}
