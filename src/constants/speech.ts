/** Android reports a limit of 4,000 characters, but input of exactly that length fails silently. */
export const MAX_UTTERANCE_LENGTH = 3999;

export const NO_ENGINE_ERROR_CODE = 'no_engine';

export const AUDIO_FOCUS_ERROR_CODE = 'audio_focus_denied';
