import type { Scenario } from './Scenario';

export const exportScenarios: Scenario[] = [
  {
    name: 'slow-export',
    description:
      'An export takes 20 seconds. Open a script, then tap Speak and Export .wav.',
    configureAdapters({ audioExporter }) {
      audioExporter.synthesisDurationMs = 20_000;
    },
  },
  {
    name: 'export-engine-failure',
    description:
      'The speech engine stops partway. Open a script, then tap Speak and Export .wav.',
    configureAdapters({ audioExporter }) {
      audioExporter.synthesisDurationMs = 1000;
      audioExporter.synthesisErrorCode = 'synthesis_failed';
    },
  },
  {
    name: 'export-storage-full',
    description:
      'No file fits. Open a script, then tap Share and Save text, or Speak and Export .wav.',
    configureAdapters({ fileStorage }) {
      fileStorage.failWrites = true;
    },
  },
  {
    name: 'storage-permission-denied',
    description:
      'Android 9 without storage access. Open a script, then tap Share and Save text.',
    configureAdapters({ permissions }) {
      permissions.isStorageGranted = false;
    },
  },
  {
    name: 'share-failure',
    description:
      'Copying and printing fail. Open a script, then tap Share and Copy or Print PDF.',
    configureAdapters({ clipboard, printer }) {
      clipboard.failWrites = true;
      printer.failPrinting = true;
    },
  },
];
