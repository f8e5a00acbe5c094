import { parseLocale } from '../src/speech/parseLocale';
import type { Voice } from '../src/types/speech';
import { estimateReadingSeconds } from '../src/utils/scriptText';
import type { FakeAppLifecycle } from '../test/fakes/FakeAppLifecycle';
import {
  FakeSpeechEngine,
  type RecordedUtterance,
} from '../test/fakes/FakeSpeechEngine';

/**
 * Speaks each sample voice through a local browser voice of the same language.
 * Without one, it stays silent and reports the words at a natural pace.
 */
export class BrowserSpeechEngine extends FakeSpeechEngine {
  reportsWordRanges = true;
  connectionDelayMs = 0;
  /** The utterance fails once, when this many words have been spoken. */
  failAtWordCount: number | null = null;
  /** The utterance never ends once this many words have been spoken. */
  stallAtWordCount: number | null = null;

  private spokenWordCount = 0;
  private cancelPlayback: (() => void) | null = null;

  constructor(private readonly lifecycle: FakeAppLifecycle) {
    super();
    // Browsers start loading their voices on the first call.
    speechSynthesis.getVoices();
    this.subscribe(event => {
      if (event.type === 'start') {
        this.playUtterance(this.queue[0]);
      } else if (event.type !== 'word') {
        this.cancelPlayback?.();
        this.cancelPlayback = null;
      }
    });
  }

  override async listVoices(): Promise<Voice[]> {
    await new Promise(resolve => setTimeout(resolve, this.connectionDelayMs));
    return super.listVoices();
  }

  /** Acts as a visit to the installer in which the user installs every voice. */
  override async openVoiceInstaller(): Promise<void> {
    await super.openVoiceInstaller();
    this.lifecycle.setForeground(false);
    this.setVoicesInstalled(true);
    this.lifecycle.setForeground(true);
  }

  setVoicesInstalled(isInstalled: boolean): void {
    this.voices = this.voices.map(voice => ({ ...voice, isInstalled }));
  }

  private playUtterance(utterance: RecordedUtterance): void {
    const browserVoice = this.findBrowserVoice(utterance.voiceId);
    this.cancelPlayback = browserVoice
      ? this.speakAloud(utterance, browserVoice)
      : this.simulateSpeech(utterance);
  }

  private findBrowserVoice(voiceId: string): SpeechSynthesisVoice | undefined {
    const voiceIndex = this.voices.findIndex(voice => voice.id === voiceId);
    const { language } = parseLocale(this.voices[voiceIndex].locale);
    const candidates = speechSynthesis
      .getVoices()
      .filter(voice => voice.localService)
      .filter(voice => parseLocale(voice.lang).language === language);
    return candidates[voiceIndex % candidates.length];
  }

  /** Returns a function that cancels the speech. */
  private speakAloud(
    { text, pitch, rate }: RecordedUtterance,
    voice: SpeechSynthesisVoice,
  ): () => void {
    const speech = Object.assign(new SpeechSynthesisUtterance(text), {
      voice,
      pitch,
      rate,
    });
    speech.onboundary = ({ name, charIndex, charLength }) => {
      if (name === 'word') {
        this.handleWord(charIndex, charIndex + charLength);
      }
    };
    speech.onend = () => this.finishUtterance();
    speech.onerror = () => this.failUtterance();
    speechSynthesis.speak(speech);
    return () => {
      speech.onboundary = speech.onend = speech.onerror = null;
      speechSynthesis.cancel();
    };
  }

  /** Returns a function that cancels the simulation. */
  private simulateSpeech({ text, rate }: RecordedUtterance): () => void {
    const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
    const words = [...segmenter.segment(text)].filter(word => word.isWordLike);
    const timers: ReturnType<typeof setTimeout>[] = [];
    let delayMs = 0;
    for (const { index, segment } of words) {
      const reportWord = () => this.handleWord(index, index + segment.length);
      timers.push(setTimeout(reportWord, delayMs));
      delayMs += (estimateReadingSeconds(segment) * 1000) / rate;
    }
    timers.push(setTimeout(() => this.finishUtterance(), delayMs));
    return () => timers.forEach(timer => clearTimeout(timer));
  }

  private handleWord(startIndex: number, endIndex: number): void {
    if (this.spokenWordCount++ === this.failAtWordCount) {
      this.failUtterance();
    } else if (this.reportsWordRanges) {
      const range = { startIndex, endIndex };
      this.emitEvent({ type: 'word', utteranceId: this.queue[0].id, range });
    }
    if (this.spokenWordCount === this.stallAtWordCount) {
      this.cancelPlayback?.();
    }
  }
}
