import type { Voice } from '../../src/types/speech';

/** Creates an installed offline voice of high quality. */
export function createVoice(
  id: string,
  locale: string,
  overrides: Partial<Voice> = {},
): Voice {
  return {
    id,
    locale,
    quality: 400,
    isInstalled: true,
    requiresNetwork: false,
    ...overrides,
  };
}

/** The ids have the format of Google's engine. */
export const SAMPLE_VOICES: Voice[] = [
  createVoice('en-us-x-iol-local', 'en-US'),
  createVoice('en-us-x-tpf-local', 'en-US'),
  createVoice('en-us-x-iol-network', 'en-US', { requiresNetwork: true }),
  createVoice('en-gb-x-gba-local', 'en-GB'),
  createVoice('en-in-x-ene-local', 'en-IN', { quality: 300 }),
  createVoice('ar-xa-x-arc-local', 'ar'),
  createVoice('cmn-cn-x-ccc-local', 'zh-CN'),
  createVoice('es-es-x-eea-local', 'es-ES'),
  createVoice('fr-fr-x-frb-local', 'fr-FR'),
  createVoice('de-de-x-dea-local', 'de-DE', { isInstalled: false }),
  createVoice('ja-jp-x-jab-local', 'ja-JP', { isInstalled: false }),
];
