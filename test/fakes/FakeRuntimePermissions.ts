import type { RuntimePermissions } from '../../src/types/system';

export class FakeRuntimePermissions implements RuntimePermissions {
  isStorageGranted = true;

  async requestNotificationPermission(): Promise<boolean> {
    return true;
  }

  async requestStoragePermission(): Promise<boolean> {
    return this.isStorageGranted;
  }
}
