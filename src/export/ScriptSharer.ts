import { TEXT_DIRECTORY } from '../constants/export';
import type { ToastStore } from '../services/ToastStore';
import type { FileStorage, Printer } from '../types/export';
import type { ScriptSnapshot } from '../types/script';
import type { RuntimePermissions, TextClipboard } from '../types/system';
import { sanitizeFileName } from './fileNames';
import {
  publishWithUnusedName,
  requireStoragePermission,
  withTemporaryDirectory,
} from './filePublishing';
import { getFailureMessage } from './getFailureMessage';
import { buildPrintHtml } from './printHtml';

interface Dependencies {
  clipboard: TextClipboard;
  fileStorage: FileStorage;
  printer: Printer;
  permissions: RuntimePermissions;
  toasts: ToastStore;
}

type SharedScript = Pick<ScriptSnapshot, 'title' | 'body'>;

type ShareAction = 'copy' | 'save' | 'print';

const FAILURE_MESSAGES: Record<ShareAction, (error: unknown) => string> = {
  copy: () => 'Couldn’t copy. If the script is very long, use Save text.',
  save: getFailureMessage,
  print: () => 'Couldn’t open the print preview. Try again.',
};

/** The actions of the Share sheet. Each reports through a toast and never rejects. */
export class ScriptSharer {
  private readonly runningActions = new Set<ShareAction>();

  constructor(private readonly dependencies: Dependencies) {}

  copyScript({ body }: SharedScript): Promise<void> {
    const { clipboard, toasts } = this.dependencies;
    return this.runAction('copy', async () => {
      await clipboard.copyText(body);
      toasts.showToast('Copied');
    });
  }

  saveText({ title, body }: SharedScript): Promise<void> {
    const { fileStorage, permissions, toasts } = this.dependencies;
    return this.runAction('save', async () => {
      await requireStoragePermission(permissions);
      const file = await withTemporaryDirectory(
        fileStorage,
        async directoryPath => {
          const path = `${directoryPath}/script.txt`;
          await fileStorage.writeText(path, body);
          return publishWithUnusedName(fileStorage, path, {
            directory: TEXT_DIRECTORY,
            baseName: sanitizeFileName(title),
            extension: 'txt',
          });
        },
      );
      toasts.showToast(`Saved to ${TEXT_DIRECTORY}\n${file.name}`);
    });
  }

  /** Shows no toast on success: the user can still cancel the system dialog. */
  printScript({ title, body }: SharedScript): Promise<void> {
    // "Save as PDF" proposes the job name as the file name.
    return this.runAction('print', () =>
      this.dependencies.printer.printHtml(
        buildPrintHtml(title, body),
        sanitizeFileName(title),
      ),
    );
  }

  /** Ignores the call while the same `action` is running, as after a double tap. */
  private async runAction(
    action: ShareAction,
    operation: () => Promise<void>,
  ): Promise<void> {
    if (this.runningActions.has(action)) {
      return;
    }
    this.runningActions.add(action);
    try {
      await operation();
    } catch (error) {
      this.dependencies.toasts.showToast(FAILURE_MESSAGES[action](error));
    } finally {
      this.runningActions.delete(action);
    }
  }
}
