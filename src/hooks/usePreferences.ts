import type { Preferences } from '../types/preferences';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences);
}
