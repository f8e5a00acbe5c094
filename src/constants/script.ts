/** In UTF-16 code units. */
export const MAX_BODY_LENGTH = 400_000;

export const MAX_AUTO_TITLE_LENGTH = 60;

export const WORDS_PER_MINUTE = 150;

export const DEFAULT_TITLE = 'Untitled';
