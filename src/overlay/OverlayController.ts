import type { PreferencesRepository } from '../services/PreferencesRepository';
import type { ScriptRepository } from '../services/ScriptRepository';
import type { ToastStore } from '../services/ToastStore';
import type {
  OverlayEvent,
  OverlayHost,
  PrompterSettings,
} from '../types/overlay';
import type { Script, ScriptEvent } from '../types/script';
import type { AppLifecycle, RuntimePermissions } from '../types/system';
import { getErrorCode } from '../utils/getErrorCode';
import { Store } from '../utils/Store';
import { buildOverlayRequest, buildOverlayScript } from './overlayRequest';
import { requestOverlayPermission } from './requestOverlayPermission';

interface Dependencies {
  host: OverlayHost;
  lifecycle: AppLifecycle;
  permissions: RuntimePermissions;
  preferences: PreferencesRepository;
  scripts: ScriptRepository;
  toasts: ToastStore;
}

interface OverlayState {
  /** As reported by the native side. */
  isOpen: boolean;
  /** The script most recently sent to the window. */
  script: Script | null;
}

export type StartResult = 'started' | 'permissionRequired' | 'notStarted';

/** Starts and stops the floating window, and keeps it and the database in step. */
export class OverlayController extends Store<OverlayState> {
  private pendingStart: Promise<StartResult> | null = null;

  constructor(private readonly dependencies: Dependencies) {
    super({ isOpen: false, script: null });
    dependencies.host.subscribe(event => this.handleWindowEvent(event));
    dependencies.scripts.subscribe(event => this.handleScriptEvent(event));
  }

  /** Never rejects. A call made while a start is pending shares that start's result. */
  startOverlay(scriptId: string): Promise<StartResult> {
    this.pendingStart ??= this.showWindow(scriptId)
      .catch(error => this.handleStartError(error))
      .finally(() => {
        this.pendingStart = null;
      });
    return this.pendingStart;
  }

  stopOverlay(): void {
    this.dependencies.host.stopOverlay();
  }

  /** Resolves, after a visit to system settings, to whether the permission is granted. */
  async requestPermission(): Promise<boolean> {
    const { host, lifecycle, toasts } = this.dependencies;
    try {
      return await requestOverlayPermission(host, lifecycle);
    } catch {
      toasts.showToast('This phone has no “Display over other apps” setting.');
      return false;
    }
  }

  updateSettings(changes: Partial<PrompterSettings>): void {
    this.dependencies.preferences.updateOverlaySettings(changes);
    this.dependencies.host.updateOverlaySettings(changes);
  }

  resetFrames(): void {
    this.dependencies.preferences.updateOverlaySettings({
      portraitFrame: null,
      landscapeFrame: null,
    });
    this.dependencies.host.resetOverlayFrames();
  }

  private async showWindow(scriptId: string): Promise<StartResult> {
    const { host, permissions, preferences, scripts, toasts } =
      this.dependencies;
    if (!(await host.canDrawOverlays())) {
      return 'permissionRequired';
    }
    // The system prompt hides overlays, so it comes first. The service also runs after a refusal.
    await permissions.requestNotificationPermission();

    const script = await scripts.getScript(scriptId);
    if (!script) {
      toasts.showToast('This script has been deleted.');
      return 'notStarted';
    }
    this.setState({ ...this.getState(), script });
    await host.startOverlay(
      buildOverlayRequest(script, preferences.getState().overlay),
    );
    preferences.updateOverlaySettings({ lastScriptId: scriptId });
    return 'started';
  }

  private handleStartError(error: unknown): StartResult {
    const errorCode = getErrorCode(error);
    if (errorCode === 'permission_denied') {
      return 'permissionRequired';
    }
    if (errorCode !== 'start_cancelled') {
      this.dependencies.toasts.showToast(
        'Couldn’t open the prompter. Try again.',
      );
    }
    return 'notStarted';
  }

  /** Writes at once: timers do not run while the app is in the background. */
  private handleWindowEvent(event: OverlayEvent): void {
    const { preferences, scripts, toasts } = this.dependencies;
    switch (event.type) {
      case 'opened':
      case 'closed':
        this.setState({ ...this.getState(), isOpen: event.type === 'opened' });
        break;
      case 'frameChanged':
        preferences.updateOverlaySettings(
          event.isLandscape
            ? { landscapeFrame: event.frame }
            : { portraitFrame: event.frame },
        );
        break;
      case 'settingsChanged':
        preferences.updateOverlaySettings(event.changes);
        break;
      case 'positionChanged':
        scripts.saveReadingPosition(event.position).catch(() => {
          toasts.showToast(
            'Couldn’t save where you stopped reading. Check your phone’s free space.',
          );
        });
        break;
    }
  }

  private handleScriptEvent(event: ScriptEvent): void {
    const { host } = this.dependencies;
    const { isOpen, script } = this.getState();
    const hasWindow = isOpen || this.pendingStart !== null;
    if (!script || !hasWindow) {
      return;
    }
    if (event.type === 'deleted' && event.scriptId === script.id) {
      host.stopOverlay();
    }
    if (event.type === 'saved' && event.script.id === script.id) {
      this.setState({ isOpen, script: event.script });
      if (event.script.bodyRevision !== script.bodyRevision) {
        host.updateScript(buildOverlayScript(event.script));
      }
    }
  }
}
