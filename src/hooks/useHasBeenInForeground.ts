import { useState, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Returns false for a caller that mounted in the background, until the app is next in front. */
export function useHasBeenInForeground(): boolean {
  const { lifecycle } = useServices();
  const isForeground = useSyncExternalStore(
    listener => lifecycle.subscribe(listener),
    () => lifecycle.isForeground(),
  );
  const [hasBeenInForeground, setHasBeenInForeground] = useState(isForeground);
  if (isForeground && !hasBeenInForeground) {
    setHasBeenInForeground(true);
  }
  return hasBeenInForeground;
}
