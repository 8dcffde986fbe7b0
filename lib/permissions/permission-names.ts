/** Every permission is optional. `photos` covers photos and videos; `audio` is Android's "Music and audio". */
export const PERMISSION_NAMES = [
  'microphone',
  'camera',
  'photos',
  'audio',
  'notifications',
  'phone',
  'contacts',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** Both functions resolve with whether the permission is granted. Only `requestAccess` may show a system prompt. */
export type SystemPermission = { checkAccess: () => Promise<boolean>; requestAccess: () => Promise<boolean> };

/** For an action that needs no permission on the current platform. */
export const ALWAYS_GRANTED: SystemPermission = {
  checkAccess: async () => true,
  requestAccess: async () => true,
};
