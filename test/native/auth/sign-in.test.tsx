import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { authEndpoints } from '@/contract/auth';
import { createGrant, renderApp, SERVER_URL, stubEndpoint, WORKSPACE_ID } from '../support';

const INVITE_PATH = `/sign-in?${new URLSearchParams({ server: SERVER_URL, email: 'alice+ops@example.com' })}`;

function pressContinue() {
  return userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

async function submitCode(verification: object) {
  stubEndpoint(authEndpoints.startSignIn, () => ({}));
  stubEndpoint(authEndpoints.verifyCode, () => verification);
  await renderApp(INVITE_PATH, { member: null });
  await pressContinue();
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');
}

test('an invite link shows its server and e-mail address before anything is sent', async () => {
  const startSignIn = stubEndpoint(authEndpoints.startSignIn, () => ({}));
  await renderApp(INVITE_PATH, { member: null });

  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SERVER_URL);
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('alice+ops@example.com');
  expect(startSignIn).not.toHaveBeenCalled();
});

test('a madang:// link keeps the plus sign of its e-mail address', async () => {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp('/', { member: null });
  const handleLink = addEventListener.mock.lastCall![1] as (event: { url: string }) => Promise<void>;

  await act(() => handleLink({ url: `madang:/${INVITE_PATH}` }));

  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('alice+ops@example.com');
});

test('a typed host name is called over HTTPS', async () => {
  const startSignIn = stubEndpoint(authEndpoints.startSignIn, () => ({}));
  await renderApp('/', { member: null });

  await userEvent.paste(screen.getByLabelText('Server address'), 'Chat.Example/app');
  await userEvent.paste(screen.getByLabelText('Work e-mail'), 'alice@example.com');
  await pressContinue();

  await screen.findByLabelText('Six-digit code');
  expect(startSignIn).toHaveBeenCalledWith(expect.objectContaining({ serverUrl: 'https://chat.example' }));
});

test('a wrong code shows its error', async () => {
  await submitCode({ error: { code: 'invalid_code' } });

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('a wrong code is cleared from the field', async () => {
  await submitCode({ error: { code: 'invalid_code' } });
  await screen.findByText('That code is wrong or has expired.');

  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('an address without an invitation is prompted to request one', async () => {
  await submitCode({ ticket: 'ticket', workspaces: [], canCreate: false });

  expect(await screen.findByText('You need an invitation')).toBeOnTheScreen();
});

test('a deactivated member sees why sign-in is refused', async () => {
  await submitCode({ error: { code: 'member_deactivated' } });

  expect(await screen.findByText('This account has been deactivated. Ask your admin.')).toBeOnTheScreen();
});

test('signing in keeps the refresh token in the secure store', async () => {
  stubEndpoint(authEndpoints.createSession, () => createGrant());

  await submitCode({ ticket: 'ticket', workspaces: [{ id: WORKSPACE_ID, name: 'Acme' }], canCreate: false });

  await screen.findByRole('link', { name: 'More' });
  expect(await SecureStore.getItemAsync('refresh-token')).toBe(createGrant().refreshToken);
});
