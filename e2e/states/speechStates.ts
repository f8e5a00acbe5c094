import {
  ARABIC_SCRIPT,
  CHINESE_SCRIPT,
  ENGLISH_SCRIPT,
  LONG_TITLE_SCRIPT,
  type ScreenState,
} from './ScreenState';

const SPEAK = [ENGLISH_SCRIPT, 'Speak'];

function definePlayingState(name: string, scriptTitle: string): ScreenState {
  return {
    name,
    scenario: 'speech-stalled',
    taps: [scriptTitle, 'Speak'],
    expectedText: 'Sentence 2 of',
  };
}

export const speechStates: ScreenState[] = [
  definePlayingState('speak-playing', ENGLISH_SCRIPT),
  definePlayingState('speak-arabic', ARABIC_SCRIPT),
  definePlayingState('speak-chinese', CHINESE_SCRIPT),
  {
    name: 'speak-paused',
    taps: [...SPEAK, 'Pause'],
    expectedText: /Sentence \d/,
  },
  {
    name: 'speak-finished',
    taps: SPEAK,
    runSteps: app => app.dragElement(app.page.getByLabel('Position'), 400, 0),
    expectedText: /^Finished$/,
  },
  {
    name: 'speak-languages',
    taps: [...SPEAK, /^Language/],
    expectedText: 'Automatic',
  },
  {
    name: 'speak-voices',
    taps: [...SPEAK, /^Voice:/],
    expectedText: 'Install voices',
  },
  {
    name: 'speak-starting',
    scenario: 'speech-starting',
    taps: SPEAK,
    expectedText: 'Starting…',
  },
  {
    name: 'speak-voice-missing',
    scenario: 'voice-missing',
    taps: [ARABIC_SCRIPT, 'Speak'],
    expectedText: 'No voice installed for Arabic',
  },
  {
    name: 'speak-no-installer',
    scenario: 'voice-installer-unavailable',
    taps: [...SPEAK, 'Install'],
    expectedText: 'No voice installed for English',
  },
  {
    name: 'speak-no-engine',
    scenario: 'no-speech-engine',
    taps: SPEAK,
    expectedText: 'No speech engine',
  },
  {
    name: 'speak-voice-list-error',
    scenario: 'voice-list-error',
    taps: SPEAK,
    expectedText: 'Couldn’t load voices',
  },
  {
    name: 'speak-error',
    scenario: 'speech-error',
    taps: SPEAK,
    expectedText: 'The voice stopped',
  },
  {
    name: 'speak-during-call',
    scenario: 'speech-during-call',
    taps: SPEAK,
    expectedText: 'Sound is in use',
  },
];

export const exportStates: ScreenState[] = [
  {
    name: 'export-progress',
    scenario: 'slow-export',
    taps: [...SPEAK, 'Export .wav'],
    expectedText: /^[1-9]\d%$/,
  },
  {
    name: 'export-done',
    taps: [LONG_TITLE_SCRIPT, 'Speak', 'Export .wav'],
    expectedText: 'Saved to Downloads',
  },
  {
    name: 'export-failure',
    scenario: 'export-storage-full',
    taps: [...SPEAK, 'Export .wav'],
    expectedText: /space/,
  },
  { name: 'share', taps: [ENGLISH_SCRIPT, 'Share'], expectedText: 'Print PDF' },
  {
    name: 'share-saved',
    taps: [LONG_TITLE_SCRIPT, 'Share', 'Save text'],
    expectedText: '.txt',
  },
];
