import { MAX_BODY_LENGTH } from '../constants/script';
import type { StoredScript } from '../types/library';
import type { ScriptContent } from '../types/script';
import { remapCharacterIndex } from '../utils/remapCharacterIndex';
import {
  cleanTitle,
  deriveAutoTitle,
  replaceNullCharacters,
} from '../utils/scriptText';
import { getSavedCharacterIndex } from '../utils/scrollOffset';
import { updateStatistics } from '../utils/updateStatistics';

function remapScrollOffset(script: StoredScript, nextBody: string): number {
  if (script.lastScrollOffset === 0 || nextBody === '') {
    return 0;
  }
  const characterIndex = getSavedCharacterIndex(script);
  return (
    remapCharacterIndex(script.body, nextBody, characterIndex) / nextBody.length
  );
}

function applyBody(script: StoredScript, typedBody: string): StoredScript {
  if (typedBody.length > MAX_BODY_LENGTH) {
    throw new RangeError(
      `body has ${typedBody.length} characters; the limit is ${MAX_BODY_LENGTH}.`,
    );
  }
  const body = replaceNullCharacters(typedBody);
  if (body === script.body) {
    return script;
  }
  return {
    ...script,
    ...updateStatistics(script, script.body, body),
    body,
    autoTitle: deriveAutoTitle(body),
    lastScrollOffset: remapScrollOffset(script, body),
    bodyRevision: script.bodyRevision + 1,
  };
}

function applyCustomTitle(
  script: StoredScript,
  typedTitle: string | null,
): StoredScript {
  const customTitle = cleanTitle(typedTitle ?? '') || null;
  return customTitle === script.customTitle
    ? script
    : { ...script, customTitle };
}

/**
 * Returns `script` with `changes` and the fields derived from them, or the same object when
 * nothing changes. Only a new body or title sets `updatedAt` to `timestamp`.
 * Throws `RangeError` for a body longer than `MAX_BODY_LENGTH`.
 */
export function applyScriptChanges(
  script: StoredScript,
  changes: Partial<ScriptContent>,
  timestamp: number,
): StoredScript {
  const {
    body = script.body,
    customTitle = script.customTitle,
    language = script.language,
  } = changes;
  const editedScript = applyCustomTitle(applyBody(script, body), customTitle);
  if (editedScript !== script) {
    return { ...editedScript, language, updatedAt: timestamp };
  }
  return language === script.language ? script : { ...script, language };
}

export function buildNewScript(
  id: string,
  content: Partial<ScriptContent>,
  timestamp: number,
): StoredScript {
  const emptyScript: StoredScript = {
    id,
    body: '',
    customTitle: null,
    language: null,
    autoTitle: deriveAutoTitle(''),
    wordCount: 0,
    readingTimeMs: 0,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastScrollOffset: 0,
    bodyRevision: 0,
  };
  return applyScriptChanges(emptyScript, content, timestamp);
}
