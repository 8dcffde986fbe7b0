import { sql } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { readSnapshot, runTransaction } from '@/server/src/db/database';
import { setUpTestServer } from '@/test/support/test-server';

const DIVISION_BY_ZERO = { code: '22012' };

const server = setUpTestServer();
const getDatabase = () => server.getContext().db;

async function countNotes(executor = getDatabase()) {
  return (await executor.execute(sql`select from notes`)).rowCount;
}

beforeEach(async () => {
  await getDatabase().execute(sql`drop table if exists notes; create table notes ()`);
});

test('a statement sees the pipelined statements before it', async () => {
  const noteCount = await runTransaction(getDatabase(), (tx) => {
    tx.pipelineStatement('insert into notes default values');
    return countNotes(tx);
  });
  expect(noteCount).toBe(1);
});

test('a failed pipelined statement rolls the transaction back', async () => {
  const callback = vi.fn();
  const transaction = runTransaction(getDatabase(), async (tx) => {
    await tx.execute(sql`insert into notes default values`);
    tx.afterCommit(callback);
    tx.pipelineStatement('select 1 / 0');
  });
  await expect(transaction).rejects.toMatchObject(DIVISION_BY_ZERO);
  expect(await countNotes()).toBe(0);
  expect(callback).not.toHaveBeenCalled();
});

test('a transaction reports the failed pipelined statement, not the aborted one after it', async () => {
  const transaction = runTransaction(getDatabase(), (tx) => {
    tx.pipelineStatement('select 1 / 0');
    return countNotes(tx);
  });
  await expect(transaction).rejects.toMatchObject(DIVISION_BY_ZERO);
});

test('a thrown error rolls the pipelined statements back', async () => {
  const transaction = runTransaction(getDatabase(), async (tx) => {
    tx.pipelineStatement('insert into notes default values');
    throw new Error('refused');
  });
  await expect(transaction).rejects.toThrow('refused');
  expect(await countNotes()).toBe(0);
});

test('a snapshot does not see later commits', async () => {
  const noteCount = await readSnapshot(getDatabase(), async (tx) => {
    await countNotes(tx);
    await getDatabase().execute(sql`insert into notes default values`);
    return countNotes(tx);
  });
  expect(noteCount).toBe(0);
});
