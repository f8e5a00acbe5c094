import { findCompounds } from './compounds';
import { normalizeSearchText, removeApostrophes } from './normalizeSearchText';
import { findStems } from './stems';

/** Returns the tokens of `text`, then their other forms, which must not interrupt a phrase. */
export function buildIndexText(text: string): string {
  const normalizedText = normalizeSearchText(text);
  const stems = findStems(normalizedText);
  const compounds = findCompounds(normalizedText).map(({ token }) => token);
  return [removeApostrophes(normalizedText), ...stems, ...compounds].join(' ');
}

/** Caches the lines of the last body, so that an autosave normalizes only the edited ones. */
export class IndexTextBuilder {
  private indexTextByLine = new Map<string, string>();

  /** The result has one line for each line of `body`, which `findPassage` relies on. */
  buildBodyText(body: string): string {
    const indexTextByLine = new Map<string, string>();
    const indexLines = body.split('\n').map(line => {
      const indexText = this.indexTextByLine.get(line) ?? buildIndexText(line);
      indexTextByLine.set(line, indexText);
      return indexText;
    });
    this.indexTextByLine = indexTextByLine;
    return indexLines.join('\n');
  }
}
