import type { RuntimePermissions } from '../../src/types/system';

export class FakeRuntimePermissions implements RuntimePermissions {
  isNotificationGranted = true;
  isStorageGranted = true;

  async requestNotificationPermission(): Promise<boolean> {
    return this.isNotificationGranted;
  }

  async requestStoragePermission(): Promise<boolean> {
    return this.isStorageGranted;
  }
}
