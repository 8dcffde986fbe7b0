import * as Contacts from 'expo-contacts';
import { openURL } from 'expo-linking';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { PermissionsAndroid } from 'react-native';
import { systemLinkEndpoints } from '@/contract/system-links';
import { PhotoButton } from '@/features/org/components/PhotoButton';
import { ProfileActions } from '@/features/org/components/ProfileActions';
import { SystemsScreen } from '@/features/systems';
import { closePermissionPrompt } from '@/lib/permissions';
import { createMember, renderScreen, stubEndpoint } from '../support';

jest.mock('expo-contacts', () => ({
  ContactTypes: { Person: 'person' },
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(),
  presentFormAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));
jest.mock('@/lib/files/pick-files', () => ({
  pickFromGallery: () => Promise.reject(new Error('The picker failed.')),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const colleague = createMember({
  id: '00000000-0000-4000-8000-000000000003',
  name: 'Mai',
  phone: '+84 24 5550 0101',
});

async function pressProfileAction(name) {
  await renderScreen(<ProfileActions member={colleague} isOwn={false} />);
  fireEvent.press(screen.getByRole('button', { name }));
}

function setContactsPermissionResult(granted) {
  jest
    .mocked(Contacts.requestPermissionsAsync)
    .mockResolvedValue({ granted } as Contacts.ContactsPermissionResponse);
}

beforeEach(() => {
  jest.mocked(Contacts.presentFormAsync).mockClear();
  closePermissionPrompt();
});

test("Save contact opens the system's form with the member's details", async () => {
  setContactsPermissionResult(true);
  await pressProfileAction('Save contact');
  const expectedContact = { firstName: 'Mai', phoneNumbers: [{ label: 'work', number: colleague.phone }] };
  await waitFor(() =>
    expect(Contacts.presentFormAsync).toHaveBeenCalledWith(null, expect.objectContaining(expectedContact), {
      isNew: true,
    }),
  );
});

test('a refused contacts permission offers the settings instead of the form', async () => {
  setContactsPermissionResult(false);
  await pressProfileAction('Save contact');
  expect(await screen.findByText('Grant in settings')).toBeOnTheScreen();
  expect(Contacts.presentFormAsync).not.toHaveBeenCalled();
});

test('Phone call opens the dialler', async () => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  await pressProfileAction('Phone call');
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:+842455500101'));
});

test('a failure of the photo picker is shown', async () => {
  await renderScreen(<PhotoButton hasPhoto={false} />);
  fireEvent.press(screen.getByRole('button', { name: /photo/ }));
  expect(await screen.findByText('That couldn’t be attached. Try again.')).toBeOnTheScreen();
});

test('an internal system opens in the in-app browser', async () => {
  const link = { id: 'link', label: 'Payroll', url: 'https://payroll.example.com/' };
  stubEndpoint(systemLinkEndpoints.listSystemLinks, () => ({ systemLinks: [link] }));
  await renderScreen(<SystemsScreen />);
  fireEvent.press(await screen.findByText('Payroll'));
  expect(openBrowserAsync).toHaveBeenCalledWith(link.url);
});
