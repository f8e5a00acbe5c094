import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import type { RuntimePermissions } from '../types/system';

const SCOPED_STORAGE_API_LEVEL = 29;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

async function requestPermission(permission: Permission): Promise<boolean> {
  return (await PermissionsAndroid.request(permission)) === 'granted';
}

export function createDevicePermissions(): RuntimePermissions {
  const apiLevel = Number(Platform.Version);
  return {
    requestNotificationPermission: async () =>
      apiLevel < NOTIFICATION_PERMISSION_API_LEVEL ||
      requestPermission('android.permission.POST_NOTIFICATIONS'),

    requestStoragePermission: async () =>
      apiLevel >= SCOPED_STORAGE_API_LEVEL ||
      requestPermission('android.permission.WRITE_EXTERNAL_STORAGE'),
  };
}
