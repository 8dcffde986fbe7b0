import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { checkPermission, ensurePermission } from '@/lib/permissions';
import { createJSONStorage, persist } from '@/tree-shaken/zustand-middleware';

type DeliveryState = {
  /** `null` until the system has answered. */
  isPermitted: boolean | null;
  /** `unconfigured` means that the server has no VAPID keys. */
  pushStatus: 'unregistered' | 'registered' | 'unconfigured' | 'failed';
};

/** How notifications can reach this device. */
export const useDeliveryStore = create<DeliveryState>(() => ({
  isPermitted: null,
  pushStatus: 'unregistered',
}));

/** Separate, because any change to a persisted store overwrites the stored value, even before it is read. */
export const usePromptStore = create(
  persist(() => ({ isPromptDismissed: false }), {
    name: 'notification-delivery',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export async function refreshNotificationPermission(): Promise<void> {
  useDeliveryStore.setState({ isPermitted: await checkPermission('notifications') });
}

export async function requestNotificationPermission(): Promise<void> {
  useDeliveryStore.setState({ isPermitted: await ensurePermission('notifications') });
}

export function dismissPermissionPrompt(): void {
  usePromptStore.setState({ isPromptDismissed: true });
}
