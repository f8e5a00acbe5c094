import type { BrowserSpeechEngine } from '../BrowserSpeechEngine';
import type { Scenario } from './Scenario';

function uninstallVoices(speechEngine: BrowserSpeechEngine): void {
  speechEngine.voices = speechEngine.voices.map(voice => ({
    ...voice,
    isInstalled: false,
  }));
}

export const speechScenarios: Scenario[] = [
  {
    name: 'voice-missing',
    description:
      'No voice is installed. Open a script, tap Speak, then Install.',
    configureAdapters({ speechEngine, lifecycle }) {
      const installedVoices = speechEngine.voices;
      uninstallVoices(speechEngine);
      speechEngine.openVoiceInstaller = async () => {
        lifecycle.setForeground(false);
        speechEngine.voices = installedVoices;
        lifecycle.setForeground(true);
      };
    },
  },
  {
    name: 'voice-installer-unavailable',
    description:
      'The engine has no voice installer. Open a script, tap Speak, then Install.',
    configureAdapters({ speechEngine }) {
      uninstallVoices(speechEngine);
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
