import { truncateText } from '../../utils/truncateText';

const MAX_QUOTED_LENGTH = 40;

/** Puts the user's `text` in quotation marks, shortened to fit a heading. */
export function quoteText(text: string): string {
  const shortText = truncateText(text, MAX_QUOTED_LENGTH);
  return shortText === text ? `“${text}”` : `“${shortText.trimEnd()}…”`;
}
