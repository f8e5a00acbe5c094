import type { ToastStore } from '../services/ToastStore';
import type { PublishedFile, WavExportRequest } from '../types/export';
import type { AppWindow } from '../types/system';
import { Store } from '../utils/Store';
import { getFailureMessage } from './getFailureMessage';
import { type WavExportAdapters, WavExportJob } from './WavExportJob';

interface Dependencies extends WavExportAdapters {
  appWindow: AppWindow;
  toasts: ToastStore;
}

export type WavExportState =
  | { status: 'idle' }
  | {
      status: 'running';
      scriptId: string | null;
      title: string;
      percent: number;
    }
  | { status: 'done'; scriptId: string | null; file: PublishedFile }
  | { status: 'failed'; scriptId: string | null };

/** Runs one export at a time, outside React, so that it outlives the sheet that started it. */
export class WavExporter extends Store<WavExportState> {
  private job: WavExportJob | null = null;

  constructor(private readonly dependencies: Dependencies) {
    super({ status: 'idle' });
  }

  /** Ignored while an export runs. Reports through the state and a toast, and never rejects. */
  async exportWav(request: WavExportRequest): Promise<void> {
    if (this.job) {
      return;
    }
    const { appWindow, toasts } = this.dependencies;
    const { scriptId, title } = request;
    this.job = new WavExportJob(this.dependencies, request, fraction =>
      this.updateProgress(fraction),
    );
    const releaseScreen = appWindow.keepScreenOn();
    this.setState({ status: 'running', scriptId, title, percent: 0 });
    try {
      const file = await this.job.runJob();
      if (file) {
        this.setState({ status: 'done', scriptId, file });
        toasts.showToast('Audio saved to Downloads');
      } else {
        this.setState({ status: 'idle' });
      }
    } catch (error) {
      this.setState({ status: 'failed', scriptId });
      toasts.showToast(getFailureMessage(error));
    } finally {
      this.job = null;
      releaseScreen();
    }
  }

  /** The state stays `running` until the files are removed. */
  cancelExport(): void {
    this.job?.cancelJob();
  }

  dismissResult(): void {
    if (!this.job) {
      this.setState({ status: 'idle' });
    }
  }

  /** Removes what a killed process left behind. Never rejects. */
  async removeTemporaryFiles(): Promise<void> {
    if (this.job) {
      return;
    }
    try {
      await this.dependencies.fileStorage.removeTemporaryFiles();
    } catch (error) {
      console.warn('Failed to remove temporary export files.', error);
    }
  }

  private updateProgress(fraction: number): void {
    const state = this.getState();
    const percent = Math.floor(fraction * 100);
    if (state.status === 'running' && percent > state.percent) {
      this.setState({ ...state, percent });
    }
  }
}
