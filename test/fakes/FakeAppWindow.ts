import type { ThemeMode } from '../../src/types/preferences';
import type { AppWindow } from '../../src/types/system';

export class FakeAppWindow implements AppWindow {
  /** Every applied mode, oldest first. */
  readonly themeModes: ThemeMode[] = [];
  private readonly screenRequests = new Set<symbol>();

  get isScreenKeptOn(): boolean {
    return this.screenRequests.size > 0;
  }

  keepScreenOn(): () => void {
    const request = Symbol('keepScreenOn');
    this.screenRequests.add(request);
    return () => {
      this.screenRequests.delete(request);
    };
  }

  setThemeMode(themeMode: ThemeMode): void {
    this.themeModes.push(themeMode);
  }
}
