import type { AppLifecycle, RuntimePermissions } from '../types/system';

/**
 * Requests the notification permission and resolves when the prompt is gone, whatever the result.
 * React Native never settles the request if the Activity is destroyed behind the prompt, so a
 * return to the foreground also ends the wait.
 */
export function promptForNotifications(
  permissions: RuntimePermissions,
  lifecycle: AppLifecycle,
): Promise<void> {
  return new Promise(resolve => {
    const stopWaiting = () => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = lifecycle.subscribe(isForeground => {
      if (isForeground) {
        stopWaiting();
      }
    });
    permissions.requestNotificationPermission().then(stopWaiting, stopWaiting);
  });
}
