import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Applies to the current Activity and to any Activity that replaces it. */
  setKeepScreenOn(isEnabled: boolean): void;
  /** The native side persists `themeMode`, because the splash shows before JavaScript loads. */
  setThemeMode(themeMode: 'system' | 'light' | 'dark'): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppWindow');
