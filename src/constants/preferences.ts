import type { NumericPrompterSetting, SettingRange } from '../types/overlay';
import type { Preferences } from '../types/preferences';

/** The native window receives these in each `startOverlay` request and keeps no copy. */
export const PROMPTER_RANGES: Record<NumericPrompterSetting, SettingRange> = {
  speed: { min: 0.2, max: 5, step: 0.05 },
  fontSize: { min: 14, max: 72, step: 2 },
  lineSpacing: { min: 1, max: 2.5, step: 0.1 },
  opacity: { min: 0.5, max: 1, step: 0.05 },
  countdownSeconds: { min: 0, max: 10, step: 1 },
};

/** Applies to both pitch and rate. */
export const VOICE_RANGE: SettingRange = { min: 0.5, max: 2, step: 0.1 };

export const DEFAULT_PREFERENCES: Preferences = {
  overlay: {
    speed: 1,
    fontSize: 28,
    lineSpacing: 1.4,
    opacity: 0.9,
    countdownSeconds: 3,
    mirrored: false,
    textRotation: 0,
    adjustPanelOpen: true,
    portraitFrame: null,
    landscapeFrame: null,
    lastScriptId: null,
  },
  voice: { pitch: 1, rate: 1, voiceOverrides: {} },
  app: { sortOrder: 'newest', themeMode: 'system', lastOpenedScriptId: null },
};
