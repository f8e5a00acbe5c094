import type { PublicDirectory } from '../types/export';

/** The directory that file managers label "Downloads". */
export const AUDIO_DIRECTORY: PublicDirectory = 'Download';

export const TEXT_DIRECTORY: PublicDirectory = 'Documents/Glidecue';
