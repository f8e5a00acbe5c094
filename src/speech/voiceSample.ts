import type { OfflineVoice } from './offlineVoices';
import type { SpeechSource } from './SpeechScript';

const ENGLISH_SAMPLE = 'This is how your scripts will sound when read aloud.';

/** Every voice reads digits in its own language. */
const NUMERIC_SAMPLE = '1, 2, 3, 4, 5, 6, 7, 8';

/** Returns an English sample, or digits when only other languages have a voice. */
export function createVoiceSample(voices: OfflineVoice[]): SpeechSource {
  const hasEnglishVoice = voices.some(voice => voice.language === 'en');
  return hasEnglishVoice || voices.length === 0
    ? { body: ENGLISH_SAMPLE, language: 'en' }
    : { body: NUMERIC_SAMPLE, language: voices[0].language };
}
