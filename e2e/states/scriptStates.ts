import {
  ARABIC_SCRIPT,
  CHINESE_SCRIPT,
  ENGLISH_SCRIPT,
  LONG_TITLE_SCRIPT,
  type ScreenState,
} from './ScreenState';

export const libraryStates: ScreenState[] = [
  { name: 'library', expectedText: '6 scripts' },
  { name: 'library-empty', scenario: null, expectedText: 'No scripts yet' },
  {
    name: 'library-search',
    runSteps: app => app.fillField('Search scripts', 'quart'),
    expectedText: '2 matches',
  },
  {
    name: 'library-no-matches',
    runSteps: app => app.fillField('Search scripts', 'giraffe'),
    expectedText: 'Nothing matches',
  },
  {
    name: 'library-menu',
    runSteps: app => app.longPressCard(LONG_TITLE_SCRIPT),
    expectedText: 'Duplicate',
  },
  {
    name: 'library-delete',
    async runSteps(app) {
      await app.longPressCard('Board update');
      await app.tapButtons('Delete');
    },
    expectedText: 'will be removed',
  },
  {
    name: 'library-read-failure',
    scenario: 'read-failure',
    expectedText: 'Couldn’t load your scripts',
  },
];

export const editorStates: ScreenState[] = [
  { name: 'editor', taps: [ENGLISH_SCRIPT], expectedText: 'Saved' },
  { name: 'editor-empty', taps: ['New script'], expectedText: '0 words' },
  { name: 'editor-arabic', taps: [ARABIC_SCRIPT], expectedText: 'Saved' },
  { name: 'editor-chinese', taps: [CHINESE_SCRIPT], expectedText: 'Saved' },
  {
    name: 'editor-rename',
    taps: [LONG_TITLE_SCRIPT, /^Rename/],
    expectedText: 'Rename script',
  },
  {
    name: 'editor-save-failure',
    scenario: 'write-failure',
    taps: [LONG_TITLE_SCRIPT],
    runSteps: app => app.fillField('Script text', 'A new opening line'),
    expectedText: 'Not saved',
  },
  {
    name: 'editor-leave-unsaved',
    scenario: 'write-failure',
    taps: [ENGLISH_SCRIPT],
    async runSteps(app) {
      await app.fillField('Script text', 'A new opening line');
      await app.tapButtons('Back');
    },
    expectedText: 'Your changes aren’t saved',
  },
  {
    name: 'editor-undo-delete',
    taps: [ENGLISH_SCRIPT],
    async runSteps(app) {
      await app.fillField('Script text', '');
      await app.tapButtons('Back');
    },
    expectedText: 'Undo',
  },
];
