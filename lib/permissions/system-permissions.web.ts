import { checkNotificationAccess, requestNotificationAccess } from '@/services/notifications';
import { ALWAYS_GRANTED, type PermissionName, type SystemPermission } from './permission-names';

function createMediaPermission(
  name: 'microphone' | 'camera',
  constraints: MediaStreamConstraints,
): SystemPermission {
  // Firefox before 132 rejects a query for these names.
  const checkAccess = (): Promise<boolean> =>
    navigator.permissions.query({ name }).then(
      ({ state }) => state === 'granted',
      () => false,
    );
  return {
    checkAccess,
    // A browser shows its prompt only when a device is opened.
    async requestAccess() {
      if (await checkAccess()) return true;
      try {
        const stream = await navigator.mediaDevices.getUserMedia(constraints);
        for (const track of stream.getTracks()) track.stop();
        return true;
      } catch {
        return false;
      }
    },
  };
}

export const systemPermissions: Record<PermissionName, SystemPermission> = {
  microphone: createMediaPermission('microphone', { audio: true }),
  camera: createMediaPermission('camera', { video: true }),
  notifications: { checkAccess: checkNotificationAccess, requestAccess: requestNotificationAccess },
  // In a browser these are a file dialog, a `tel:` link and a vCard download.
  photos: ALWAYS_GRANTED,
  audio: ALWAYS_GRANTED,
  phone: ALWAYS_GRANTED,
  contacts: ALWAYS_GRANTED,
};

/** A page cannot open the browser's settings, so the prompt explains where they are. */
export const openSystemSettings: (() => Promise<void>) | null = null;
