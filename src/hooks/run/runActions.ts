import { i18n } from '@/i18n';
import type { Assignment } from '@/logic/model/assignment';
import type { CompletionReport } from '@/logic/model/completion';
import type { Run } from '@/logic/model/run';
import { getRunPath } from '@/logic/paths';
import { attachRun, type RunDocuments } from '@/logic/run/documents';
import { createGpx } from '@/logic/run/gpx';
import type { RunRating } from '@/logic/run/rating';
import { decodeRoute, type EncodedRoute } from '@/logic/run/route';
import { moment } from '@/logic/time';
import { getServices } from '@/services';
import { getRunRecorder } from '@/store/liveRun';
import { enqueueUpload } from '@/store/session';
import { findPendingItem } from '@/store/syncState';
import { createFreeRunFallback, createRatingUpload, createRunUpload } from '@/sync/runUploads';

import { replaceCachedRun, updateCachedRating } from './runCache';
import { createCompletionUpload } from '../useOwnAssignments';

export function getRunTitle({ taskTitle }: Run): string {
  return taskTitle ?? i18n.t('recorder.freeRun');
}

/** Queues the run and then its completion. The recording is deleted only once both are stored. */
export async function saveRecordedRun(
  documents: RunDocuments,
  assignment: Assignment | null,
  baseReport: CompletionReport,
): Promise<void> {
  const { run } = documents;
  const label = getRunTitle(run);
  await enqueueUpload(createRunUpload(documents, label));
  if (assignment) {
    const ratedReport = { ...baseReport, effort: run.effort, note: run.note };
    const report = attachRun(ratedReport, run, assignment.taskContent.runPlan);
    await enqueueUpload({
      ...createCompletionUpload(assignment, report, run.endedAt),
      fallback: createFreeRunFallback(run.id, label),
    });
  }
  await replaceCachedRun(run, documents);
  await getRunRecorder().clearRun();
}

export async function updateRunRating(
  runId: string,
  rating: Partial<RunRating>,
  label: string,
): Promise<void> {
  await enqueueUpload(createRatingUpload(runId, rating, label, findPendingItem(getRunPath(runId))));
  await updateCachedRating(runId, rating);
}

export function exportRunAsGpx(run: Run, route: EncodedRoute): Promise<void> {
  return getServices().contentSharer.shareTextFile({
    fileName: `homestretch-${moment(run.startedAt).format('YYYY-MM-DD-HHmm')}.gpx`,
    mimeType: 'application/gpx+xml',
    content: createGpx(getRunTitle(run), decodeRoute(route, run.startedAt)),
  });
}
