/** Splits `values` into consecutive arrays of `chunkLength`; the last may be shorter. */
export function splitIntoChunks<Value>(
  values: readonly Value[],
  chunkLength: number,
): Value[][] {
  return Array.from(
    {length: Math.ceil(values.length / chunkLength)},
    (_, index) => values.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
