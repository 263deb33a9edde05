import {
  FRACTION_DIGITS,
  fromScaledInteger,
  toScaledInteger,
} from '../domain/scaledInteger';
import type { SqlRow, SqlValue } from './SqlConnection';

/** `hundredths` stores a quantity as an integer, so that SQL sums are exact. */
type FieldType = 'plain' | 'boolean' | 'hundredths' | 'json';

/** The records that one table or query gives. A field's column has the field's name. */
export interface Table<Stored> {
  name: string;
  fields: Record<keyof Stored, FieldType>;
  /** SQL for the fields that are computed on read. */
  expressions?: Partial<Record<keyof Stored, string>>;
  /** Values for the columns that are written only to search, sort or sum by. */
  deriveColumns?: (record: Stored) => SqlRow;
}

export const RECORD_FIELDS = { id: 'plain', isSample: 'boolean' } as const;

interface Codec {
  encode(value: unknown): SqlValue;
  decode(value: SqlValue | undefined): unknown;
}

const CODECS: Record<FieldType, Codec> = {
  plain: { encode: value => value as SqlValue, decode: value => value },
  boolean: { encode: Number, decode: value => value === 1 },
  hundredths: {
    encode: value => toScaledInteger(Number(value), FRACTION_DIGITS.quantity),
    decode: value => fromScaledInteger(Number(value), FRACTION_DIGITS.quantity),
  },
  json: {
    encode: value => (value === null ? null : JSON.stringify(value)),
    decode: value => JSON.parse(String(value)),
  },
};

function getFieldNames<Stored>(
  table: Table<Stored>,
): (keyof Stored & string)[] {
  return Object.keys(table.fields) as (keyof Stored & string)[];
}

export function encodeRecord<Stored>(
  table: Table<Stored>,
  record: Stored,
): SqlRow {
  const entries = getFieldNames(table).map(field => [
    field,
    CODECS[table.fields[field]].encode(record[field]),
  ]);
  return { ...Object.fromEntries(entries), ...table.deriveColumns?.(record) };
}

export function decodeRow<Stored>(table: Table<Stored>, row: SqlRow): Stored {
  const entries = getFieldNames(table).map(field => [
    field,
    CODECS[table.fields[field]].decode(row[field]),
  ]);
  return Object.fromEntries(entries) as Stored;
}

export function buildSelectList<Stored>(table: Table<Stored>): string {
  return getFieldNames(table)
    .map(field => {
      const expression = table.expressions?.[field];
      return expression ? `(${expression}) AS ${field}` : field;
    })
    .join(', ');
}
