import localeNames from '../constants/localeNames.json';

type NamesByCode = Record<string, string | undefined>;

const LANGUAGE_NAMES: NamesByCode = localeNames.languages;
const REGION_NAMES: NamesByCode = localeNames.regions;

const nameCollator = new Intl.Collator('en', { numeric: true });

/** `language` is a primary subtag, such as "ar". */
export function getLanguageName(language: string): string {
  return LANGUAGE_NAMES[language] ?? `Other (${language.toUpperCase()})`;
}

export function getRegionName(region: string | null): string | null {
  return (region && REGION_NAMES[region]) ?? null;
}

export function compareByName(
  first: { name: string },
  second: { name: string },
): number {
  return nameCollator.compare(first.name, second.name);
}
