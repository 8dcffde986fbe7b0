import { Platform } from 'react-native';
import { useAppServices } from '@/lib/app-services';
import { useDeliveryStore } from '../delivery-store';

/** Whether granting the permission would add anything. A phone without a gateway shows only in-app banners. */
export function useNeedsPermission(): boolean {
  const hasGateway = useAppServices().createPushGateway !== undefined;
  const isPermitted = useDeliveryStore((state) => state.isPermitted);
  return isPermitted === false && (hasGateway || Platform.OS === 'web');
}
