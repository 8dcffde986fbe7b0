import { act, screen, userEvent } from '@testing-library/react-native';
import { session } from '@/api/session';
import { confirmAction } from '@/components/ui';
import { memberEndpoints } from '@/contract/members';
import { createMember, renderApp, stubEndpoint } from '../support';

test('a detail screen covers the tab bar', async () => {
  await renderApp('/more');

  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(screen).toHavePathname('/settings');
  expect(screen.queryByRole('link', { name: 'More' })).toBeNull();
});

test('Back from a deep link leads to the tabs', async () => {
  await renderApp('/settings');

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('link', { name: 'More' })).toBeOnTheScreen();
});

test('an unknown address shows the not-found screen', async () => {
  await renderApp('/no-such-screen');

  expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
});

test('an open confirmation is cancelled when the session ends', async () => {
  const onAnswer = jest.fn();
  await renderApp('/settings');
  act(() => void confirmAction({ title: 'Delete this to-do?', confirmLabel: 'Delete' }).then(onAnswer));
  await screen.findByText('Delete this to-do?');

  await act(() => session.signOut());

  expect(onAnswer).toHaveBeenCalledWith(false);
  expect(screen.queryByText('Delete this to-do?')).toBeNull();
});

test("a new device starts in the member's language", async () => {
  await renderApp('/settings', { member: createMember({ language: 'ko' }) });

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

test('choosing a language saves it to the member', async () => {
  const updateMember = stubEndpoint(memberEndpoints.updateMember, () => ({ member: createMember() }));
  await renderApp('/settings');

  await userEvent.press(screen.getByRole('button', { name: /Language/ }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Tiếng Việt' }));

  await screen.findByRole('heading', { name: 'Cài đặt' });
  expect(updateMember).toHaveBeenCalledWith(expect.objectContaining({ body: { language: 'vi' } }));
});
