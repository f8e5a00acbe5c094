import fc from 'fast-check';
import { listOfflineVoices, selectVoice } from '../../src/speech/offlineVoices';
import { createVoice } from '../../test/fakes/sampleVoices';

function selectVoiceId(engineVoices, criteria = {}) {
  return selectVoice(listOfflineVoices(engineVoices), {
    language: 'en',
    deviceLocale: 'en-US',
    ...criteria,
  })?.id;
}

describe('listOfflineVoices', () => {
  test('numbers the voices of a region regardless of the engine’s order', () => {
    const voices = listOfflineVoices([
      createVoice('en-us-x-tpf-local', 'en-US'),
      createVoice('en-gb-x-gba-local', 'en-GB'),
      createVoice('en-us-x-iol-local', 'en-US'),
    ]);
    expect(voices).toMatchObject([
      { id: 'en-gb-x-gba-local', name: 'UK · Voice 1' },
      { id: 'en-us-x-iol-local', name: 'US · Voice 1' },
      { id: 'en-us-x-tpf-local', name: 'US · Voice 2' },
    ]);
  });

  test.each([
    ['ar-XA', 'ar', 'Voice 1'],
    ['es-419', 'es', 'Latin America · Voice 1'],
    ['fil-PH', 'fil', 'Philippines · Voice 1'],
    ['iw-IL', 'he', 'Israel · Voice 1'],
    ['zh-Hant-TW', 'zh', 'Taiwan · Voice 1'],
  ])('reads the locale %s', (locale, language, name) => {
    expect(listOfflineVoices([createVoice('id', locale)])).toMatchObject([
      { language, name },
    ]);
  });
});

describe('selectVoice', () => {
  const britishVoice = createVoice('gb', 'en-GB');
  const americanVoice = createVoice('us', 'en-US');

  test('prefers quality to the device’s region', () => {
    expect(
      selectVoiceId([{ ...britishVoice, quality: 500 }, americanVoice]),
    ).toBe('gb');
  });

  test('prefers the device’s region at equal quality', () => {
    expect(selectVoiceId([britishVoice, americanVoice])).toBe('us');
  });

  test('uses the language’s default region when the device’s has no voice', () => {
    expect(
      selectVoiceId([britishVoice, americanVoice], { deviceLocale: 'ar-EG' }),
    ).toBe('us');
  });

  test('prefers the user’s choice to quality', () => {
    const voices = [{ ...britishVoice, quality: 100 }, americanVoice];
    expect(selectVoiceId(voices, { preferredVoiceId: 'gb' })).toBe('gb');
  });

  test('ignores a choice that was uninstalled', () => {
    const voices = [{ ...britishVoice, isInstalled: false }, americanVoice];
    expect(selectVoiceId(voices, { preferredVoiceId: 'gb' })).toBe('us');
  });

  test('selects an installed offline voice of the language, or none', () => {
    const engineVoices = fc.uniqueArray(
      fc.record({
        id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
        locale: fc.constantFrom('en-US', 'en-GB', 'ar'),
        quality: fc.constantFrom(100, 300, 500),
        isInstalled: fc.boolean(),
        requiresNetwork: fc.boolean(),
      }),
      { selector: voice => voice.id },
    );
    fc.assert(
      fc.property(engineVoices, voices => {
        const allowedIds = voices
          .filter(
            voice =>
              voice.isInstalled &&
              !voice.requiresNetwork &&
              voice.locale !== 'ar',
          )
          .map(voice => voice.id);
        expect(allowedIds.length > 0 ? allowedIds : [undefined]).toContain(
          selectVoiceId(voices, { preferredVoiceId: 'a' }),
        );
      }),
      { seed: 5 },
    );
  });
});
