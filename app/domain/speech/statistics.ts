export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns the nearest-rank quantile of non-empty `values`, for `ratio` from 0 to 1. */
export function getQuantile(values: number[], ratio: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted[Math.round(ratio * (sorted.length - 1))];
}
