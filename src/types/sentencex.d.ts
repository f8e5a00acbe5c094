declare module 'sentencex' {
  /** Splits `text` into sentences. `language` is a primary subtag, such as "en". */
  export default function segment(language: string, text: string): string[];
}
