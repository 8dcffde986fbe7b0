import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createDownloadResumable, type DownloadResumable } from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { FileAttachment } from '@/components/files';
import { renderScreen, SERVER_URL } from '../support';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({ createDownloadResumable: jest.fn() }));
jest.mock('@/services/files/temporary-files', () => ({
  createTemporaryFile: (name: string, mime: string) => ({ name, mime, uri: `file:///cache/${name}` }),
  deleteTemporaryFile() {},
  clearTemporaryFiles() {},
}));

const file = {
  id: 'file-1',
  name: 'plan.pdf',
  mime: 'application/pdf',
  sizeBytes: 9,
  width: null,
  height: null,
  hasPreview: false,
};
const headers = { Authorization: expect.stringMatching(/^Bearer ./) };

async function shareWithDownloadStatus(status: number) {
  jest.mocked(shareAsync).mockClear();
  jest
    .mocked(createDownloadResumable)
    .mockReturnValue({ downloadAsync: async () => ({ status }) } as DownloadResumable);
  await renderScreen(<FileAttachment file={file} />);
  await userEvent.press(screen.getByRole('button', { name: /plan.pdf/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));
}

test('a thumbnail is requested with the token in a header', async () => {
  await renderScreen(<FileAttachment file={{ ...file, hasPreview: true, width: 40, height: 30 }} />);

  await waitFor(() => {
    expect(screen.UNSAFE_getByType(Image).props.source).toMatchObject({
      uri: `${SERVER_URL}/files/file-1/preview`,
      headers,
    });
  });
});

test('Share passes the downloaded file to the share sheet', async () => {
  await shareWithDownloadStatus(200);

  expect(createDownloadResumable).toHaveBeenCalledWith(
    `${SERVER_URL}/files/file-1`,
    'file:///cache/plan.pdf',
    { headers },
    expect.any(Function),
  );
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/plan.pdf',
    expect.objectContaining({ mimeType: file.mime }),
  );
});

test('an error response is reported instead of being shared as the file', async () => {
  await shareWithDownloadStatus(404);

  expect(
    await screen.findByText('This file is no longer available.', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
