import type { AppLifecycle } from '../types/system';

/**
 * Calls `openSystemScreen`, and resolves when the app next returns to the foreground or
 * `stopWaiting` is called. Rejects when `openSystemScreen` rejects.
 */
export function waitForForeground(
  lifecycle: AppLifecycle,
  openSystemScreen: (stopWaiting: () => void) => Promise<unknown>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const stopWaiting = () => {
      unsubscribe();
      resolve();
    };
    const unsubscribe = lifecycle.subscribe(isForeground => {
      if (isForeground) {
        stopWaiting();
      }
    });
    openSystemScreen(stopWaiting).catch(error => {
      unsubscribe();
      reject(error);
    });
  });
}
