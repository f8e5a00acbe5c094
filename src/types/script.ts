/** The fields of a script that the user edits. */
export interface ScriptContent {
  body: string;
  customTitle: string | null;
  /** BCP-47 override; null selects automatic detection. */
  language: string | null;
}

export interface Script extends ScriptContent {
  id: string;
  autoTitle: string;
  wordCount: number;
  createdAt: number;
  updatedAt: number;
  /** Character index at the overlay's reading line divided by the body length. */
  lastScrollOffset: number;
  /** Incremented by each save that changes the body. */
  bodyRevision: number;
}

/** The editor's current text, as passed to speech and export even when a save has failed. */
export interface ScriptSnapshot {
  /** Null until the first successful save. */
  id: string | null;
  title: string;
  body: string;
  language: string | null;
}

export interface ReadingPosition {
  scriptId: string;
  bodyRevision: number;
  /** UTF-16 index into the body; equals the body length at the end. */
  characterIndex: number;
}

export type ScriptEvent =
  | { type: 'saved'; script: Script }
  | { type: 'deleted'; scriptId: string }
  | { type: 'positionSaved'; scriptId: string; lastScrollOffset: number };
