import NativeAppWindow from '../specs/NativeAppWindow';
import type { AppWindow } from '../types/system';

export function createNativeAppWindow(): AppWindow {
  const activeRequests = new Set<symbol>();

  return {
    keepScreenOn() {
      const request = Symbol('keepScreenOn');
      activeRequests.add(request);
      if (activeRequests.size === 1) {
        NativeAppWindow.setKeepScreenOn(true);
      }
      return () => {
        const wasActive = activeRequests.delete(request);
        if (wasActive && activeRequests.size === 0) {
          NativeAppWindow.setKeepScreenOn(false);
        }
      };
    },

    setThemeMode(themeMode) {
      NativeAppWindow.setThemeMode(themeMode);
    },
  };
}
