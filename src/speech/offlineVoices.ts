import type { Voice } from '../types/speech';
import { compareByName, getRegionName } from './localeNames';
import { parseLocale } from './parseLocale';

/** A voice that is installed and sends no text off the device. */
export interface OfflineVoice {
  id: string;
  /** Readable name, such as "US · Voice 1". */
  name: string;
  /** Primary subtag. */
  language: string;
  region: string | null;
  quality: number;
}

export interface VoiceCriteria {
  /** Primary subtag. */
  language: string;
  deviceLocale: string;
  /** The user's choice; ignored unless it is an offline voice of `language`. */
  preferredVoiceId?: string;
}

/** For other languages the default region has the language's own code, as in fr-FR. */
const DEFAULT_REGIONS: Record<string, string | undefined> = {
  en: 'US',
  pt: 'BR',
  zh: 'CN',
};

/** Numbers the voices of each locale in id order, because the engine's own order is unstable. */
export function listOfflineVoices(engineVoices: Voice[]): OfflineVoice[] {
  const voiceCountByLocale = new Map<string, number>();
  return engineVoices
    .filter(voice => voice.isInstalled && !voice.requiresNetwork)
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map(({ id, locale, quality }) => {
      const { language, region } = parseLocale(locale);
      const regionName = getRegionName(region);
      const localeKey = `${language}/${regionName}`;
      const ordinal = (voiceCountByLocale.get(localeKey) ?? 0) + 1;
      voiceCountByLocale.set(localeKey, ordinal);
      const namePrefix = regionName ? `${regionName} · ` : '';
      const name = `${namePrefix}Voice ${ordinal}`;
      return { id, name, language, region, quality };
    })
    .sort(compareByName);
}

/** Selects the user's choice, else the highest quality, with the device's region breaking a tie. */
export function selectVoice(
  voices: OfflineVoice[],
  { language, deviceLocale, preferredVoiceId }: VoiceCriteria,
): OfflineVoice | null {
  const candidates = voices.filter(voice => voice.language === language);
  const bestQuality = Math.max(...candidates.map(voice => voice.quality));
  const bestVoices = candidates.filter(voice => voice.quality === bestQuality);
  const deviceRegion = parseLocale(deviceLocale).region;
  const defaultRegion = DEFAULT_REGIONS[language] ?? language.toUpperCase();
  return (
    candidates.find(voice => voice.id === preferredVoiceId) ??
    bestVoices.find(voice => voice.region === deviceRegion) ??
    bestVoices.find(voice => voice.region === defaultRegion) ??
    bestVoices[0] ??
    null
  );
}
