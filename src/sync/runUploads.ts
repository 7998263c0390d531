import { RUN_DETAIL_IDS } from '@/logic/model/run';
import { getRunPath } from '@/logic/paths';
import { getRunDetailPath, type RunDocuments } from '@/logic/run/documents';
import type { RunRating } from '@/logic/run/rating';
import type { DocumentWrite } from '@/services/backend';

import type { UploadItem } from './uploadQueue';

const FREE_RUN_FIELDS = { assignmentId: null, taskTitle: null, free: true };
const TEAMLESS_RUN_FIELDS = { ...FREE_RUN_FIELDS, teamId: null };

function listRunWrites({ run, details }: RunDocuments): DocumentWrite[] {
  return [
    { type: 'set', path: getRunPath(run.id), data: run },
    ...details.map((data): DocumentWrite => ({ type: 'set', path: getRunDetailPath(run.id, data.id), data })),
  ];
}

/** If the runner is no longer a member of the run's team, the run is uploaded without one. */
export function createRunUpload({ run, details }: RunDocuments, label: string): UploadItem {
  const fallbackWrites = listRunWrites({ run: { ...run, ...TEAMLESS_RUN_FIELDS }, details });
  return {
    clientId: getRunPath(run.id),
    label,
    writes: listRunWrites({ run, details }),
    ...(run.teamId !== null && { fallback: { label, writes: fallbackWrites } }),
  };
}

/** Replaces a refused completion: its run, which is already uploaded, becomes a free run. */
export function createFreeRunFallback(runId: string, label: string): UploadItem['fallback'] {
  const path = getRunPath(runId);
  return {
    label,
    writes: [{ type: 'merge', path, data: FREE_RUN_FIELDS }],
    fallback: { label, writes: [{ type: 'merge', path, data: TEAMLESS_RUN_FIELDS }] },
  };
}

function applyRating<Item extends Omit<UploadItem, 'clientId'>>(
  item: Item,
  runPath: string,
  rating: Partial<RunRating>,
): Item {
  return {
    ...item,
    writes: item.writes.map((write) =>
      write.path === runPath && write.type !== 'delete'
        ? { ...write, data: { ...write.data, ...rating } }
        : write,
    ),
    fallback: item.fallback && applyRating(item.fallback, runPath, rating),
  };
}

/** It supersedes `pendingItem`, the waiting item with the run's client id, and so repeats its writes. */
export function createRatingUpload(
  runId: string,
  rating: Partial<RunRating>,
  label: string,
  pendingItem: UploadItem | undefined,
): UploadItem {
  const path = getRunPath(runId);
  return pendingItem
    ? applyRating(pendingItem, path, rating)
    : { clientId: path, label, writes: [{ type: 'merge', path, data: rating }] };
}

/** It has the client id of the run's upload, and so replaces one that is still waiting. */
export function createRunDeletion(runId: string, label: string): UploadItem {
  const paths = [...RUN_DETAIL_IDS.map((detailId) => getRunDetailPath(runId, detailId)), getRunPath(runId)];
  return { clientId: getRunPath(runId), label, writes: paths.map((path) => ({ type: 'delete', path })) };
}
