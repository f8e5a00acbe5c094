import type { PlaybackState } from './playbackState';
import type { PlaybackFailure } from './UtteranceQueue';
import type { VoiceCatalogState } from './VoiceCatalog';

export type SpeechProblem =
  | 'emptyScript'
  | 'noEngine'
  | 'voiceListFailed'
  | 'voiceMissing'
  | 'installerUnavailable'
  | PlaybackFailure;

/** Returns why the loaded script is not being read, or null when nothing prevents it. */
export function findSpeechProblem(
  { status, script, voice }: PlaybackState,
  catalog: VoiceCatalogState,
): SpeechProblem | null {
  if (!script) {
    return null;
  }
  if (script.chunks.length === 0) {
    return 'emptyScript';
  }
  if (voice) {
    return isPlaybackFailure(status) ? status : null;
  }
  switch (catalog.status) {
    case 'notLoaded':
      return null;
    case 'noEngine':
      return 'noEngine';
    case 'failed':
      return 'voiceListFailed';
    case 'loaded':
      return catalog.hasInstallerFailed
        ? 'installerUnavailable'
        : 'voiceMissing';
  }
}

/** A playback failure keeps the position and the voice, so the controls stay usable. */
export function isPlaybackFailure(value: string): value is PlaybackFailure {
  return value === 'engineError' || value === 'audioFocusDenied';
}
