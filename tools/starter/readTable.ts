import {readFileSync} from 'node:fs';

/** Reads a tab-separated file whose header row must equal `columns`. */
export function readTable<Column extends string>(
  path: string,
  columns: Column[],
): Record<Column, string>[] {
  const [header, ...lines] = readFileSync(path, 'utf8').trim().split(/\r?\n/);
  if (header !== columns.join('\t')) {
    throw new Error(`${path} must have the columns ${columns.join(', ')}.`);
  }
  return lines.map(line => {
    const cells = line.split('\t');
    return Object.fromEntries(
      columns.map((column, index) => [column, cells[index] ?? '']),
    ) as Record<Column, string>;
  });
}

/** Splits a comma-separated cell. An empty cell is an empty list. */
export function splitList(cell: string): string[] {
  return cell
    .split(',')
    .map(value => value.trim())
    .filter(value => value !== '');
}
