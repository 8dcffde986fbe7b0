import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { Select, Sheet } from '@/components/ui';
import { DateField } from '@/components/ui/date/DateField';
import { systemLinkEndpoints } from '@/contract/system-links';
import { SystemLinkSheet } from '@/features/admin/components/links/SystemLinkSheet';
import { createMember, renderScreen, stubEndpoint } from '../support';

/** Records Back handlers, and returns a function that calls them as Android does: the newest first. */
function stubBackHandler() {
  const handlers = new Set<() => boolean | null | undefined>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => void [...handlers].reverse().some((handleBack) => handleBack()));
}

test('Back closes only the top sheet', async () => {
  const pressBack = stubBackHandler();
  const onClose = jest.fn();
  await renderScreen(
    <Sheet title="Form" onClose={onClose}>
      <Select
        label="Office"
        options={[{ value: 'seoul', label: 'Seoul' }]}
        value={undefined}
        onChange={jest.fn()}
      />
    </Sheet>,
  );
  fireEvent.press(await screen.findByRole('button', { name: /Office/ }));
  await screen.findByText('Seoul');

  await pressBack();

  expect(screen.queryByText('Seoul')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('Back asks before it discards unsaved changes', async () => {
  const pressBack = stubBackHandler();
  const onClose = jest.fn();
  await renderScreen(<Sheet title="Form" hasUnsavedChanges onClose={onClose} />);

  await pressBack();
  expect(onClose).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard' })));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the return key does not submit a form that is still saving', async () => {
  const createLink = stubEndpoint(systemLinkEndpoints.createSystemLink, () => new Promise(() => {}));
  await renderScreen(<SystemLinkSheet onClose={jest.fn()} />);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Payroll');
  fireEvent.changeText(screen.getByPlaceholderText('https://'), 'https://payroll.example.com');

  for (let pressCount = 0; pressCount < 2; pressCount += 1) {
    fireEvent(screen.getByPlaceholderText('https://'), 'submitEditing');
    await act(() => jest.advanceTimersByTimeAsync(100));
  }

  expect(createLink).toHaveBeenCalledTimes(1);
});

test('a Thai calendar shows the Buddhist year and reports a Gregorian date', async () => {
  const onChange = jest.fn();
  await renderScreen(<DateField label="Date" value="2027-03-01" onChange={onChange} />, {
    member: createMember({ language: 'th' }),
  });

  fireEvent.press(await screen.findByRole('button', { name: /2570/ }));
  fireEvent.press(await screen.findByRole('button', { name: / 8 มีนาคม .*2570/ }));

  expect(onChange).toHaveBeenCalledWith('2027-03-08');
});
