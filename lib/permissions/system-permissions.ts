import * as Contacts from 'expo-contacts';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { permissions as mediaPermissions } from 'react-native-webrtc';
import { checkNotificationAccess, requestNotificationAccess } from '@/services/notifications';
import { ALWAYS_GRANTED, type PermissionName, type SystemPermission } from './permission-names';

const ANDROID_13_API_LEVEL = 33;

type ExpoPermissionFunction = () => Promise<{ granted: boolean }>;

function createExpoPermission(
  getPermission: ExpoPermissionFunction,
  requestPermission: ExpoPermissionFunction,
): SystemPermission {
  return {
    checkAccess: async () => (await getPermission()).granted,
    requestAccess: async () => (await requestPermission()).granted,
  };
}

function createAndroidPermission(permission: Permission): SystemPermission {
  if (Platform.OS !== 'android') return ALWAYS_GRANTED;
  return {
    checkAccess: () => PermissionsAndroid.check(permission),
    requestAccess: async () => (await PermissionsAndroid.request(permission)) === 'granted',
  };
}

export const systemPermissions: Record<PermissionName, SystemPermission> = {
  microphone: {
    checkAccess: async () => (await mediaPermissions.query({ name: 'microphone' })) === 'granted',
    requestAccess: async () => Boolean(await mediaPermissions.request({ name: 'microphone' })),
  },
  camera: createExpoPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),
  photos: createExpoPermission(
    ImagePicker.getMediaLibraryPermissionsAsync,
    ImagePicker.requestMediaLibraryPermissionsAsync,
  ),
  audio: createAndroidPermission(
    Number(Platform.Version) >= ANDROID_13_API_LEVEL
      ? 'android.permission.READ_MEDIA_AUDIO'
      : 'android.permission.READ_EXTERNAL_STORAGE',
  ),
  notifications: { checkAccess: checkNotificationAccess, requestAccess: requestNotificationAccess },
  phone: createAndroidPermission('android.permission.CALL_PHONE'),
  contacts: createExpoPermission(Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync),
};

/** `null` where an app cannot open the settings. */
export const openSystemSettings: (() => Promise<void>) | null = openSettings;
