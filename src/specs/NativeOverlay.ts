import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

// Codegen cannot follow imports, so these types repeat src/types/overlay.ts, which documents them.

type Frame = { x: number; y: number; width: number; height: number };

type Range = { min: number; max: number; step: number };

type Settings = {
  speed?: number;
  fontSize?: number;
  lineSpacing?: number;
  opacity?: number;
  countdownSeconds?: number;
  mirrored?: boolean;
  textRotation?: number;
  adjustPanelOpen?: boolean;
};

type Script = {
  scriptId: string;
  bodyRevision: number;
  characterIndex: number;
  body: string;
  wordCount: number;
  hasWordSpacing: boolean;
};

type Request = {
  script: Script;
  settings: Settings;
  ranges: {
    speed: Range;
    fontSize: Range;
    lineSpacing: Range;
    opacity: Range;
    countdownSeconds: Range;
  };
  portraitFrame: Frame | null;
  landscapeFrame: Frame | null;
};

type OpenEvent = { scriptId: string };

type FrameEvent = { isLandscape: boolean; frame: Frame };

type PositionEvent = {
  scriptId: string;
  bodyRevision: number;
  characterIndex: number;
};

export interface Spec extends TurboModule {
  canDrawOverlays(): Promise<boolean>;
  /** Rejects with the code `settings_unavailable`. */
  openSettings(): Promise<void>;
  /** Rejects with the code `permission_denied`, `start_cancelled` or `start_failed`. */
  startOverlay(request: Request): Promise<void>;
  updateScript(script: Script): void;
  updateOverlaySettings(changes: Settings): void;
  resetOverlayFrames(): void;
  stopOverlay(): void;

  readonly onOpened: CodegenTypes.EventEmitter<OpenEvent>;
  readonly onClosed: CodegenTypes.EventEmitter<void>;
  readonly onFrameChanged: CodegenTypes.EventEmitter<FrameEvent>;
  readonly onSettingsChanged: CodegenTypes.EventEmitter<Settings>;
  readonly onPositionChanged: CodegenTypes.EventEmitter<PositionEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Overlay');
