import type { Assignment } from '../model/assignment';
import { getPainLimit } from '../results/resultMetrics';
import { sortByValue } from '../sorting';

/** The reported pain values, earliest first, each compared with the limit of its own task. */
export function listPainSamples(assignments: readonly Assignment[]) {
  const samples = assignments.flatMap(({ completedAt, pain, taskContent }) =>
    completedAt === null || pain === null
      ? []
      : { completedAt, pain, isAboveLimit: pain > getPainLimit(taskContent) },
  );
  return sortByValue(samples, ({ completedAt }) => completedAt);
}
