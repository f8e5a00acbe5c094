import type { FakeAppLifecycle } from '../test/fakes/FakeAppLifecycle';
import { FakeOverlayHost } from './FakeOverlayHost';
import type { SystemPrompts } from './system/SystemPrompts';

/** Shows a prompt in place of the system settings page. */
export class BrowserOverlayHost extends FakeOverlayHost {
  constructor(
    lifecycle: FakeAppLifecycle,
    private readonly prompts: SystemPrompts,
  ) {
    super(lifecycle);
    this.isPermissionGranted = prompts.getStoredAnswer('overlay') ?? false;
  }

  override async openSettings(): Promise<void> {
    await super.openSettings();
    this.isPermissionGranted = await this.prompts.showPrompt('overlay');
    this.lifecycle.setForeground(true);
  }
}
