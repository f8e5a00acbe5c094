/** Returns the `code` that a native module passed to `Promise.reject`, or null. */
export function getErrorCode(error: unknown): string | null {
  const hasCode =
    typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : null;
}
