import {toStorableText} from '../domain/snapshot/storableText';
import type {SqlConnection, SqlValue} from '../services/sqlite/Sqlite';
import {RecordNotFoundError} from './errors';

/** Matches a column against the values of one JSON array parameter. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Takes a learner id as parameter 1. Null matches every row. */
export const VISIBLE_TO_LEARNER =
  '(?1 IS NULL OR learner_id IS NULL OR learner_id = ?1)';

/**
 * Maps the camelCase fields of `Row` to snake_case columns. Each method is one
 * statement, whatever the number of rows.
 */
export interface Table<Row> {
  /** `clause` is the SQL that follows the table name. */
  select(
    sql: SqlConnection,
    clause?: string,
    params?: SqlValue[],
  ): Promise<Row[]>;
  findById(sql: SqlConnection, id: string): Promise<Row | null>;
  /** Like `findById`, but rejects with `RecordNotFoundError`. */
  getById(sql: SqlConnection, id: string): Promise<Row>;
  /** Rejects if a row has the key of a stored row. */
  insert(sql: SqlConnection, rows: Row[]): Promise<void>;
  /** Replaces the values of a stored row that has the same key. */
  upsert(sql: SqlConnection, rows: Row[]): Promise<void>;
  deleteById(sql: SqlConnection, id: string): Promise<void>;
}

type Field<Row> = keyof Row & string;

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function toStorableValue(value: unknown): unknown {
  return typeof value === 'string' ? toStorableText(value) : value;
}

/** SQLite stores booleans as 0 and 1, so `booleanFields` names those to convert back. */
export function defineTable<Row extends object>(
  name: string,
  fields: Field<Row>[],
  booleanFields: Field<Row>[] = [],
): Table<Row> {
  const columns = fields.map(toColumnName);
  const aliases = fields.map((field, index) => `${columns[index]} AS ${field}`);
  const elements = fields.map((_, index) => `value ->> ${index}`);
  const updates = columns.map(column => `${column} = excluded.${column}`);

  // Without `WHERE true`, SQLite parses `ON CONFLICT` as a join constraint.
  const insertStatement = `INSERT INTO ${name} (${columns.join()})
    SELECT ${elements.join()} FROM json_each(?) WHERE true`;
  const upsertStatement = `${insertStatement}
    ON CONFLICT DO UPDATE SET ${updates.join()}`;

  async function writeRows(sql: SqlConnection, statement: string, rows: Row[]) {
    if (rows.length > 0) {
      const values = rows.map(row =>
        fields.map(field => toStorableValue(row[field])),
      );
      await sql.run(statement, [JSON.stringify(values)]);
    }
  }

  function convertRow(row: Row): Row {
    const booleans = booleanFields.map(field => [field, Boolean(row[field])]);
    return {...row, ...Object.fromEntries(booleans)};
  }

  const table: Table<Row> = {
    async select(sql, clause = 'ORDER BY rowid', params = []) {
      const statement = `SELECT ${aliases.join()} FROM ${name} ${clause}`;
      const rows = await sql.getAll<Row>(statement, params);
      return booleanFields.length > 0 ? rows.map(convertRow) : rows;
    },
    async findById(sql, id) {
      const [row] = await table.select(sql, 'WHERE id = ?', [id]);
      return row ?? null;
    },
    async getById(sql, id) {
      const row = await table.findById(sql, id);
      if (row === null) {
        throw new RecordNotFoundError(name, id);
      }
      return row;
    },
    insert: (sql, rows) => writeRows(sql, insertStatement, rows),
    upsert: (sql, rows) => writeRows(sql, upsertStatement, rows),
    async deleteById(sql, id) {
      await sql.run(`DELETE FROM ${name} WHERE id = ?`, [id]);
    },
  };
  return table;
}
