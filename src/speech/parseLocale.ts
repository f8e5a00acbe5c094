export interface LocaleParts {
  /** Lowercase primary subtag, such as "zh". */
  language: string;
  /** Lowercase ISO 15924 code, such as "hans". */
  scriptCode: string | null;
  /** Uppercase or numeric code, such as "CN" or "419". */
  region: string | null;
}

/** Legacy and alternative codes that Android and its engines still report. */
const LANGUAGE_ALIASES: Record<string, string | undefined> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  ji: 'yi',
  no: 'nb',
  tl: 'fil',
};

/** Parses a BCP-47 tag ("zh-Hans-CN") or a Java locale string ("zh_CN"). */
export function parseLocale(locale: string): LocaleParts {
  const [language, ...subtags] = locale.toLowerCase().split(/[-_]/);
  const scriptCode = subtags[0]?.length === 4 ? subtags[0] : null;
  const region = subtags[scriptCode ? 1 : 0] ?? '';
  return {
    language: LANGUAGE_ALIASES[language] ?? language,
    scriptCode,
    region: /^([a-z]{2}|\d{3})$/.test(region) ? region.toUpperCase() : null,
  };
}
