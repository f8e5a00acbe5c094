import type { OverlayHost } from '../types/overlay';
import type { AppLifecycle } from '../types/system';
import { waitForForeground } from '../utils/waitForForeground';

const POLL_INTERVAL_MS = 250;

/**
 * Opens the system permission page and resolves, once the user returns, to whether the
 * permission is granted. Rejects when the device has no such page.
 */
export async function requestOverlayPermission(
  host: OverlayHost,
  lifecycle: AppLifecycle,
): Promise<boolean> {
  await waitForForeground(lifecycle, () => host.openSettings());
  const deadline = Date.now() + host.permissionGrantDelayMs;
  while (!(await host.canDrawOverlays())) {
    if (Date.now() >= deadline) {
      return false;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return true;
}
