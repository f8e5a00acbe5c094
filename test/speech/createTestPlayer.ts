import { DEFAULT_PREFERENCES } from '../../src/constants/preferences';
import { SpeechPlayer } from '../../src/speech/SpeechPlayer';
import { VoiceCatalog } from '../../src/speech/VoiceCatalog';
import type { Preferences, VoiceSettings } from '../../src/types/preferences';
import { Store } from '../../src/utils/Store';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeAppWindow } from '../fakes/FakeAppWindow';
import { FakeSpeechEngine } from '../fakes/FakeSpeechEngine';

class InMemoryPreferences extends Store<Preferences> {
  updateVoiceSettings(changes: Partial<VoiceSettings>): void {
    const state = this.getState();
    this.setState({ ...state, voice: { ...state.voice, ...changes } });
  }
}

/** Returns a player and the fakes that it runs on. */
export function createTestPlayer() {
  const engine = new FakeSpeechEngine();
  const lifecycle = new FakeAppLifecycle();
  const dependencies = {
    engine,
    lifecycle,
    voices: new VoiceCatalog({ engine, lifecycle }),
    preferences: new InMemoryPreferences(DEFAULT_PREFERENCES),
    appWindow: new FakeAppWindow(),
    deviceLocale: 'en-US',
  };
  return { player: new SpeechPlayer(dependencies), ...dependencies };
}
