import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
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

// Time passes only when a test advances it, so no result depends on the date or on machine speed.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2026-06-15T09:12'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

/** Runs `action` and renders everything that follows from it without a timer. */
export async function actAndFlush(action?: () => unknown) {
  await act(async () => {
    await action?.();
    await new Promise(resolve => setImmediate(resolve));
  });
}

export function advanceTime(durationMs: number) {
  return actAndFlush(() => jest.advanceTimersByTime(durationMs));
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

/** Both presses land before React renders the first one's result. */
export function doublePressButton(name: string) {
  const button = screen.getByRole('button', { name });
  return actAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Replaces a field's text in one change, as a paste does. */
export function enterText(label: string, text: string) {
  return actAndFlush(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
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
