/** The cache is never cleared, so the keys must come from a small set, such as characters. */
export function memoizeFunction<Result>(
  computeResult: (key: string) => Result,
): (key: string) => Result {
  const results = new Map<string, Result>();
  return key => {
    let result = results.get(key);
    if (result === undefined) {
      result = computeResult(key);
      results.set(key, result);
    }
    return result;
  };
}
