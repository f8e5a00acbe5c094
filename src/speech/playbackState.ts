import type { OfflineVoice } from './offlineVoices';
import type { SpeechScript } from './SpeechScript';
import type { PlaybackFailure } from './UtteranceQueue';

export type PlaybackStatus =
  'stopped' | 'starting' | 'playing' | 'paused' | 'finished' | PlaybackFailure;

export interface PlaybackState {
  status: PlaybackStatus;
  script: SpeechScript | null;
  /** Null until the voices are loaded, and when none speaks the script's language. */
  voice: OfflineVoice | null;
  chunkIndex: number;
  /** Elapsed time at the start of the chunk: measured while playing, estimated after a seek. */
  chunkStartSeconds: number;
  /** Elapsed time at the end of the script; valid while `status` is "finished". */
  finishSeconds: number;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  status: 'stopped',
  script: null,
  voice: null,
  chunkIndex: 0,
  chunkStartSeconds: 0,
  finishSeconds: 0,
};

export function isActiveStatus(status: PlaybackStatus): boolean {
  return status === 'starting' || status === 'playing';
}
