import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { createMemberStorage } from '@/api/storage/member-storage';
import {
  loadDirectory,
  MAX_STORED_CHANGE_COUNT,
  saveDirectory,
} from '@/lib/hooks/query/members/directory-storage';
import { PERSISTED_QUERY } from '@/lib/query';
import { MAX_PERSISTED_CHARACTER_COUNT, startQueryPersistence } from '@/lib/query/query-persistence';
import { createMemoryDeviceStorage } from '../../fakes/memory-device-storage';
import { createMember } from '../../native/support/fixtures';

test('a full device evicts the cache to store an unsent message', async () => {
  const storage = createMemberStorage(createMemoryDeviceStorage(10), 'https://madang.example', 'member');
  await storage.cache.setItem('room', '0123456789');

  await storage.durable.setItem('outbox', 'unsent');

  expect(await storage.durable.getItem('outbox')).toBe('unsent');
});

describe('the stored directory', () => {
  test('loads the members that were saved', async () => {
    const memberArbitrary = fc
      .record({
        id: fc.uuid(),
        name: fc.string({ unit: 'grapheme' }),
        title: fc.constantFrom('', 'null', '팀장'),
        phone: fc.constantFrom(null, '010-0000-0000'),
        rev: fc.nat(),
      })
      .map(createMember);

    await fc.assert(
      fc.asyncProperty(fc.array(memberArbitrary, { maxLength: 30, size: 'max' }), async (members) => {
        const storage = createMemoryDeviceStorage();
        await saveDirectory(storage, { rev: 7, members });
        expect(await loadDirectory(storage)).toEqual({ rev: 7, members });
      }),
      { seed: 1 },
    );
  });

  test('loads the newest version of a changed member', async () => {
    const storage = createMemoryDeviceStorage();
    const member = createMember({ rev: 1 });
    await saveDirectory(storage, { rev: 1, members: [member] });
    const expectedSnapshot = { rev: 2, members: [{ ...member, title: 'Buyer', rev: 2 }] };

    await saveDirectory(storage, expectedSnapshot);

    expect(await loadDirectory(storage)).toEqual(expectedSnapshot);
  });

  test('saves one changed member with one write', async () => {
    const storage = createMemoryDeviceStorage();
    const member = createMember({ rev: 1 });
    await saveDirectory(storage, { rev: 1, members: [member] });
    const setItem = vi.spyOn(storage, 'setItem');

    await saveDirectory(storage, { rev: 2, members: [{ ...member, title: 'Buyer', rev: 2 }] });

    expect(setItem).toHaveBeenCalledOnce();
  });

  test('is written again after a load found a field missing', async () => {
    const storage = createMemoryDeviceStorage();
    const snapshot = { rev: 1, members: [createMember({ rev: 1 })] };
    await saveDirectory(storage, snapshot);
    await storage.removeItem('directory:title');
    await loadDirectory(storage);

    await saveDirectory(storage, snapshot);

    expect(await loadDirectory(storage)).toEqual(snapshot);
  });

  test('is discarded if its last save was interrupted', async () => {
    const storage = createMemoryDeviceStorage(5000);
    await saveDirectory(storage, { rev: 1, members: [createMember()] });
    const members = Array.from({ length: MAX_STORED_CHANGE_COUNT + 1 }, () =>
      createMember({ id: randomUUID(), rev: 2 }),
    );

    await expect(saveDirectory(storage, { rev: 2, members })).rejects.toThrow('quota');

    expect(await loadDirectory(storage)).toBeNull();
  });

  test('holds 10,000 members in half of the 5 MB quota, with no value above 2 MB', async () => {
    const storage = createMemoryDeviceStorage(2_500_000);
    const departmentIds = Array.from({ length: 500 }, () => randomUUID());
    const members = Array.from({ length: 10_000 }, (_, index) =>
      createMember({
        id: randomUUID(),
        email: `member.${index}@company.example`,
        name: `Nguyễn Văn ${index}`,
        title: `Title ${index % 200}`,
        departmentId: departmentIds[index % departmentIds.length],
        phone: `+82 10-5550-${index}`,
        photoId: randomUUID(),
        joinedAt: new Date(index).toISOString(),
        rev: index,
      }),
    );

    await saveDirectory(storage, { rev: 1, members });

    const sizesBytes = [...storage.items.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...sizesBytes)).toBeLessThan(2_000_000);
  });
});

describe('the persisted query cache', () => {
  /** Runs `fetchQueries`, restarts with a new client, and returns that client's `todos` query state. */
  async function restoreAfterRestart(fetchQueries: (client: QueryClient) => Promise<unknown>) {
    const storage = createMemoryDeviceStorage();
    const [client, restartedClient] = [new QueryClient(), new QueryClient()];
    startQueryPersistence(client, storage);
    await fetchQueries(client);
    await client.prefetchQuery({ queryKey: ['last'], queryFn: () => 'last', ...PERSISTED_QUERY });
    await expect.poll(() => storage.items.get('queries')).toContain('"last"');

    startQueryPersistence(restartedClient, storage);
    await expect.poll(() => restartedClient.getQueryData(['last'])).toBe('last');
    return restartedClient.getQueryState(['todos']);
  }

  test('leaves out a query that did not opt in', async () => {
    const state = await restoreAfterRestart((client) =>
      client.prefetchQuery({ queryKey: ['todos'], queryFn: () => 'data' }),
    );

    expect(state).toBeUndefined();
  });

  test('leaves out a query above the size limit', async () => {
    const queryFn = () => 'x'.repeat(MAX_PERSISTED_CHARACTER_COUNT);

    const state = await restoreAfterRestart((client) =>
      client.prefetchQuery({ queryKey: ['todos'], queryFn, ...PERSISTED_QUERY }),
    );

    expect(state).toBeUndefined();
  });

  test('keeps the data of a query whose refetch failed', async () => {
    const options = { queryKey: ['todos'], ...PERSISTED_QUERY };

    const state = await restoreAfterRestart(async (client) => {
      await client.prefetchQuery({ ...options, queryFn: () => 'data' });
      await client.prefetchQuery({ ...options, queryFn: () => Promise.reject(new Error('offline')) });
    });

    expect(state).toMatchObject({ status: 'success', data: 'data' });
  });
});
