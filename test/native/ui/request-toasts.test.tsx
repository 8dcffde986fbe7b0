import { delay } from 'es-toolkit';
import { act } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { listActivity } from '@/api/messages/messages.api';
import { SLOW_REQUEST_THRESHOLD_MS } from '@/api/http/slow-reads';
import { messageEndpoints } from '@/contract/messages';
import { renderScreen, stubEndpoint } from '../support';

/** Each toast is also announced to the screen reader. */
const announceToast = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function readWithDelay(delayMs: number) {
  stubEndpoint(messageEndpoints.listActivity, () => delay(delayMs).then(() => ({ items: [] })));
  await act(() => Promise.all([listActivity(undefined), jest.advanceTimersByTimeAsync(delayMs + 1)]));
}

beforeEach(async () => {
  await renderScreen(<></>);
  announceToast.mockClear();
});

test('a fast read shows no toast', async () => {
  await readWithDelay(SLOW_REQUEST_THRESHOLD_MS / 2);
  await act(() => jest.advanceTimersByTimeAsync(SLOW_REQUEST_THRESHOLD_MS));

  expect(announceToast).not.toHaveBeenCalled();
});

test('consecutive slow reads show one toast', async () => {
  await readWithDelay(2 * SLOW_REQUEST_THRESHOLD_MS);
  await readWithDelay(2 * SLOW_REQUEST_THRESHOLD_MS);

  expect(announceToast.mock.calls).toEqual([['This is taking longer than usual…']]);
});
