// Writes the English names of languages and regions from Node's CLDR data,
// because Hermes has no Intl.DisplayNames. Usage: node scripts/generateLocaleNames.js
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(__dirname, '../src/constants/localeNames.json');

/** Languages that Android engines speak and that have no two-letter code. */
const THREE_LETTER_LANGUAGES =
  'bho brx ceb ckb doi fil haw kok mai mni sat yue';

/** Latin America. */
const NUMERIC_REGIONS = ['419'];

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const TWO_LETTER_CODES = LETTERS.flatMap(first =>
  LETTERS.map(second => first + second),
);

function getDisplayNames(codes, options) {
  const displayNames = new Intl.DisplayNames('en', {
    ...options,
    fallback: 'none',
  });
  return Object.fromEntries(codes.map(code => [code, displayNames.of(code)]));
}

function isCanonicalLocale(locale) {
  return Intl.getCanonicalLocales(locale)[0] === locale;
}

const languageCodes = [
  ...TWO_LETTER_CODES.filter(isCanonicalLocale),
  ...THREE_LETTER_LANGUAGES.split(' '),
];
const regionCodes = TWO_LETTER_CODES.map(code => code.toUpperCase())
  .filter(code => isCanonicalLocale(`en-${code}`))
  .concat(NUMERIC_REGIONS);

const localeNames = {
  languages: getDisplayNames(languageCodes, { type: 'language' }),
  regions: getDisplayNames(
    // XA and XB are pseudo-locales in CLDR; Google's engine uses XA for multi-region Arabic.
    regionCodes.filter(code => code !== 'XA' && code !== 'XB'),
    { type: 'region', style: 'short' },
  ),
};
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(localeNames, null, 2)}\n`);
