import { buildTaskDocuments } from './teamDocuments';

/** An occurrence due at the ISO time `dueTime`, with one result for each of `statuses`. */
export function buildOccurrence(id, dueTime, { statuses = ['open'], content = {}, ...fields } = {}) {
  const { occurrence } = buildTaskDocuments({ taskId: id, dueAt: Date.parse(dueTime), ...content });
  const resultsByPlayerId = Object.fromEntries(
    statuses.map((status, index) => [`player${index}`, { status }]),
  );
  return { ...occurrence, id, resultsByPlayerId, ...fields };
}

export function listIds(documents) {
  return documents.map(({ id }) => id);
}
