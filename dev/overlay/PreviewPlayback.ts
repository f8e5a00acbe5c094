import type { OverlayScript } from '../../src/types/overlay';
import { clampValue } from '../../src/utils/settingRange';
import { Store } from '../../src/utils/Store';
import type { FakeOverlayHost } from '../FakeOverlayHost';
import { LineMeasurer } from './LineMeasurer';

interface PlaybackState {
  /** True during the countdown too. */
  isPlaying: boolean;
  countdownSeconds: number;
  /** The fractional index of the line at the pointer. */
  linePosition: number;
  lastLineIndex: number;
}

const MAX_FRAME_SECONDS = 0.1;

/** A simplified browser counterpart of the playback in Kotlin's overlay/core. */
export class PreviewPlayback extends Store<PlaybackState> {
  private readonly measurer = new LineMeasurer();
  private script: OverlayScript | null = null;
  private characterIndex = 0;
  private wasScrolledManually = false;
  private frameRequestId = 0;

  constructor(private readonly host: FakeOverlayHost) {
    super({
      isPlaying: false,
      countdownSeconds: 0,
      linePosition: 0,
      lastLineIndex: 0,
    });
  }

  layOutScript(script: OverlayScript, fontSize: number, width: number): void {
    if (script !== this.script) {
      this.pausePlayback();
      this.script = script;
      this.characterIndex = script.characterIndex;
      this.updateState({ linePosition: 0 });
    }
    this.measurer.layOutText(script.body, fontSize, width);
    const { linePosition } = this.getState();
    const lineFraction = linePosition - Math.round(linePosition);
    const lastLineIndex = this.measurer.getLastLineIndex();
    const lineIndex = this.measurer.getLineIndex(this.characterIndex);
    this.updateState({
      lastLineIndex,
      linePosition: clampValue(lineIndex + lineFraction, 0, lastLineIndex),
    });
  }

  togglePlayback(): void {
    const { isPlaying, linePosition, lastLineIndex } = this.getState();
    if (isPlaying) {
      this.pausePlayback();
      return;
    }
    if (linePosition >= lastLineIndex) {
      this.scrollToLine(0);
    }
    const hasCountdown =
      this.getState().linePosition === 0 || this.wasScrolledManually;
    const countdownSeconds =
      this.host.window.getState()?.settings.countdownSeconds ?? 0;
    this.wasScrolledManually = false;
    this.updateState({
      isPlaying: true,
      countdownSeconds: hasCountdown ? countdownSeconds : 0,
    });
    this.requestFrame(performance.now());
  }

  pausePlayback(): void {
    cancelAnimationFrame(this.frameRequestId);
    this.updateState({ isPlaying: false, countdownSeconds: 0 });
  }

  restartPlayback(): void {
    this.pausePlayback();
    this.scrollToLine(0);
  }

  handleTextTap(): void {
    if (this.getState().countdownSeconds > 0) {
      this.updateState({ countdownSeconds: 0 });
    } else {
      this.togglePlayback();
    }
  }

  dragToLine(linePosition: number): void {
    if (!this.getState().isPlaying) {
      this.wasScrolledManually = true;
      this.scrollToLine(linePosition);
    }
  }

  releaseResources(): void {
    this.pausePlayback();
    this.measurer.removeElement();
  }

  private requestFrame(previousTime: number): void {
    this.frameRequestId = requestAnimationFrame(time => {
      this.requestFrame(time);
      this.advanceTime(
        clampValue((time - previousTime) / 1000, 0, MAX_FRAME_SECONDS),
      );
    });
  }

  private advanceTime(seconds: number): void {
    const { countdownSeconds, linePosition, lastLineIndex } = this.getState();
    const speed = this.host.window.getState()?.settings.speed ?? 0;
    if (countdownSeconds > 0) {
      this.updateState({ countdownSeconds: countdownSeconds - seconds });
    } else if (linePosition < lastLineIndex) {
      this.scrollToLine(linePosition + speed * seconds);
    } else {
      this.pausePlayback();
      this.host.simulateScroll(this.script?.body.length ?? 0);
    }
  }

  private scrollToLine(targetPosition: number): void {
    const previous = this.getState();
    const linePosition = clampValue(targetPosition, 0, previous.lastLineIndex);
    this.updateState({ linePosition });
    if (Math.round(linePosition) !== Math.round(previous.linePosition)) {
      this.characterIndex = this.measurer.findLineStart(
        Math.round(linePosition),
      );
      this.host.simulateScroll(this.characterIndex);
    }
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.setState({ ...this.getState(), ...changes });
  }
}
