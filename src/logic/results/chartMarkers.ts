import { sortByValue } from '../sorting';

export interface ChartMarker<Item> {
  x: number;
  laneIndex: number;
  /** More than one where every lane was occupied. */
  items: Item[];
}

/** Places each item at its `x` in the lowest lane where it overlaps no other; the rest join the top lane's marker. */
export function layOutMarkers<Item>(
  items: readonly Item[],
  getX: (item: Item) => number,
  markerSize: number,
  laneCount: number,
): ChartMarker<Item>[] {
  const lanes = Array.from({ length: laneCount }, (): ChartMarker<Item>[] => []);
  for (const item of sortByValue(items, getX)) {
    const x = getX(item);
    const laneIndex = lanes.findIndex((lane) => x - (lane.at(-1)?.x ?? -Infinity) >= markerSize);
    if (laneIndex === -1) lanes.at(-1)?.at(-1)?.items.push(item);
    else lanes[laneIndex]?.push({ x, laneIndex, items: [item] });
  }
  return lanes.flat();
}
