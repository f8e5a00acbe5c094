import type { Script } from './script';
import type { TextDirection, TextRange } from './text';

/** A script as the database holds it. */
export interface StoredScript extends Script {
  readingTimeMs: number;
}

/** What a Library card needs; it is read without loading the body. */
export interface ScriptSummary extends Omit<
  StoredScript,
  'body' | 'bodyRevision' | 'language'
> {
  /** The first two non-blank lines that the title does not already show. */
  preview: string;
  textDirection: TextDirection;
}

export interface HighlightedText {
  text: string;
  /** Ascending and non-overlapping. */
  highlights: TextRange[];
}

export interface SearchMatch {
  id: string;
}

/** The title and the first matching passage of a script, in their original spelling. */
export interface SearchExcerpt {
  title: HighlightedText;
  passage: HighlightedText;
}

export interface LibraryItem extends ScriptSummary {
  /** Present on search results. */
  excerpt?: SearchExcerpt;
}
