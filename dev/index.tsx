// First, because libraries read the window's size while they load.
import './emulatePhone';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { createAppServices } from '../src/createAppServices';
import { createPreviewAdapters } from './createPreviewAdapters';
import ScenarioPanel from './ScenarioPanel';
import { SCENARIOS } from './scenarios';
import { storeSampleScripts } from './storeSampleScripts';
import SystemLayer from './system/SystemLayer';
import { SystemPrompts } from './system/SystemPrompts';

function renderInto(elementId: string, content: ReactNode): void {
  createRoot(document.getElementById(elementId)!).render(content);
}

async function startPreview(): Promise<void> {
  const scenarioName = new URLSearchParams(window.location.search).get(
    'scenario',
  );
  const scenario = SCENARIOS.find(({ name }) => name === scenarioName);
  const prompts = new SystemPrompts();
  const adapters = await createPreviewAdapters(prompts);
  if (scenario) {
    await storeSampleScripts(adapters.database);
    await scenario.configureAdapters?.(adapters);
  }

  const services = createAppServices(adapters);
  services.startup.subscribe(({ status }) => {
    if (status === 'ready') {
      scenario?.configureAfterStartup?.(adapters);
    }
  });

  renderInto('app', <App services={services} />);
  renderInto('system', <SystemLayer adapters={adapters} prompts={prompts} />);
  renderInto('panel', <ScenarioPanel currentScenario={scenario} />);
}

startPreview();
