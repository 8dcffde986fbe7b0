import { setStringAsync } from 'expo-clipboard';
import { act } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { copyText } from '@/components/ui/copy-text';
import { renderScreen } from '../support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('a copy that the clipboard refuses shows a failure toast', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);
  await renderScreen(<></>);

  await act(() => copyText('Price list'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Could not copy');
});
