import type { SqlValue } from '../types/database';
import type { OverlayFrame, TextRotation } from '../types/overlay';
import type {
  AppPreferences,
  OverlaySettings,
  SortOrder,
  ThemeMode,
  VoiceSettings,
} from '../types/preferences';

/** Maps one group of preferences to and from the only row of its table. */
export interface PreferenceTable<Group, Row extends Record<string, SqlValue>> {
  name: string;
  parseRow(row: Row): Group;
  buildRow(group: Group): Row;
}

type Orientation = 'portrait' | 'landscape';

type OverlayRow = {
  speed: number;
  font_size: number;
  line_spacing: number;
  opacity: number;
  countdown_seconds: number;
  mirrored: number;
  text_rotation: TextRotation;
  adjust_panel_open: number;
  last_script_id: string | null;
} & Record<`${Orientation}_${keyof OverlayFrame}`, number | null>;

type VoiceRow = { pitch: number; rate: number; voice_overrides: string };

type AppRow = {
  sort_order: SortOrder;
  theme_mode: ThemeMode;
  last_opened_script_id: string | null;
};

function parseFrame(
  row: OverlayRow,
  orientation: Orientation,
): OverlayFrame | null {
  const x = row[`${orientation}_x`];
  const y = row[`${orientation}_y`];
  const width = row[`${orientation}_width`];
  const height = row[`${orientation}_height`];
  return x === null || y === null || width === null || height === null
    ? null
    : { x, y, width, height };
}

export const OVERLAY_TABLE: PreferenceTable<OverlaySettings, OverlayRow> = {
  name: 'overlay_settings',
  parseRow: row => ({
    speed: row.speed,
    fontSize: row.font_size,
    lineSpacing: row.line_spacing,
    opacity: row.opacity,
    countdownSeconds: row.countdown_seconds,
    mirrored: row.mirrored === 1,
    textRotation: row.text_rotation,
    adjustPanelOpen: row.adjust_panel_open === 1,
    portraitFrame: parseFrame(row, 'portrait'),
    landscapeFrame: parseFrame(row, 'landscape'),
    lastScriptId: row.last_script_id,
  }),
  buildRow: overlay => ({
    speed: overlay.speed,
    font_size: overlay.fontSize,
    line_spacing: overlay.lineSpacing,
    opacity: overlay.opacity,
    countdown_seconds: overlay.countdownSeconds,
    mirrored: Number(overlay.mirrored),
    text_rotation: overlay.textRotation,
    adjust_panel_open: Number(overlay.adjustPanelOpen),
    portrait_x: overlay.portraitFrame?.x ?? null,
    portrait_y: overlay.portraitFrame?.y ?? null,
    portrait_width: overlay.portraitFrame?.width ?? null,
    portrait_height: overlay.portraitFrame?.height ?? null,
    landscape_x: overlay.landscapeFrame?.x ?? null,
    landscape_y: overlay.landscapeFrame?.y ?? null,
    landscape_width: overlay.landscapeFrame?.width ?? null,
    landscape_height: overlay.landscapeFrame?.height ?? null,
    last_script_id: overlay.lastScriptId,
  }),
};

export const VOICE_TABLE: PreferenceTable<VoiceSettings, VoiceRow> = {
  name: 'voice_settings',
  parseRow: row => ({
    pitch: row.pitch,
    rate: row.rate,
    voiceOverrides: JSON.parse(row.voice_overrides),
  }),
  buildRow: voice => ({
    pitch: voice.pitch,
    rate: voice.rate,
    voice_overrides: JSON.stringify(voice.voiceOverrides),
  }),
};

export const APP_TABLE: PreferenceTable<AppPreferences, AppRow> = {
  name: 'app_preferences',
  parseRow: row => ({
    sortOrder: row.sort_order,
    themeMode: row.theme_mode,
    lastOpenedScriptId: row.last_opened_script_id,
  }),
  buildRow: app => ({
    sort_order: app.sortOrder,
    theme_mode: app.themeMode,
    last_opened_script_id: app.lastOpenedScriptId,
  }),
};
