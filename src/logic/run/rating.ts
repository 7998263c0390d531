import type { Run } from '../model/run';

export type RunRating = Pick<Run, 'effort' | 'note'>;

export interface RatingDraft extends RunRating {
  /** The rating of the task's report when the draft was last edited. */
  base?: RunRating;
}

/** The task's report and the unsaved run both take a rating. Of each field, the later entry applies. */
export function mergeRating(reportRating: RunRating, draft: RatingDraft | undefined): RunRating {
  function pickValue<Key extends keyof RunRating>(key: Key): RunRating[Key] {
    const isReportNewer = draft?.base !== undefined && draft.base[key] !== reportRating[key];
    return draft && !isReportNewer ? draft[key] : reportRating[key];
  }
  return { effort: pickValue('effort'), note: pickValue('note') };
}
