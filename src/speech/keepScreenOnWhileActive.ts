import type { AppWindow } from '../types/system';
import type { Store } from '../utils/Store';
import { isActiveStatus, type PlaybackState } from './playbackState';

export function keepScreenOnWhileActive(
  playback: Store<PlaybackState>,
  appWindow: AppWindow,
): void {
  let releaseScreen: (() => void) | null = null;
  playback.subscribe(({ status }) => {
    if (isActiveStatus(status)) {
      releaseScreen ??= appWindow.keepScreenOn();
    } else {
      releaseScreen?.();
      releaseScreen = null;
    }
  });
}
