import { KIND_DEFINITIONS } from '../kinds';
import type { Assignment } from '../model/assignment';
import { achievementSchema, type Post, type PostSubject } from '../model/post';
import type { Run } from '../model/run';
import type { PersonalBest } from '../statistics/personalBests';
import { computeRunPace, isMeasurableDistance } from '../statistics/runTotals';
import { isCompletedStatus } from '../status';

export interface DatedSubject {
  subject: PostSubject;
  reachedAt: number;
}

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

/** An assignment with a run result shows that run. null for one that is not completed or is of a medical kind. */
export function createTaskSubject(assignment: Assignment): PostSubject | null {
  const { id: assignmentId, status, taskContent, runResult, runId, metrics } = assignment;
  const { title: taskTitle, kind } = taskContent;
  if (!isCompletedStatus(status) || KIND_DEFINITIONS[kind].isMedical) return null;
  const achievement = achievementSchema.parse(
    runResult
      ? { ...runResult, type: 'run', taskTitle, paceSecPerKm: metrics.paceSecPerKm ?? null }
      : { type: 'task', taskTitle, kind },
  );
  return { achievement, runId, assignmentId };
}

export function createBestSubject({ run, ...best }: PersonalBest): PostSubject {
  return { achievement: { type: 'personalBest', ...best }, runId: run.id, assignmentId: null };
}

export function createStreakSubject(streakLength: number): PostSubject {
  return { achievement: { type: 'streak', streakLength }, runId: null, assignmentId: null };
}

export function isSelfReported({ achievement, runId }: PostSubject): boolean {
  return achievement.type === 'run' && runId === null;
}

function isPostOfSubject(post: Post, { subject, reachedAt }: DatedSubject): boolean {
  const { achievement, runId, assignmentId } = subject;
  const posted = post.achievement;
  switch (achievement.type) {
    case 'streak':
      return posted.type === 'streak' && post.createdAt >= reachedAt;
    case 'personalBest':
      return (
        posted.type === 'personalBest' && post.runId === runId && posted.distanceM === achievement.distanceM
      );
    case 'run':
    case 'task':
      if (posted.type !== 'run' && posted.type !== 'task') return false;
      // A run and the task that it completed are one session; two runs of one task are two.
      return runId !== null && post.runId !== null
        ? post.runId === runId
        : assignmentId !== null && post.assignmentId === assignmentId;
  }
}

export function isSubjectShared(datedSubject: DatedSubject, ownPosts: readonly Post[]): boolean {
  return ownPosts.some((post) => isPostOfSubject(post, datedSubject));
}
