import AsyncStorage from '@react-native-async-storage/async-storage';
import { refreshNotificationPermission } from '@/features/notifications/delivery-store';

test('a permission check keeps a stored dismissal that has not been read yet', async () => {
  const storedValue = JSON.stringify({ state: { isPromptDismissed: true }, version: 0 });
  await AsyncStorage.setItem('notification-delivery', storedValue);

  await refreshNotificationPermission();

  expect(await AsyncStorage.getItem('notification-delivery')).toBe(storedValue);
});
