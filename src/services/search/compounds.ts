// "e-mail" and "1,000" are also written "email" and "1000". The index and the query hold the
// joined form too, so that each spelling finds the other.

const COMPOUND_PATTERN = /\b[a-z0-9]+(?:-[a-z0-9]+|,\d{3})+/g;

interface Compound {
  /** The word without its hyphens and commas. */
  token: string;
  startIndex: number;
}

export function findCompounds(normalizedText: string): Compound[] {
  // Most lines have none, and this test is much cheaper than the pattern.
  if (!/-|,\d/.test(normalizedText)) {
    return [];
  }
  return [...normalizedText.matchAll(COMPOUND_PATTERN)].map(match => ({
    token: match[0].replace(/[-,]/g, ''),
    startIndex: match.index,
  }));
}
