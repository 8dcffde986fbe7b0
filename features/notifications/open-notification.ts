import { type Href, router } from 'expo-router';
import type { LocalNotification } from '@/services/notifications';

export function openNotificationSource({ data }: Pick<LocalNotification, 'data'>): void {
  if (data?.path) router.navigate(data.path as Href);
}
