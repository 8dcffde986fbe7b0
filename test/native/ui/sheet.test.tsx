import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { Select, Sheet } from '@/components/ui';
import { DateField } from '@/components/ui/date/DateField';
import { createMember, renderScreen } from '../support';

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

test('a Thai calendar shows the Buddhist year and reports a Gregorian date', async () => {
  const onChange = jest.fn();
  await renderScreen(<DateField label="Date" value="2027-03-01" onChange={onChange} />, {
    member: createMember({ language: 'th' }),
  });

  fireEvent.press(await screen.findByRole('button', { name: /2570/ }));
  fireEvent.press(await screen.findByRole('button', { name: / 8 มีนาคม .*2570/ }));

  expect(onChange).toHaveBeenCalledWith('2027-03-08');
});
