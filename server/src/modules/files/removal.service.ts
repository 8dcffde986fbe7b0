import { eq, inArray, lte, type SQL } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { fileAttachments, type FileRow, files, unreferencedObjects } from './files.tables';
import { getPreviewKey } from './previews';
import { subtractUsedBytes } from './storage-usage.service';

const SWEEP_BATCH_SIZE = 500;

/** Deletes from the storage the objects of the `unreferenced_objects` rows that match `condition`. */
async function deleteUnreferencedObjects(context: ServerContext, condition: SQL): Promise<void> {
  const storage = context.fileStorage;
  for (const { storageKey } of await context.db.select().from(unreferencedObjects).where(condition)) {
    await Promise.all([storage.deleteObject(storageKey), storage.deleteObject(getPreviewKey(storageKey))]);
    await context.db.delete(unreferencedObjects).where(eq(unreferencedObjects.storageKey, storageKey));
  }
}

/** Never rejects: after a failure the `unreferenced_objects` rows remain, and the sweep deletes the objects. */
export async function discardObjects(context: ServerContext, storageKeys: string[]): Promise<void> {
  try {
    await deleteUnreferencedObjects(context, inArray(unreferencedObjects.storageKey, storageKeys));
  } catch (error) {
    context.logger.warn({ err: error }, 'Objects not deleted; the sweep will retry');
  }
}

/** Deletes rows that `tx` has locked and frees their quota. Their objects are deleted after the commit. */
export async function deleteFiles(context: ServerContext, tx: Transaction, rows: FileRow[]): Promise<void> {
  if (rows.length === 0) return;
  const fileIds = rows.map(({ id }) => id);
  await tx.delete(files).where(inArray(files.id, fileIds));
  for (const [workspaceId, workspaceRows] of Object.entries(groupBy(rows, (row) => row.workspaceId))) {
    const freedBytes = sumBy(workspaceRows, (row) => row.sizeBytes);
    await subtractUsedBytes(tx, workspaceId, freedBytes);
  }
  const storageKeys = rows.map(({ storageKey }) => storageKey);
  const deleteAt = context.clock.now().toISOString();
  await tx.insert(unreferencedObjects).values(storageKeys.map((storageKey) => ({ storageKey, deleteAt })));
  tx.afterCommit(() => discardObjects(context, storageKeys));
}

/** Resolves with the number of files that were due for a check. */
async function sweepBatch(context: ServerContext, now: string): Promise<number> {
  return runTransaction(context.db, async (tx) => {
    const dueFiles = await tx
      .select()
      .from(files)
      .where(lte(files.sweepAt, now))
      .limit(SWEEP_BATCH_SIZE)
      .for('update', { skipLocked: true });
    const dueFileIds = dueFiles.map(({ id }) => id);
    const attachments = await tx
      .selectDistinct({ fileId: fileAttachments.fileId })
      .from(fileAttachments)
      .where(inArray(fileAttachments.fileId, dueFileIds));
    const attachedIds = attachments.map(({ fileId }) => fileId);
    const unattachedFiles = dueFiles.filter(({ id }) => !attachedIds.includes(id));
    await tx.update(files).set({ sweepAt: null }).where(inArray(files.id, attachedIds));
    await deleteFiles(context, tx, unattachedFiles);
    return dueFiles.length;
  });
}

/** Deletes the files that nothing has held for seven days, and the objects that a crash left in the storage. */
export async function sweepFiles(context: ServerContext): Promise<void> {
  const now = context.clock.now().toISOString();
  let dueCount = SWEEP_BATCH_SIZE;
  while (dueCount === SWEEP_BATCH_SIZE) dueCount = await sweepBatch(context, now);
  await deleteUnreferencedObjects(context, lte(unreferencedObjects.deleteAt, now));
}
