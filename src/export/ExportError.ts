import type { ExportErrorCode } from '../types/export';

/** Has a `code` like a native module's rejection, so that callers handle both alike. */
export class ExportError extends Error {
  readonly code: ExportErrorCode;

  constructor(code: ExportErrorCode, message: string) {
    super(message);
    this.name = 'ExportError';
    this.code = code;
  }
}
