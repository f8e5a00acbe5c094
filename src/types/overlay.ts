import type { ReadingPosition } from './script';
import type { Listener, Unsubscribe } from './subscription';

/** Display coordinates in whole dp. */
export interface OverlayFrame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A frame is null until the user moves or resizes the window in that orientation. */
export interface OverlayFrames {
  portraitFrame: OverlayFrame | null;
  landscapeFrame: OverlayFrame | null;
}

export type TextRotation = 0 | 90 | 270;

export interface PrompterSettings {
  /** Lines per second. */
  speed: number;
  /** In dp. */
  fontSize: number;
  /** Line height divided by `fontSize`. */
  lineSpacing: number;
  /** Alpha of the window background. */
  opacity: number;
  countdownSeconds: number;
  mirrored: boolean;
  /** Degrees clockwise. */
  textRotation: TextRotation;
  adjustPanelOpen: boolean;
}

export type NumericPrompterSetting =
  'speed' | 'fontSize' | 'lineSpacing' | 'opacity' | 'countdownSeconds';

export interface SettingRange {
  min: number;
  max: number;
  step: number;
}

export interface OverlayScript extends ReadingPosition {
  body: string;
  wordCount: number;
  /** False for writing systems without spaces, which hides words per minute. */
  hasWordSpacing: boolean;
}

export interface OverlayRequest extends OverlayFrames {
  script: OverlayScript;
  settings: PrompterSettings;
  ranges: Record<NumericPrompterSetting, SettingRange>;
}

export type OverlayEvent =
  | { type: 'opened'; scriptId: string }
  | { type: 'closed' }
  | { type: 'frameChanged'; isLandscape: boolean; frame: OverlayFrame }
  | { type: 'settingsChanged'; changes: Partial<PrompterSettings> }
  | { type: 'positionChanged'; position: ReadingPosition };

/** The floating window and its draw-over-apps permission. */
export interface OverlayHost {
  /** How long `canDrawOverlays` can stay false after the user grants the permission. */
  readonly permissionGrantDelayMs: number;
  canDrawOverlays(): Promise<boolean>;
  /** Opens the system permission page. Rejects when the device has none. */
  openSettings(): Promise<void>;
  /** Resolves once the window shows and the app's task has moved to the back. */
  startOverlay(request: OverlayRequest): Promise<void>;
  /** Pauses the window and replaces its text. Ignored unless `script` is the open one. */
  updateScript(script: OverlayScript): void;
  updateOverlaySettings(changes: Partial<PrompterSettings>): void;
  /** Returns the window to its default frame in both orientations. */
  resetOverlayFrames(): void;
  stopOverlay(): void;
  subscribe(listener: Listener<OverlayEvent>): Unsubscribe;
}
