import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import type { AppLifecycle, RuntimePermissions } from '../types/system';
import { waitForForeground } from '../utils/waitForForeground';

const SCOPED_STORAGE_API_LEVEL = 29;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/**
 * React Native never settles a request if the Activity is destroyed behind the prompt,
 * so a return to the foreground also ends the wait.
 */
async function requestPermission(
  permission: Permission,
  lifecycle: AppLifecycle,
): Promise<boolean> {
  await waitForForeground(lifecycle, stopWaiting =>
    PermissionsAndroid.request(permission).then(stopWaiting, stopWaiting),
  );
  return PermissionsAndroid.check(permission);
}

export function createDevicePermissions(
  lifecycle: AppLifecycle,
): RuntimePermissions {
  const apiLevel = Number(Platform.Version);
  return {
    requestNotificationPermission: async () =>
      apiLevel < NOTIFICATION_PERMISSION_API_LEVEL ||
      requestPermission('android.permission.POST_NOTIFICATIONS', lifecycle),

    requestStoragePermission: async () =>
      apiLevel >= SCOPED_STORAGE_API_LEVEL ||
      requestPermission('android.permission.WRITE_EXTERNAL_STORAGE', lifecycle),
  };
}
