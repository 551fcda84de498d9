export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to at most `maxLength` code points, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
