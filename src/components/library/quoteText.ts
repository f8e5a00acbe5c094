import { truncateText } from '../../utils/truncateText';
import { getTextDirection } from '../../utils/writingSystem';

const MAX_QUOTED_LENGTH = 40;

/** Puts the user's `text` in quotation marks, shortened to fit a heading. */
export function quoteText(text: string): string {
  const shortText = truncateText(text, MAX_QUOTED_LENGTH);
  const content = shortText === text ? text : `${shortText.trimEnd()}…`;
  // The bidi isolate keeps the punctuation of right-to-left text in order inside an English sentence.
  return getTextDirection(content) === 'rtl'
    ? `“\u2067${content}\u2069”`
    : `“${content}”`;
}
