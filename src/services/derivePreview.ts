import { cleanTitle } from '../utils/scriptText';
import { truncateText } from '../utils/truncateText';
import {
  LINE_BREAK_PATTERN,
  VISIBLE_CHARACTER_PATTERN,
} from '../utils/unicodePatterns';

/** More than two lines of the widest card hold. */
export const MAX_PREVIEW_LENGTH = 200;

/** Splits `text` after its first non-blank line. */
function splitFirstLine(text: string): { line: string; remainder: string } {
  const startIndex = text.search(VISIBLE_CHARACTER_PATTERN);
  const visibleText = startIndex === -1 ? '' : text.slice(startIndex);
  const [line] = visibleText.split(LINE_BREAK_PATTERN, 1);
  return { line: line.trimEnd(), remainder: visibleText.slice(line.length) };
}

/** Returns `body` without its first line if `title` shows all of that line. */
export function removeTitleLine(body: string, title: string): string {
  const { line, remainder } = splitFirstLine(body);
  const isShownInFull =
    line.length <= MAX_PREVIEW_LENGTH && cleanTitle(line) === title;
  return isShownInFull ? remainder : body;
}

/** Joins the first two non-blank lines of `body` that `title` does not already show. */
export function derivePreview(body: string, title: string): string {
  const first = splitFirstLine(removeTitleLine(body, title));
  const second = splitFirstLine(first.remainder);
  return truncateText(
    `${first.line} ${second.line}`,
    MAX_PREVIEW_LENGTH,
  ).trimEnd();
}
