import { useEffect, useSyncExternalStore } from 'react';
import type { AppServices } from '../createAppServices';
import type { ThemeMode } from '../types/preferences';
import { useStore } from './useStore';

/** Returns the saved theme mode and applies it to the native window. */
export function useThemeMode({
  appWindow,
  preferences,
  startup,
}: AppServices): ThemeMode {
  const themeMode = useSyncExternalStore(
    preferences.subscribe,
    () => preferences.getState().app.themeMode,
  );
  const isLoaded = useStore(startup).status === 'ready';

  useEffect(() => {
    // Until then `themeMode` is the default, and the window already shows the saved mode.
    if (isLoaded) {
      appWindow.setThemeMode(themeMode);
    }
  }, [appWindow, isLoaded, themeMode]);

  return themeMode;
}
