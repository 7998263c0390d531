/** The index at which the row at `startIndex` lands when it is dropped `offsetY` points further down. */
export function getDropIndex(rowHeights: readonly number[], startIndex: number, offsetY: number): number {
  const direction = offsetY < 0 ? -1 : 1;
  let remainingOffset = Math.abs(offsetY);
  let dropIndex = startIndex;
  let nextHeight = rowHeights[dropIndex + direction];
  while (nextHeight !== undefined && remainingOffset > nextHeight / 2) {
    remainingOffset -= nextHeight;
    dropIndex += direction;
    nextHeight = rowHeights[dropIndex + direction];
  }
  return dropIndex;
}
