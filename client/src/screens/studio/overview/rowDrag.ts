export interface RowDrag {
  fromIndex: number;
  toIndex: number;
}

/** A dragged row takes the index of every row whose middle its leading edge has passed. */
export function findDropIndex(rowHeights: number[], fromIndex: number, translationY: number): number {
  const heightsAhead =
    translationY > 0 ? rowHeights.slice(fromIndex + 1) : rowHeights.slice(0, fromIndex).reverse();
  let remainingDistance = Math.abs(translationY);
  let passedCount = 0;
  for (const height of heightsAhead) {
    if (remainingDistance <= height / 2) break;
    remainingDistance -= height;
    passedCount += 1;
  }
  return fromIndex + Math.sign(translationY) * passedCount;
}

/** How far the row at `index` moves to make room for the dragged row. */
export function getRowShift(rowHeights: number[], { fromIndex, toIndex }: RowDrag, index: number): number {
  if (index > fromIndex && index <= toIndex) return -rowHeights[fromIndex];
  return index < fromIndex && index >= toIndex ? rowHeights[fromIndex] : 0;
}
