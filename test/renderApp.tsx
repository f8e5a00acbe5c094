import { act, render, screen, userEvent } from '@testing-library/react-native';
import App from '../App';
import { type AppServices, createAppServices } from '../src/createAppServices';
import { migrateDatabase } from '../src/services/migrations';
import { ScriptRepository } from '../src/services/ScriptRepository';
import type { Script } from '../src/types/script';
import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';

interface RenderOptions {
  /** Bodies of the scripts that exist before launch, oldest first. */
  bodies?: string[];
  /** Adapters that were configured before launch. */
  adapters?: FakeAdapters;
}

// Captured before any test installs fake timers.
const scheduleTask = setImmediate;

/** Runs `action` and renders everything that follows from it without a timer. */
export async function actAndFlush(action?: () => unknown) {
  await act(async () => {
    await action?.();
    await new Promise(resolve => scheduleTask(resolve));
  });
}

/** Mounts React on existing services, as Android does when it recreates the Activity. */
export async function mountApp(services: AppServices) {
  render(<App services={services} />);
  await actAndFlush();
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await actAndFlush();
}

/** Launches the whole app on fake adapters and real SQLite. */
export async function renderApp({
  bodies = [],
  ...options
}: RenderOptions = {}) {
  const adapters = options.adapters ?? (await createFakeAdapters());
  const seededScripts: Script[] = [];
  if (bodies.length > 0) {
    await adapters.database.openConnection();
    await migrateDatabase(adapters.database);
    const repository = new ScriptRepository(adapters.database);
    for (const body of bodies) {
      seededScripts.push(await repository.createScript(body));
    }
  }

  const services = createAppServices(adapters);
  await mountApp(services);
  return { adapters, services, seededScripts };
}

/** Ends the process and launches a new one on the same database. */
export async function restartApp({ database }: FakeAdapters) {
  screen.unmount();
  return renderApp({ adapters: { ...(await createFakeAdapters()), database } });
}
