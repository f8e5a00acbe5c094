import { ENGLISH_SCRIPT, type ScreenState } from './ScreenState';

export const appStates: ScreenState[] = [
  { name: 'settings', taps: ['Settings'], expectedText: 'Text size' },
  {
    name: 'settings-end',
    taps: ['Settings'],
    runSteps: app => app.getButton('About Glidecue').scrollIntoViewIfNeeded(),
    expectedText: 'Theme',
  },
  { name: 'about', taps: ['About'], expectedText: 'Works offline' },
  {
    name: 'licenses',
    taps: ['About', 'Open-source licenses'],
    expectedText: 'built with',
  },
  {
    name: 'license-text',
    taps: ['About', 'Open-source licenses', 'react'],
    expectedText: 'Permission is hereby granted',
  },
  {
    name: 'database-failure',
    scenario: 'database-failure',
    expectedText: 'Couldn’t open your scripts',
  },
  {
    name: 'database-newer',
    scenario: 'database-newer',
    expectedText: 'Update Glidecue',
  },
  {
    name: 'render-error',
    scenario: 'render-error',
    taps: [ENGLISH_SCRIPT, 'Speak'],
    expectedText: 'Something went wrong',
  },
];
