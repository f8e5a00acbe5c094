import type { ExportErrorCode } from '../types/export';
import { getErrorCode } from '../utils/getErrorCode';

const MESSAGES: Record<ExportErrorCode, string> = {
  engine_unavailable:
    'The speech engine didn’t start. Check text-to-speech in your phone’s settings.',
  voice_unavailable:
    'This voice isn’t available offline. Choose another voice.',
  synthesis_failed: 'The speech engine stopped before the end. Try again.',
  invalid_audio:
    'This voice made audio that can’t be saved. Try another voice.',
  empty_audio:
    'This voice made no sound for some of the text. Try another voice.',
  format_mismatch:
    'This voice changed its sound quality partway. Try again or choose another voice.',
  size_limit_exceeded:
    'Too long for one .wav file (4 GB). Split the script or raise the speed.',
  storage_full: 'Not enough storage. Free up some space and try again.',
  permission_denied:
    'Glidecue needs storage access to save files. Allow it in your phone’s settings.',
};

const DEFAULT_MESSAGE =
  'Couldn’t save the file. Check your phone’s free space and try again.';

function isExportErrorCode(code: string | null): code is ExportErrorCode {
  return code !== null && code in MESSAGES;
}

/** Returns the text that tells the user why a file was not saved and what to do. */
export function getFailureMessage(error: unknown): string {
  const code = getErrorCode(error);
  if (isExportErrorCode(code)) {
    return MESSAGES[code];
  }
  // A Java IOException carries its errno only in the message.
  return /ENOSPC|No space left/.test(String(error))
    ? MESSAGES.storage_full
    : DEFAULT_MESSAGE;
}
