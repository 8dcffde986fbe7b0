import { zipObject } from 'es-toolkit';
import type { KeyValueStorage } from '@/api/storage/member-storage';
import { readJson } from '@/api/storage/read-json';
import { type Member, memberSchema } from '@/contract/members';

export type DirectorySnapshot = { rev: number; members: Member[] };

/** One field of all members. With `indexes`, member `n` has `values[indexes[n]]`; without, `values[n]`. */
type Column = { values: unknown[]; indexes?: number[] };

/** Columns belong together only if their `snapshotId` is equal. */
type StoredColumn = Column & { rev: number; snapshotId: number };

/** `authSubject` always equals `email`. */
const STORED_FIELDS = memberSchema.omit({ authSubject: true }).keyof().options;

function getColumnKey(field: string): string {
  return `directory:${field}`;
}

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

/** Stores one value per field, which halves the size and keeps each far below Android's 2 MB for a value. */
export async function saveDirectory(
  storage: KeyValueStorage,
  { rev, members }: DirectorySnapshot,
): Promise<void> {
  const snapshotId = Math.random();
  for (const field of STORED_FIELDS) {
    const column: StoredColumn = { rev, snapshotId, ...encodeColumn(members.map((member) => member[field])) };
    await storage.setItem(getColumnKey(field), JSON.stringify(column));
  }
}

/** Returns `null` if nothing is stored, or if a save was interrupted or lacked one of today's fields. */
export async function loadDirectory(storage: KeyValueStorage): Promise<DirectorySnapshot | null> {
  const columns = await Promise.all(
    STORED_FIELDS.map((field) => readJson<StoredColumn>(storage, getColumnKey(field))),
  );
  const [firstColumn] = columns;
  if (!firstColumn) return null;
  if (!columns.every((column): column is StoredColumn => column?.snapshotId === firstColumn.snapshotId)) {
    return null;
  }

  const valuesByColumn = columns.map(decodeColumn);
  const members = decodeColumn(firstColumn).map((_value, rowIndex) => {
    const row = zipObject(
      STORED_FIELDS,
      valuesByColumn.map((values) => values[rowIndex]),
    );
    return { ...row, authSubject: row.email } as Member;
  });
  return { rev: firstColumn.rev, members };
}
