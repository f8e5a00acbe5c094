import { FakeRuntimePermissions } from '../test/fakes/FakeRuntimePermissions';
import type { SystemPrompts } from './system/SystemPrompts';

/** Prompts for the notification permission once per install. */
export class BrowserPermissions extends FakeRuntimePermissions {
  constructor(private readonly prompts: SystemPrompts) {
    super();
  }

  override async requestNotificationPermission(): Promise<boolean> {
    return (
      this.prompts.getStoredAnswer('notifications') ??
      this.prompts.showPrompt('notifications')
    );
  }
}
