import type {
  OverlayEvent,
  OverlayFrame,
  OverlayHost,
  OverlayRequest,
  OverlayScript,
  PrompterSettings,
} from '../src/types/overlay';
import type { Listener, Unsubscribe } from '../src/types/subscription';
import { EventEmitter } from '../src/utils/EventEmitter';
import type { FakeAppLifecycle } from '../test/fakes/FakeAppLifecycle';
import { WritableStore } from './WritableStore';

/** Records the app's calls and holds what the window would show. */
export class FakeOverlayHost implements OverlayHost {
  permissionGrantDelayMs = 0;
  isPermissionGranted = false;
  hasSettingsPage = true;
  /** Makes `startOverlay` reject with this code. */
  startErrorCode: string | null = null;

  /** The names of the commands that the app sent, oldest first. */
  readonly calls: (keyof OverlayHost)[] = [];
  /** Null while the window is closed. */
  readonly window = new WritableStore<OverlayRequest | null>(null);
  private readonly events = new EventEmitter<OverlayEvent>();

  constructor(protected readonly lifecycle: FakeAppLifecycle) {}

  async canDrawOverlays(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openSettings(): Promise<void> {
    this.calls.push('openSettings');
    if (!this.hasSettingsPage) {
      throw Object.assign(new Error(), { code: 'settings_unavailable' });
    }
    this.lifecycle.setForeground(false);
  }

  async startOverlay(request: OverlayRequest): Promise<void> {
    this.calls.push('startOverlay');
    if (this.startErrorCode) {
      throw Object.assign(new Error(), { code: this.startErrorCode });
    }
    this.window.setState(request);
    this.events.emit({ type: 'opened', scriptId: request.script.scriptId });
    this.lifecycle.setForeground(false);
  }

  updateScript(script: OverlayScript): void {
    this.calls.push('updateScript');
    this.updateWindow({ script });
  }

  updateOverlaySettings(changes: Partial<PrompterSettings>): void {
    this.calls.push('updateOverlaySettings');
    this.mergeSettings(changes);
  }

  resetOverlayFrames(): void {
    this.calls.push('resetOverlayFrames');
    this.updateWindow({ portraitFrame: null, landscapeFrame: null });
  }

  stopOverlay(): void {
    this.calls.push('stopOverlay');
    this.simulateClose();
  }

  subscribe(listener: Listener<OverlayEvent>): Unsubscribe {
    return this.events.subscribe(listener);
  }

  simulateSettingsChange(changes: Partial<PrompterSettings>): void {
    this.mergeSettings(changes);
    this.events.emit({ type: 'settingsChanged', changes });
  }

  simulateFrameChange(frame: OverlayFrame, { isLandscape = false } = {}): void {
    this.updateWindow(
      isLandscape ? { landscapeFrame: frame } : { portraitFrame: frame },
    );
    this.events.emit({ type: 'frameChanged', isLandscape, frame });
  }

  simulateScroll(characterIndex: number): void {
    const script = this.window.getState()?.script;
    if (script) {
      const { scriptId, bodyRevision } = script;
      this.events.emit({
        type: 'positionChanged',
        position: { scriptId, bodyRevision, characterIndex },
      });
    }
  }

  simulateClose(): void {
    this.window.setState(null);
    this.events.emit({ type: 'closed' });
  }

  private mergeSettings(changes: Partial<PrompterSettings>): void {
    const request = this.window.getState();
    if (request) {
      this.updateWindow({ settings: { ...request.settings, ...changes } });
    }
  }

  private updateWindow(changes: Partial<OverlayRequest>): void {
    const request = this.window.getState();
    if (request) {
      this.window.setState({ ...request, ...changes });
    }
  }
}
