import { AppState } from 'react-native';
import type { AppLifecycle } from '../types/system';

export function createDeviceLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
