import { exportScenarios } from './exportScenarios';
import { overlayScenarios } from './overlayScenarios';
import type { Scenario } from './Scenario';
import { speechScenarios } from './speechScenarios';
import { storageScenarios } from './storageScenarios';

export const SCENARIOS: Scenario[] = [
  { name: 'samples', description: 'Adds sample scripts. Nothing fails.' },
  ...overlayScenarios,
  ...storageScenarios,
  ...speechScenarios,
  ...exportScenarios,
  {
    name: 'render-error',
    description:
      'An invalid device locale makes the Speak sheet throw. Open a script and tap Speak.',
    configureAdapters(adapters) {
      Object.assign(adapters, { deviceLocale: null });
    },
  },
];
