import { MAX_BODY_LENGTH } from '../constants/script';
import type { Script, ScriptContent } from '../types/script';
import type { AppLifecycle } from '../types/system';
import { formatCount } from '../utils/formatting';
import { replaceNullCharacters } from '../utils/scriptText';
import { Store } from '../utils/Store';
import { AutosaveQueue } from './AutosaveQueue';
import {
  applyDraftBody,
  createDraftState,
  type DraftState,
  getPendingChanges,
} from './draftState';
import { ScriptNotFoundError, type ScriptRepository } from './ScriptRepository';
import type { ToastStore } from './ToastStore';

export interface DraftDependencies {
  scripts: ScriptRepository;
  lifecycle: AppLifecycle;
  toasts: ToastStore;
}

/** The editor's copy of one script. It keeps every edit in memory until a write succeeds. */
export class ScriptDraft extends Store<DraftState> {
  private readonly autosave = new AutosaveQueue(() => this.saveChanges());
  private savedContent: ScriptContent = this.getState();

  constructor(
    scriptId: string | null,
    private readonly dependencies: DraftDependencies,
    private readonly onScriptCreated: () => void,
  ) {
    super(createDraftState(scriptId));
  }

  /** Does nothing once the draft is ready. Never rejects. */
  async loadScript(): Promise<void> {
    const { scriptId, loadStatus } = this.getState();
    if (scriptId === null || loadStatus === 'ready') {
      return;
    }
    const loadedState = await this.readState(scriptId);
    // After two overlapping calls, the later result must not replace edits.
    if (this.getState().loadStatus !== 'ready') {
      this.savedContent = loadedState;
      this.setState(loadedState);
    }
  }

  /** Returns false, and keeps the current body, when `body` exceeds `MAX_BODY_LENGTH`. */
  setBody(body: string): boolean {
    if (body.length > MAX_BODY_LENGTH) {
      this.dependencies.toasts.showToast(
        `That’s too long to add. A script holds up to ${formatCount(MAX_BODY_LENGTH, 'character')}.`,
      );
      return false;
    }
    this.applyEdit(
      applyDraftBody(this.getState(), replaceNullCharacters(body)),
    );
    return true;
  }

  setCustomTitle(customTitle: string | null): void {
    this.applyEdit({ ...this.getState(), customTitle });
  }

  setLanguage(language: string | null): void {
    this.applyEdit({ ...this.getState(), language });
  }

  /**
   * True also for an emptied body, although that is never written, and for an edit that restores
   * the saved text while a write of other text is in progress.
   */
  hasUnsavedEdits(): boolean {
    const { body, saveStatus } = this.getState();
    return saveStatus !== 'saved' || body !== this.savedContent.body;
  }

  /** Saves now, including edits made meanwhile. Resolves to false when a write fails. */
  async flushChanges(): Promise<boolean> {
    let isSaved: boolean;
    do {
      isSaved = await this.autosave.flushSave();
    } while (isSaved && this.hasPendingChanges());
    return isSaved;
  }

  /** Excludes the edits made so far from any later save. */
  discardChanges(): void {
    this.savedContent = this.getState();
  }

  private hasPendingChanges(): boolean {
    return getPendingChanges(this.getState(), this.savedContent) !== null;
  }

  private async readState(scriptId: string): Promise<DraftState> {
    const emptyState = createDraftState(scriptId);
    try {
      const script = await this.dependencies.scripts.getScript(scriptId);
      if (script === null) {
        return { ...emptyState, loadStatus: 'missing' };
      }
      const { body, customTitle, language } = script;
      return {
        ...applyDraftBody(emptyState, body),
        customTitle,
        language,
        loadStatus: 'ready',
      };
    } catch {
      return { ...emptyState, loadStatus: 'failed' };
    }
  }

  private applyEdit(state: DraftState): void {
    const saveStatus = state.saveStatus === 'failed' ? 'failed' : 'saving';
    this.setState({ ...state, saveStatus });
    // A keyboard can commit its last word after the Activity pauses, when no timer fires.
    if (this.dependencies.lifecycle.isForeground()) {
      this.autosave.scheduleSave();
    } else {
      this.autosave.flushSave();
    }
  }

  private async saveChanges(): Promise<boolean> {
    const state = this.getState();
    const changes = getPendingChanges(state, this.savedContent);
    let { scriptId } = state;
    if (changes !== null) {
      try {
        scriptId = (await this.writeScript(state, changes)).id;
      } catch {
        this.reportSaveFailure();
        return false;
      }
      this.savedContent = { ...this.savedContent, ...changes };
    }
    const saveStatus = this.hasPendingChanges() ? 'saving' : 'saved';
    this.setState({ ...this.getState(), scriptId, saveStatus });
    if (scriptId !== state.scriptId) {
      this.onScriptCreated();
    }
    return true;
  }

  /** Creates a script when the draft has none, or when its script has been deleted. */
  private async writeScript(
    { scriptId, isBlank, body, customTitle, language }: DraftState,
    changes: Partial<ScriptContent>,
  ): Promise<Script> {
    const { scripts } = this.dependencies;
    if (scriptId !== null) {
      try {
        return await scripts.updateScript(scriptId, changes);
      } catch (error) {
        if (isBlank || !(error instanceof ScriptNotFoundError)) {
          throw error;
        }
      }
    }
    return scripts.createScript(body, { customTitle, language });
  }

  /** Consecutive failures share one toast, which would otherwise cover the line being typed. */
  private reportSaveFailure(): void {
    if (this.getState().saveStatus !== 'failed') {
      this.setState({ ...this.getState(), saveStatus: 'failed' });
      this.dependencies.toasts.showToast(
        'Couldn’t save. Your text is still here. Try freeing up some space.',
      );
    }
  }
}
