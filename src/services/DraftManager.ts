import type { Script } from '../types/script';
import type { Unsubscribe } from '../types/subscription';
import type { DraftState } from './draftState';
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
  private readonly openDrafts = new Map<ScriptDraft, Unsubscribe>();

  constructor(private readonly dependencies: Dependencies) {
    // Timers stop in the background. On return, the user may have freed up storage.
    dependencies.lifecycle.subscribe(() => this.flushDrafts());
  }

  /** Returns the open draft of `scriptId`, or opens one. Null selects a new script. No I/O. */
  openDraft(scriptId: string | null): ScriptDraft {
    const existingDraft = this.findDraft(scriptId);
    if (existingDraft) {
      return existingDraft;
    }
    const draft = new ScriptDraft(scriptId, this.dependencies);
    this.openDrafts.set(
      draft,
      draft.subscribe(state => this.trackOpenScript(state)),
    );
    return draft;
  }

  /** True when a new script has text but no row, so `lastOpenedScriptId` cannot name it. */
  hasUnsavedNewScript(): boolean {
    return this.findDraft(null)?.getState().isBlank === false;
  }

  /** Never rejects. */
  async flushDrafts(): Promise<void> {
    await Promise.all(
      [...this.openDrafts.keys()].map(draft => draft.flushChanges()),
    );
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
    if (isBlank && loadStatus === 'ready' && scriptId !== null) {
      await this.deleteEmptiedScript(scriptId);
    }
    this.releaseDraft(draft);
    return true;
  }

  /** Closes `draft` without saving it. The stored script stays as it is. */
  discardDraft(draft: ScriptDraft): void {
    draft.discardChanges();
    this.releaseDraft(draft);
  }

  private findDraft(scriptId: string | null): ScriptDraft | undefined {
    return [...this.openDrafts.keys()].find(
      draft => draft.getState().scriptId === scriptId,
    );
  }

  private releaseDraft(draft: ScriptDraft): void {
    this.openDrafts.get(draft)?.();
    this.openDrafts.delete(draft);
    this.setLastOpenedScriptId(null);
  }

  private trackOpenScript({ scriptId, loadStatus }: DraftState): void {
    this.setLastOpenedScriptId(loadStatus === 'missing' ? null : scriptId);
  }

  private setLastOpenedScriptId(lastOpenedScriptId: string | null): void {
    const { preferences } = this.dependencies;
    if (preferences.getState().app.lastOpenedScriptId !== lastOpenedScriptId) {
      preferences.updateAppPreferences({ lastOpenedScriptId });
    }
  }

  private async deleteEmptiedScript(scriptId: string): Promise<void> {
    const { scripts, toasts } = this.dependencies;
    try {
      // Read again, because the overlay may have changed the reading position.
      const script = await scripts.getScript(scriptId);
      if (script !== null) {
        await scripts.deleteScript(scriptId);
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
