import type { Scenario } from './Scenario';

export const overlayScenarios: Scenario[] = [
  {
    name: 'overlay-permission',
    description: 'The permission is not granted. Open the prompter.',
    configureAdapters({ overlayHost }) {
      overlayHost.isPermissionGranted = false;
    },
  },
  {
    name: 'overlay-unsupported',
    description: 'The phone has no permission page. Open the prompter.',
    configureAdapters({ overlayHost }) {
      overlayHost.isPermissionGranted = false;
      overlayHost.hasSettingsPage = false;
    },
  },
  {
    name: 'overlay-start-failure',
    description: 'Android refuses the window. Open the prompter.',
    configureAdapters({ overlayHost }) {
      overlayHost.isPermissionGranted = true;
      overlayHost.startErrorCode = 'start_failed';
    },
  },
];
