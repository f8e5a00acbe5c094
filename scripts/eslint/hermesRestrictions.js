// These APIs exist in Node and in browsers, so no test fails when the app uses one.
const message = 'Hermes does not provide this API.';

const MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];

const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = {
  files: ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map(name => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { object: 'Object', property: 'groupBy', message },
      { object: 'Map', property: 'groupBy', message },
      ...MISSING_INTL_CLASSES.map(property => ({
        object: 'Intl',
        property,
        message,
      })),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message },
      {
        selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
        message,
      },
    ],
  },
};
