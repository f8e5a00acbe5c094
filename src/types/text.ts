export type TextDirection = 'ltr' | 'rtl';

/** UTF-16 indexes; `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}
