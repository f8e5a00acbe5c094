import type { Script } from '../types/script';
import type { PreferencesRepository } from './PreferencesRepository';
import { type DraftDependencies, ScriptDraft } from './ScriptDraft';

interface Dependencies extends DraftDependencies {
  preferences: PreferencesRepository;
}

/**
 * Holds each draft from the opening of its editor until the user leaves it. React can
 * unmount in between, when Android destroys the Activity or a render throws.
 */
export class DraftManager {
  private readonly openDrafts = new Set<ScriptDraft>();

  constructor(private readonly dependencies: Dependencies) {
    // Timers stop in the background. On return, the user may have freed up storage.
    dependencies.lifecycle.subscribe(() => this.flushDrafts());
  }

  /**
   * Resumes the draft of `scriptId` if it holds unsaved edits, or else starts one.
   * Null selects a new script. Does no I/O, so it can run during a render.
   */
  openDraft(scriptId: string | null): ScriptDraft {
    const existingDraft = this.findDraft(scriptId);
    if (existingDraft?.hasUnsavedEdits()) {
      return existingDraft;
    }
    if (existingDraft) {
      this.openDrafts.delete(existingDraft);
    }
    const draft: ScriptDraft = new ScriptDraft(
      scriptId,
      this.dependencies,
      () => this.recordOpenScript(draft),
    );
    this.openDrafts.add(draft);
    return draft;
  }

  /** Reads the draft's script and records it as `lastOpenedScriptId`. Never rejects. */
  async loadDraft(draft: ScriptDraft): Promise<void> {
    await draft.loadScript();
    this.recordOpenScript(draft);
  }

  /** True when a new script has text but no row, so `lastOpenedScriptId` cannot name it. */
  hasUnsavedNewScript(): boolean {
    return this.findDraft(null)?.getState().isBlank === false;
  }

  /** Never rejects. */
  async flushDrafts(): Promise<void> {
    await Promise.all([...this.openDrafts].map(draft => draft.flushChanges()));
  }

  /**
   * Saves `draft`, or deletes its script if the body is blank, and closes it.
   * Resolves to false, with the draft still open, when its text cannot be saved.
   */
  async closeDraft(draft: ScriptDraft): Promise<boolean> {
    const isSaved = await draft.flushChanges();
    const { scriptId, loadStatus, isBlank } = draft.getState();
    if (!isSaved && !isBlank) {
      return false;
    }
    const preferencesWrite = this.releaseDraft(draft);
    if (isBlank && loadStatus === 'ready' && scriptId !== null) {
      // In this order, `lastOpenedScriptId` never names a deleted script.
      await preferencesWrite;
      await this.deleteEmptiedScript(scriptId);
    }
    return true;
  }

  /** Closes `draft` without saving it. The stored script stays as it is. */
  discardDraft(draft: ScriptDraft): void {
    draft.discardChanges();
    this.releaseDraft(draft);
  }

  private findDraft(scriptId: string | null): ScriptDraft | undefined {
    return [...this.openDrafts].find(
      draft => draft.getState().scriptId === scriptId,
    );
  }

  private releaseDraft(draft: ScriptDraft): Promise<void> {
    this.openDrafts.delete(draft);
    return this.dependencies.preferences.setLastOpenedScriptId(null);
  }

  private recordOpenScript(draft: ScriptDraft): void {
    const { scriptId, loadStatus } = draft.getState();
    if (this.openDrafts.has(draft)) {
      this.dependencies.preferences.setLastOpenedScriptId(
        loadStatus === 'ready' ? scriptId : null,
      );
    }
  }

  private async deleteEmptiedScript(scriptId: string): Promise<void> {
    const { scripts, toasts } = this.dependencies;
    try {
      const script = await scripts.deleteScript(scriptId);
      if (script !== null) {
        toasts.showToast('Empty script deleted', {
          label: 'Undo',
          onPress: () => this.restoreScript(script),
        });
      }
    } catch {
      toasts.showToast(
        'Couldn’t delete the script. It keeps its earlier text.',
      );
    }
  }

  private async restoreScript(script: Script): Promise<void> {
    const { scripts, toasts } = this.dependencies;
    try {
      await scripts.restoreScript(script);
    } catch {
      toasts.showToast('Couldn’t restore the script.', {
        label: 'Retry',
        onPress: () => this.restoreScript(script),
      });
    }
  }
}
