import { useMemo } from 'react';

import { createAssignmentQuery } from '@/firebase/queries/core';
import type { Assignment } from '@/logic/model/assignment';
import { EMPTY_REPORT, noteSchema } from '@/logic/model/completion';
import { createRunDocuments, meetsTaskMinimum } from '@/logic/run/documents';
import { mergeRating, type RatingDraft, type RunRating } from '@/logic/run/rating';
import { summarizeRun } from '@/logic/run/summary';
import type { LiveRun } from '@/recorder/runJournal';
import { getRunRecorder } from '@/store/liveRun';

import { saveRecordedRun } from './runActions';
import { useDraftReportReader } from '../player/useReportForm';
import { useOwnMemberships } from '../useActiveTeam';
import { useCurrentUser } from '../useCurrentUser';
import { useDraft } from '../useDraft';
import { useLiveQuery } from '../useLiveQuery';
import { useCompletionOverlay } from '../useOwnAssignments';

/** The latest known state of the assignment, with the task content of `snapshot`, which the run followed. */
function useCurrentAssignment(snapshot: Assignment | null, userId: string): Assignment | null {
  const { data: stored } = useLiveQuery(snapshot && createAssignmentQuery(snapshot.teamId, snapshot.id));
  const applyCompletion = useCompletionOverlay(snapshot?.teamId ?? null, userId);
  if (!snapshot) return null;
  // A cached copy can be older than the snapshot.
  const latest = stored && stored.completionRevision >= snapshot.completionRevision ? stored : snapshot;
  return applyCompletion({ ...latest, taskContent: snapshot.taskContent });
}

/** A finished run as it would be saved now, with its editable rating. */
export function useUnsavedRun({ session, state }: LiveRun) {
  const { id: userId } = useCurrentUser();
  const { data: memberships } = useOwnMemberships();
  const hasLeftTeam = memberships?.every(({ teamId }) => teamId !== session.teamId) ?? false;
  const currentAssignment = useCurrentAssignment(hasLeftTeam ? null : session.assignment, userId);
  const readDraftReport = useDraftReportReader(
    currentAssignment?.completedBy === 'player' ? null : currentAssignment,
  );
  // What the player entered or submitted in Task Detail, such as ticked warm-up exercises.
  const baseReport = readDraftReport() ?? currentAssignment ?? EMPTY_REPORT;
  const baseRating = { effort: baseReport.effort, note: baseReport.note };
  const [ratingDraft, setRatingDraft] = useDraft<RatingDraft>(`run:${session.runId}`);
  const rating = mergeRating(baseRating, ratingDraft);
  const parsedNote = noteSchema.safeParse(rating.note);

  const summary = useMemo(() => summarizeRun(state), [state]);
  const isTooShort = currentAssignment !== null && !meetsTaskMinimum(summary.metrics);
  const assignment = isTooShort ? null : currentAssignment;
  const documents = createRunDocuments(summary, {
    id: session.runId,
    userId,
    teamId: hasLeftTeam ? null : session.teamId,
    assignmentId: assignment?.id ?? null,
    taskTitle: assignment?.taskContent.title ?? null,
    effort: rating.effort,
    note: parsedNote.data ?? '',
  });

  return {
    run: documents.run,
    summary,
    rating,
    hasLeftTeam,
    isTooShort,
    canSave: parsedNote.success,
    updateRating: (changes: Partial<RunRating>) =>
      setRatingDraft({ ...rating, ...changes, base: baseRating }),
    async saveRun(): Promise<void> {
      await saveRecordedRun(documents, assignment, baseReport);
      setRatingDraft(undefined);
    },
    async discardRun(): Promise<void> {
      await getRunRecorder().clearRun();
      setRatingDraft(undefined);
    },
  };
}
