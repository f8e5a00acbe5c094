import type { Scenario } from './Scenario';

export const speechScenarios: Scenario[] = [
  {
    name: 'voice-missing',
    description:
      'No voice is installed. Open a script, tap Speak, then Install.',
    configureAdapters({ speechEngine }) {
      speechEngine.setVoicesInstalled(false);
    },
  },
  {
    name: 'voice-installer-unavailable',
    description:
      'The engine has no voice installer. Open a script, tap Speak, then Install.',
    configureAdapters({ speechEngine }) {
      speechEngine.setVoicesInstalled(false);
      speechEngine.isInstallerAvailable = false;
    },
  },
  {
    name: 'no-speech-engine',
    description: 'The phone has no speech engine. Open a script and tap Speak.',
    configureAdapters({ speechEngine }) {
      speechEngine.isEngineInstalled = false;
    },
  },
  {
    name: 'voice-list-error',
    description:
      'The speech engine does not respond. Open a script and tap Speak.',
    configureAdapters({ speechEngine }) {
      speechEngine.failListVoices = true;
    },
  },
  {
    name: 'speech-starting',
    description:
      'The speech engine takes 8 s to start. Open a script and tap Speak.',
    configureAdapters({ speechEngine }) {
      speechEngine.connectionDelayMs = 8000;
    },
  },
  {
    name: 'speech-stalled',
    description:
      'The speech engine stays on the fifth word. Open a script and tap Speak.',
    configureAdapters({ speechEngine }) {
      speechEngine.stallAtWordCount = 5;
    },
  },
  {
    name: 'speech-error',
    description:
      'The speech engine fails once, at the seventh word. Open a script and tap Speak.',
    configureAdapters({ speechEngine }) {
      speechEngine.failAtWordCount = 6;
    },
  },
  {
    name: 'speech-during-call',
    description: 'A call holds audio focus. Open a script and tap Speak.',
    configureAdapters({ speechEngine }) {
      speechEngine.isAudioFocusAvailable = false;
    },
  },
  {
    name: 'no-word-ranges',
    description:
      'The speech engine reports no word ranges. Open a script and tap Speak.',
    configureAdapters({ speechEngine }) {
      speechEngine.reportsWordRanges = false;
    },
  },
];
