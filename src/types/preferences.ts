import type { OverlayFrames, PrompterSettings } from './overlay';

export interface OverlaySettings extends PrompterSettings, OverlayFrames {
  /** The script most recently opened in the overlay. */
  lastScriptId: string | null;
}

export interface VoiceSettings {
  pitch: number;
  rate: number;
  /** Voice id by language. */
  voiceOverrides: Record<string, string>;
}

export type SortOrder = 'newest' | 'oldest' | 'title';

export type ThemeMode = 'system' | 'light' | 'dark';

export interface AppPreferences {
  sortOrder: SortOrder;
  themeMode: ThemeMode;
  /** The script in the editor; null once the user has left it. */
  lastOpenedScriptId: string | null;
}

export interface Preferences {
  overlay: OverlaySettings;
  voice: VoiceSettings;
  app: AppPreferences;
}
