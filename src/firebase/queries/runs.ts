import { runChartSchema, type RunRoute, runRouteSchema, runSchema } from '@/logic/model/run';
import { getRunPath } from '@/logic/paths';
import { getRunDetailPath } from '@/logic/run/documents';

import { createCollectionQuery, createDocumentQuery } from '../liveQuery';

/** The user's own runs that were saved to an assignment. */
export function createAssignmentRunsQuery(userId: string, assignmentId: string) {
  return createCollectionQuery('runs', {
    schema: runSchema,
    filters: [
      ['userId', '==', userId],
      ['assignmentId', '==', assignmentId],
    ],
  });
}

// Staff pass their `teamId`, so that leaving the team removes its players' runs from the cache.

export function createRunQuery(runId: string, teamId?: string) {
  return createDocumentQuery(getRunPath(encodeURIComponent(runId)), { schema: runSchema, teamId });
}

export function createRunChartQuery(runId: string, teamId?: string) {
  return createDocumentQuery(getRunDetailPath(runId, 'chart'), { schema: runChartSchema, teamId });
}

export function createRunRouteQuery(runId: string, detailId: RunRoute['id'], teamId?: string) {
  return createDocumentQuery(getRunDetailPath(runId, detailId), { schema: runRouteSchema, teamId });
}
