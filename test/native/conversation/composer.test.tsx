import { getDocumentAsync } from 'expo-document-picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { MESSAGE_MAX_LENGTH } from '@/contract/messages';
import { Conversation } from '@/features/conversation/panes/Conversation';
import { retainFile } from '@/services/files/retained-files';
import { renderScreen } from '../support';
import { ROOM_ID } from './room-fixtures';

jest.mock('expo-document-picker');
jest.mock('@/services/files/retained-files', () => ({
  ...jest.requireActual('@/services/files/retained-files'),
  retainFile: jest.fn(),
}));

// React Native's Jest mock of TextInput lacks this method.
Object.assign(TextInput.prototype, { setSelection: jest.fn() });

async function pressFirstControl(role: string, name: string) {
  const [control] = await screen.findAllByRole(role, { name });
  fireEvent.press(control!);
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

test("a sent draft leaves the room's other mounted composer too", async () => {
  await renderScreen(
    <>
      <Conversation roomId={ROOM_ID} />
      <Conversation roomId={ROOM_ID} />
    </>,
  );
  const [firstInput, secondInput] = screen.getAllByLabelText('Message');
  fireEvent.changeText(secondInput!, 'At');
  fireEvent.changeText(firstInput!, 'At noon');

  await pressFirstControl('button', 'Send');

  expect(secondInput).toHaveDisplayValue('');
});

test('the length limit counts code points, as the server does', async () => {
  await renderScreen(<Conversation roomId={ROOM_ID} />);

  fireEvent.changeText(screen.getByLabelText('Message'), '𠮷'.repeat(MESSAGE_MAX_LENGTH));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

describe('while a sent file is copied to the outbox', () => {
  beforeEach(async () => {
    const asset = { name: 'plan.pdf', size: 9, uri: 'file:///plan.pdf', lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    jest
      .mocked(retainFile)
      .mockReset()
      .mockReturnValue(new Promise(() => {}));
    await renderScreen(<Conversation roomId={ROOM_ID} />);
    await pressFirstControl('button', 'Attach files');
    await pressFirstControl('menuitem', 'File');
    fireEvent.changeText(screen.getByLabelText('Message'), 'The plan');
    await pressFirstControl('button', 'Send');
  });

  test('the composer is already empty', () => {
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('the next message does not send the file again', async () => {
    fireEvent.changeText(screen.getByLabelText('Message'), 'Any comments?');
    await pressFirstControl('button', 'Send');

    expect(retainFile).toHaveBeenCalledTimes(1);
  });
});
