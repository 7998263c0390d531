import { TASK_KINDS, type TaskKind } from '../model/taskContent';

export function orderKinds(firstKind: TaskKind): TaskKind[] {
  return [firstKind, ...TASK_KINDS.filter((kind) => kind !== firstKind)];
}

/** One section per entry of `kinds`. An item of several kinds appears only in the first of its sections. */
export function groupByKind<Item>(
  items: readonly Item[],
  kinds: readonly TaskKind[],
  getItemKinds: (item: Item) => readonly TaskKind[],
): { kind: TaskKind; items: Item[] }[] {
  const findSectionKind = (item: Item) => kinds.find((kind) => getItemKinds(item).includes(kind));
  return kinds.map((kind) => ({ kind, items: items.filter((item) => findSectionKind(item) === kind) }));
}
