import { MAX_BODY_LENGTH } from '../constants/script';
import type { Script, ScriptContent } from '../types/script';
import { remapCharacterIndex } from '../utils/remapCharacterIndex';
import { countWords, deriveAutoTitle, isBlankText } from '../utils/scriptText';

/** The driver ends text at U+0000 on read. A space keeps every character index valid. */
function replaceNullCharacters(text: string): string {
  return text.replaceAll('\0', ' ');
}

function remapScrollOffset(script: Script, nextBody: string): number {
  if (script.lastScrollOffset === 0 || nextBody === '') {
    return 0;
  }
  const { body, lastScrollOffset } = script;
  const characterIndex = Math.round(lastScrollOffset * body.length);
  return remapCharacterIndex(body, nextBody, characterIndex) / nextBody.length;
}

function applyBody(script: Script, typedBody: string): Script {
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
    body,
    autoTitle: deriveAutoTitle(body),
    wordCount: countWords(body),
    lastScrollOffset: remapScrollOffset(script, body),
    bodyRevision: script.bodyRevision + 1,
  };
}

function applyCustomTitle(script: Script, typedTitle: string | null): Script {
  const trimmedTitle = replaceNullCharacters(typedTitle ?? '').trim();
  const customTitle = isBlankText(trimmedTitle) ? null : trimmedTitle;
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
  script: Script,
  changes: Partial<ScriptContent>,
  timestamp: number,
): Script {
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
): Script {
  const emptyScript: Script = {
    id,
    body: '',
    customTitle: null,
    language: null,
    autoTitle: deriveAutoTitle(''),
    wordCount: 0,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastScrollOffset: 0,
    bodyRevision: 0,
  };
  return applyScriptChanges(emptyScript, content, timestamp);
}
