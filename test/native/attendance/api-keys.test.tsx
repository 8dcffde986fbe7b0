import { screen, userEvent } from '@testing-library/react-native';
import { apiKeyEndpoints } from '@/contract/api-keys';
import { ApiKeysScreen } from '@/features/api-keys';
import { renderScreen, stubEndpoint } from '../support';

async function fillKeyName() {
  stubEndpoint(apiKeyEndpoints.listApiKeys, () => ({ apiKeys: [] }));
  stubEndpoint(apiKeyEndpoints.createApiKey, () => ({ secret: 'madang_secret' }));
  await renderScreen(<ApiKeysScreen />);
  await userEvent.press(screen.getAllByRole('button', { name: 'Create a key' })[0]!);
  await userEvent.type(await screen.findByLabelText('Name'), 'HR');
}

test('creating a key shows its secret', async () => {
  await fillKeyName();

  await userEvent.press(screen.getByRole('checkbox', { name: /Notices/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Create' }));

  expect(await screen.findByText('madang_secret')).toBeOnTheScreen();
});

test('a key requires a scope', async () => {
  await fillKeyName();

  await userEvent.press(screen.getByRole('button', { name: 'Create' }));

  expect(await screen.findByText('Choose at least one.')).toBeOnTheScreen();
});
