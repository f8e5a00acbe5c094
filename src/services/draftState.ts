import type { ScriptContent } from '../types/script';
import type { TextDirection } from '../types/text';
import {
  deriveAutoTitle,
  isBlankText,
  type TextStatistics,
} from '../utils/scriptText';
import { updateStatistics } from '../utils/updateStatistics';
import { getTextDirection } from '../utils/writingSystem';

export type LoadStatus = 'loading' | 'ready' | 'missing' | 'failed';

export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface DraftState extends ScriptContent {
  /** Null until a new script's first save. */
  scriptId: string | null;
  loadStatus: LoadStatus;
  saveStatus: SaveStatus;
  autoTitle: string;
  direction: TextDirection;
  isBlank: boolean;
  statistics: TextStatistics;
}

export function createDraftState(scriptId: string | null): DraftState {
  return {
    scriptId,
    loadStatus: scriptId === null ? 'ready' : 'loading',
    saveStatus: 'saved',
    body: '',
    customTitle: null,
    language: null,
    autoTitle: deriveAutoTitle(''),
    direction: 'ltr',
    isBlank: true,
    statistics: { wordCount: 0, readingTimeMs: 0 },
  };
}

/** Returns `state` with `body` and the fields derived from it. Runs on every keystroke. */
export function applyDraftBody(state: DraftState, body: string): DraftState {
  return {
    ...state,
    body,
    autoTitle: deriveAutoTitle(body),
    direction: getTextDirection(body),
    isBlank: isBlankText(body),
    statistics: updateStatistics(state.statistics, state.body, body),
  };
}

/**
 * Returns the fields to write, or null when there are none. A blank body is never written,
 * so text that was cut to the clipboard survives the death of the process.
 */
export function getPendingChanges(
  { scriptId, isBlank, body, customTitle, language }: DraftState,
  savedContent: ScriptContent,
): Partial<ScriptContent> | null {
  if (isBlank && scriptId === null) {
    return null;
  }
  const changes = {
    ...(!isBlank && body !== savedContent.body && { body }),
    ...(customTitle !== savedContent.customTitle && { customTitle }),
    ...(language !== savedContent.language && { language }),
  };
  return Object.keys(changes).length > 0 ? changes : null;
}
