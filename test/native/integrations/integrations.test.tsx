import { randomUUID } from 'node:crypto';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { integrationEndpoints } from '@/contract/integrations';
import { AlertBubble } from '@/features/conversation/message/AlertBubble';
import { AlertFeedScreen, IntegrationsScreen } from '@/features/integrations';
import { integrationKeys } from '@/lib/hooks/query/integrations/keys';
import { queryClient } from '@/lib/query';
import { createMessage } from '../conversation/room-fixtures';
import { createMember, renderScreen, stubEndpoint } from '../support';

// Legend List renders no rows without a layout pass.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: jest.requireActual('react-native').FlatList,
}));

const FILE_ALERT = { type: 'file_added', path: 'plan.txt', url: 'https://drive.example/plan.txt' };
const ALERT_MESSAGE = createMessage(1, '', {
  kind: 'integration',
  senderId: null,
  senderLabel: 'Team drive',
  alert: FILE_ALERT,
});
const DRIVE = {
  id: randomUUID(),
  kind: 'drive',
  label: 'Team drive',
  status: 'connected',
  errorCause: null,
  isRedacted: false,
  targetRoomId: randomUUID(),
  targetRoomName: 'alerts',
  host: 'drive.example',
  webhookUrl: null,
  createdBy: createMember().id,
  createdAt: '2027-01-04T00:00:00.000Z',
  lastActiveAt: null,
};

function renderConsole(integrations) {
  stubEndpoint(integrationEndpoints.listIntegrations, () => ({ integrations }));
  return renderScreen(<IntegrationsScreen />);
}

function renderFeed({ isUnread }) {
  stubEndpoint(integrationEndpoints.listAlerts, () => ({
    items: [{ message: ALERT_MESSAGE, isUnread }],
    nextCursor: null,
  }));
  return renderScreen(<AlertFeedScreen />);
}

test('a failing integration shows its cause', async () => {
  await renderConsole([{ ...DRIVE, status: 'error', errorCause: 'unauthorized' }]);

  expect(await screen.findByText(/Check the username and password/)).toBeOnTheScreen();
});

test('a redacted integration can only be disconnected', async () => {
  await renderConsole([{ ...DRIVE, isRedacted: true, targetRoomName: null }]);

  expect(await screen.findByRole('button', { name: 'Disconnect' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Test|Edit/ })).toBeNull();
});

test('a calendar requires a name, a room and an address', async () => {
  await renderConsole([]);

  await userEvent.press(screen.getByRole('button', { name: /Calendar/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Connect' }));

  expect(await screen.findAllByText(/required/i)).toHaveLength(3);
});

test('an admin without a room is offered a new channel', async () => {
  await renderConsole([]);

  await userEvent.press(screen.getByRole('button', { name: /Webhook/ }));

  expect(await screen.findByRole('button', { name: 'New channel' })).toBeOnTheScreen();
});

test('the feed describes an alert', async () => {
  await renderFeed({ isUnread: false });

  expect(await screen.findByText('New file: plan.txt')).toBeOnTheScreen();
});

test('opening the feed marks its newest alert read', async () => {
  AppState.currentState = 'active';
  const markAlertsRead = stubEndpoint(integrationEndpoints.markAlertsRead, () => ({}));

  await renderFeed({ isUnread: true });

  await waitFor(() => expect(markAlertsRead).toHaveBeenCalledTimes(1));
  expect(markAlertsRead.mock.calls[0][0].body).toEqual({ messageId: ALERT_MESSAGE.id });
});

test('a failed refetch adds no error state to a complete feed', async () => {
  await renderFeed({ isUnread: false });
  await screen.findByText('New file: plan.txt');
  stubEndpoint(integrationEndpoints.listAlerts, () => ({ error: { code: 'forbidden' } }));

  await act(() => queryClient.refetchQueries({ queryKey: integrationKeys.feed }));
  // TanStack Query notifies its observers from a timer.
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a file alert in a room is a link', async () => {
  await renderScreen(<AlertBubble alert={FILE_ALERT} />);

  expect(screen.getByRole('link', { name: 'plan.txt' })).toBeOnTheScreen();
});
