import type { KeyValueStorage } from '@/api/storage/member-storage';
import { readJson } from '@/api/storage/read-json';
import { type Member, memberSchema } from '@/contract/members';
import { zip } from '@/tree-shaken/es-toolkit';

export type DirectorySnapshot = { rev: number; members: Member[] };

/** One field of all members. With `indexes`, member `n` has `values[indexes[n]]`; without, `values[n]`. */
type Column = { values: unknown[]; indexes?: number[] };

/** Stored values belong together only if their `snapshotId` is equal. */
type StoredColumn = Column & { snapshotId: number };

/** The members that changed after the columns were written, at `columnRev`. */
type StoredChanges = DirectorySnapshot & { columnRev: number; snapshotId: number };

const CHANGES_KEY = 'directory:changes';
export const MAX_STORED_CHANGE_COUNT = 200;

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

function decodeMembers(columns: Column[]): Member[] {
  const rows: Record<string, unknown>[] = [];
  for (const [field, column] of zip(STORED_FIELDS, columns)) {
    decodeColumn(column).forEach((value, rowIndex) => {
      const row = (rows[rowIndex] ??= {});
      row[field] = value;
    });
  }
  for (const row of rows) row.authSubject = row.email;
  return rows as Member[];
}

function saveChanges(storage: KeyValueStorage, changes: StoredChanges): Promise<void> {
  return storage.setItem(CHANGES_KEY, JSON.stringify(changes));
}

/** Stores one value per field, which halves the size and keeps each far below Android's 2 MB for a value. */
async function saveColumns(storage: KeyValueStorage, { rev, members }: DirectorySnapshot): Promise<void> {
  const snapshotId = Math.random();
  await storage.removeItem(CHANGES_KEY);
  for (const field of STORED_FIELDS) {
    const column: StoredColumn = { snapshotId, ...encodeColumn(members.map((member) => member[field])) };
    await storage.setItem(getColumnKey(field), JSON.stringify(column));
  }
  await saveChanges(storage, { snapshotId, columnRev: rev, rev, members: [] });
}

/** Writes only the changed members, until there are more than `MAX_STORED_CHANGE_COUNT`. */
export async function saveDirectory(storage: KeyValueStorage, snapshot: DirectorySnapshot): Promise<void> {
  const changes = await readJson<StoredChanges>(storage, CHANGES_KEY);
  if (!changes) return saveColumns(storage, snapshot);
  const members = snapshot.members.filter(({ rev }) => rev > changes.columnRev);
  if (members.length > MAX_STORED_CHANGE_COUNT) return saveColumns(storage, snapshot);
  return saveChanges(storage, { ...changes, rev: snapshot.rev, members });
}

/** Returns `null` if nothing is stored, or if a save was interrupted or lacked one of today's fields. */
export async function loadDirectory(storage: KeyValueStorage): Promise<DirectorySnapshot | null> {
  const changes = await readJson<StoredChanges>(storage, CHANGES_KEY);
  if (!changes) return null;
  const columns = await Promise.all(
    STORED_FIELDS.map((field) => readJson<StoredColumn>(storage, getColumnKey(field))),
  );
  if (!columns.every((column): column is StoredColumn => column?.snapshotId === changes.snapshotId)) {
    // The next save then writes the columns again.
    await storage.removeItem(CHANGES_KEY);
    return null;
  }

  const changedIds = new Set(changes.members.map(({ id }) => id));
  const unchangedMembers = decodeMembers(columns).filter(({ id }) => !changedIds.has(id));
  return { rev: changes.rev, members: [...unchangedMembers, ...changes.members] };
}
