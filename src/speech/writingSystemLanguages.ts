import type { WritingSystem } from '../utils/writingSystem';

export type NonLatinWritingSystem = Exclude<WritingSystem, 'latin'>;

/** The languages written in each system. The first is the default. */
export const LANGUAGES_BY_WRITING_SYSTEM: Record<
  NonLatinWritingSystem,
  string[]
> = {
  arabic: ['ar', 'fa', 'ur', 'ps', 'sd', 'ug', 'ckb', 'ks'],
  armenian: ['hy'],
  bengali: ['bn', 'as', 'mni'],
  cyrillic: ['ru', 'uk', 'bg', 'be', 'sr', 'mk', 'kk', 'ky', 'mn', 'tg', 'tt'],
  devanagari: ['hi', 'mr', 'ne', 'sa', 'bho', 'brx', 'doi', 'kok', 'mai'],
  ethiopic: ['am', 'ti'],
  georgian: ['ka'],
  greek: ['el'],
  gujarati: ['gu'],
  gurmukhi: ['pa'],
  han: ['zh', 'yue', 'ja'],
  hangul: ['ko'],
  hebrew: ['he', 'yi'],
  kana: ['ja'],
  kannada: ['kn'],
  khmer: ['km'],
  lao: ['lo'],
  malayalam: ['ml'],
  myanmar: ['my'],
  oriya: ['or'],
  sinhala: ['si'],
  tamil: ['ta'],
  telugu: ['te'],
  thai: ['th'],
  tibetan: ['bo', 'dz'],
};

export interface DistinguishingLetters {
  /** The languages that use the letters. The first is the default. */
  languages: string[];
  pattern: RegExp;
  /** Score per match. */
  weight: number;
}

/** For an alphabet that also has another row's letters, as Urdu has those of Persian. */
const SUPERSET_WEIGHT = 5;

/** The row with the highest score applies, and the earlier row wins a tie. */
export const DISTINGUISHING_LETTERS: Partial<
  Record<WritingSystem, DistinguishingLetters[]>
> = {
  arabic: [
    {
      languages: ['sd'],
      pattern: /[ڄڃڇڊڌڍڏڙڪڳڱڻٺٽٿڀٻ]/g,
      weight: SUPERSET_WEIGHT,
    },
    { languages: ['ps'], pattern: /[ټځڅډړږښګڼۍې]/g, weight: SUPERSET_WEIGHT },
    { languages: ['ur', 'ks'], pattern: /[ٹڈڑںےہ]/g, weight: SUPERSET_WEIGHT },
    { languages: ['ckb'], pattern: /[ڕڵێ]/g, weight: SUPERSET_WEIGHT },
    { languages: ['ug'], pattern: /[ڭۇۈۋې]/g, weight: SUPERSET_WEIGHT },
    // Arabic dialects and loanwords use the first four too. The last two are Persian kaf and yeh.
    {
      languages: ['fa', 'ur', 'ps', 'ug', 'ckb'],
      pattern: /[پچژگ\u06A9\u06CC]/g,
      weight: 1,
    },
    // Also the definite article.
    { languages: ['ar'], pattern: /[ةإأ]|\s[ال]ل/g, weight: 1 },
    // Arabic kaf and yeh, which older Persian keyboards also type.
    { languages: ['ar', 'ug'], pattern: /[ى\u0643\u064A]/g, weight: 0.1 },
  ],
  bengali: [
    { languages: ['as'], pattern: /[ৰৱ]/g, weight: 1 },
    { languages: ['bn', 'mni'], pattern: /র/g, weight: 1 },
  ],
  cyrillic: [
    { languages: ['tg'], pattern: /[ҷӣӯҳ]/g, weight: SUPERSET_WEIGHT },
    {
      languages: ['mn', 'ky', 'kk', 'tt'],
      pattern: /[өү]/g,
      weight: SUPERSET_WEIGHT,
    },
    {
      languages: ['ky', 'kk', 'tt'],
      pattern: /[өүң]/g,
      weight: SUPERSET_WEIGHT,
    },
    {
      languages: ['kk', 'tt'],
      pattern: /[өүңәғқұһ]/g,
      weight: SUPERSET_WEIGHT,
    },
    { languages: ['be'], pattern: /ў/g, weight: SUPERSET_WEIGHT },
    { languages: ['mk'], pattern: /[ѓќѕ]/g, weight: SUPERSET_WEIGHT },
    { languages: ['sr'], pattern: /[ђћ]/g, weight: SUPERSET_WEIGHT },
    { languages: ['sr', 'mk'], pattern: /[јљњџ]/g, weight: 1 },
    { languages: ['uk', 'be', 'kk'], pattern: /і/g, weight: 1 },
    { languages: ['uk'], pattern: /[іїєґ]/g, weight: 1 },
    { languages: ['ru'], pattern: /[ыэё]/g, weight: 1 },
    // Russian writes the hard sign only before these vowels.
    { languages: ['bg'], pattern: /ъ(?![еёюя])/g, weight: 1 },
  ],
  devanagari: [{ languages: ['mr', 'kok'], pattern: /ळ/g, weight: 1 }],
  han: [
    {
      languages: ['zh', 'yue'],
      pattern: /[你们們这這说說么麼吗嗎呢吧个为对]/g,
      weight: 1,
    },
  ],
  hebrew: [{ languages: ['yi'], pattern: /[װױײ]/g, weight: 1 }],
};
