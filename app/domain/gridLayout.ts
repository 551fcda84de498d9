/** The column count that gives `cellCount` cells the longest short side in the given area. */
export function chooseColumnCount(
  cellCount: number,
  width: number,
  height: number,
): number {
  const measureShortSide = (columnCount: number) =>
    Math.min(width / columnCount, height / Math.ceil(cellCount / columnCount));

  let bestCount = 1;
  for (let columnCount = 2; columnCount <= cellCount; columnCount++) {
    if (measureShortSide(columnCount) > measureShortSide(bestCount)) {
      bestCount = columnCount;
    }
  }
  return bestCount;
}
