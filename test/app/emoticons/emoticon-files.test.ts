import { beforeEach, expect, test, vi } from 'vitest';
import {
  deleteEmoticonDirectory,
  loadEmoticonFile,
  MAX_EMOTICON_CACHE_BYTES,
} from '@/services/emoticons/emoticon-files';
import { File, sizeBytesByUri } from '../../fakes/memory-file-system';

vi.mock('expo-file-system', () => import('../../fakes/memory-file-system'));
vi.mock('@/api/files/files.api', () => ({ getFileUrl: (fileId: string) => `/files/${fileId}` }));
vi.mock('@/api/session', () => ({ session: { getAccessToken: async () => 'token' } }));

beforeEach(() => {
  sizeBytesByUri.clear();
  File.downloadFileAsync.mockReset().mockImplementation(async (_url, { uri }) => {
    sizeBytesByUri.set(uri, MAX_EMOTICON_CACHE_BYTES / 2);
  });
});

test('an emoticon is downloaded with the token in a header', async () => {
  expect(await loadEmoticonFile('cat')).toBe('cache/emoticons/cat');
  expect(File.downloadFileAsync.mock.calls).toMatchObject([
    ['/files/cat', expect.anything(), { headers: { Authorization: 'Bearer token' } }],
  ]);
});

test('a cached emoticon needs no request', async () => {
  await loadEmoticonFile('cat');
  await loadEmoticonFile('cat');
  expect(File.downloadFileAsync).toHaveBeenCalledOnce();
});

test('an interrupted download is repeated', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, { uri }) => {
    sizeBytesByUri.set(uri, 1);
    throw new Error('Connection reset');
  });
  await expect(loadEmoticonFile('cat')).rejects.toThrow('Connection reset');
  await loadEmoticonFile('cat');
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(2);
});

test('the oldest emoticon is evicted above the size limit', async () => {
  for (const fileId of ['first', 'second', 'third']) await loadEmoticonFile(fileId);
  expect([...sizeBytesByUri.keys()]).toEqual(['cache/emoticons/second', 'cache/emoticons/third']);
});

test('deleting the directory erases the cached emoticons', async () => {
  await loadEmoticonFile('cat');
  deleteEmoticonDirectory();
  expect(sizeBytesByUri.size).toBe(0);
});
