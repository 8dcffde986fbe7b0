import { mapValues, omit } from 'es-toolkit';
import { type Member, memberSchema } from '@/contract/members';

/** One field of all members. With `indexes`, member `n` has `values[indexes[n]]`; without, `values[n]`. */
type Column = { values: unknown[]; indexes?: number[] };

/** `authSubject` always equals `email`. */
const STORED_FIELDS = omit(memberSchema.shape, ['authSubject']);

/** The directory by column, which is a third of the size of its rows and fits in one AsyncStorage value. */
export type EncodedDirectory = Record<keyof typeof STORED_FIELDS, Column>;

function encodeColumn(values: unknown[]): Column {
  const distinctValues: unknown[] = [];
  const indexByJson = new Map<string, number>();
  const indexes = values.map((value) => {
    const json = JSON.stringify(value);
    const index = indexByJson.get(json) ?? distinctValues.length;
    indexByJson.set(json, index);
    distinctValues[index] = value;
    return index;
  });
  return distinctValues.length < values.length / 2 ? { values: distinctValues, indexes } : { values };
}

function decodeColumn({ values, indexes }: Column): unknown[] {
  return indexes?.map((index) => values[index]) ?? values;
}

export function encodeDirectory(members: Member[]): EncodedDirectory {
  return mapValues(STORED_FIELDS, (_schema, field) => encodeColumn(members.map((member) => member[field])));
}

/** `false` if `directory` was stored by an app version whose members had fewer fields. */
export function hasAllColumns(directory: EncodedDirectory): boolean {
  return Object.keys(STORED_FIELDS).every((field) => field in directory);
}

export function decodeDirectory(directory: EncodedDirectory): Member[] {
  const columns = mapValues(directory, decodeColumn);
  return columns.email.map(
    (email, rowIndex) =>
      ({ ...mapValues(columns, (values) => values[rowIndex]), authSubject: email }) as Member,
  );
}
