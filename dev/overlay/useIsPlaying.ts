import { useSyncExternalStore } from 'react';
import type { PreviewPlayback } from './PreviewPlayback';

/** Unlike `useStore(playback)`, does not render on every frame. */
export function useIsPlaying(playback: PreviewPlayback): boolean {
  return useSyncExternalStore(
    playback.subscribe,
    () => playback.getState().isPlaying,
  );
}
