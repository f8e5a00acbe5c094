import { DEFAULT_TITLE } from '../constants/script';
import { padTwoDigits } from '../utils/formatting';
import { cleanTitle, isBlankText } from '../utils/scriptText';
import { truncateText } from '../utils/truncateText';
import {
  createRunPattern,
  INVISIBLE_CHARACTER_PATTERN,
  LINE_BREAK_PATTERN,
  WHITESPACE_PATTERN,
} from '../utils/unicodePatterns';

/** Of the 255-byte name limit, leaves 55 for our suffixes and MediaStore's pending prefix. */
const MAX_BASE_NAME_BYTES = 200;

/** Control codes, the characters that FAT and Windows reserve, and unpaired surrogates. */
// eslint-disable-next-line no-control-regex
const ILLEGAL_CHARACTER_PATTERN = /[\x00-\x1F\x7F-\x9F"*/:<>?\\|\uD800-\uDFFF]/;

/** A leading dot hides a file, and a trailing one doubles the dot of the extension. */
const PADDING_RUN_PATTERN = createRunPattern(
  /\./,
  WHITESPACE_PATTERN,
  INVISIBLE_CHARACTER_PATTERN,
);
const TRAILING_PADDING_PATTERN = /[.\s]+$/;

function replaceIllegalCharacter(character: string): string {
  const isSurrogatePair = character.length === 2;
  return !isSurrogatePair && ILLEGAL_CHARACTER_PATTERN.test(character)
    ? '_'
    : character;
}

function getUtf8Length(character: string): number {
  if (character.length === 2) {
    return 4;
  }
  const codeUnit = character.charCodeAt(0);
  if (codeUnit >= 0x800) {
    return 3;
  }
  return codeUnit >= 0x80 ? 2 : 1;
}

function truncateToUtf8Length(text: string, maxByteCount: number): string {
  let byteCount = 0;
  let index = 0;
  for (const character of text) {
    byteCount += getUtf8Length(character);
    if (byteCount > maxByteCount) {
      break;
    }
    index += character.length;
  }
  return truncateText(text, index);
}

/** Returns a visible, valid file name for `title`, without an extension. */
export function sanitizeFileName(title: string): string {
  const singleLine = title.split(LINE_BREAK_PATTERN).join('_');
  const legalTitle = Array.from(singleLine, replaceIllegalCharacter).join('');
  const visibleTitle = cleanTitle(legalTitle).replace(
    PADDING_RUN_PATTERN,
    (run, index) => (index === 0 ? '' : run),
  );
  const baseName = truncateToUtf8Length(
    visibleTitle,
    MAX_BASE_NAME_BYTES,
  ).replace(TRAILING_PADDING_PATTERN, '');
  return isBlankText(baseName) ? DEFAULT_TITLE : baseName;
}

/** Returns `<title>-<yyyyMMdd-HHmm>`, in local time and with ASCII digits in every locale. */
export function buildAudioBaseName(title: string, date: Date): string {
  const [month, day, hours, minutes] = [
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  ].map(padTwoDigits);
  return `${sanitizeFileName(title)}-${date.getFullYear()}${month}${day}-${hours}${minutes}`;
}

/** Appends " (2)", " (3)" and so on until the name is unused. Shared storage ignores case. */
export function chooseUnusedName(
  baseName: string,
  extension: string,
  existingNames: string[],
): string {
  const foldName = (name: string): string =>
    name.normalize('NFC').toLowerCase();
  const usedNames = new Set(existingNames.map(foldName));
  let name = `${baseName}.${extension}`;
  for (let suffix = 2; usedNames.has(foldName(name)); suffix++) {
    name = `${baseName} (${suffix}).${extension}`;
  }
  return name;
}
