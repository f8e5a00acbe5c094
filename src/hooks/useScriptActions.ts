import { useMemo } from 'react';
import type { Script } from '../types/script';
import { useServices } from './useServices';

/** Each action reports its failure in a toast and never rejects. */
interface ScriptActions {
  renameScript(scriptId: string, customTitle: string | null): Promise<void>;
  duplicateScript(scriptId: string): Promise<void>;
  deleteScript(scriptId: string): Promise<void>;
}

export function useScriptActions(): ScriptActions {
  const { scripts, toasts } = useServices();

  return useMemo(() => {
    async function runAction(verb: string, action: () => Promise<unknown>) {
      try {
        await action();
      } catch {
        toasts.showToast(
          `Couldn’t ${verb} the script. Your phone may be out of space.`,
          {
            label: 'Retry',
            onPress: () => runAction(verb, action),
          },
        );
      }
    }

    function showUndoToast(script: Script) {
      toasts.showToast('Script deleted', {
        label: 'Undo',
        onPress: () =>
          runAction('restore', () => scripts.restoreScript(script)),
      });
    }

    return {
      renameScript: (scriptId, customTitle) =>
        runAction('rename', () =>
          scripts.updateScript(scriptId, { customTitle }),
        ),

      duplicateScript: scriptId =>
        runAction('duplicate', async () => {
          await scripts.duplicateScript(scriptId);
          toasts.showToast('Script duplicated');
        }),

      deleteScript: scriptId =>
        runAction('delete', async () => {
          const script = await scripts.deleteScript(scriptId);
          if (script !== null) {
            showUndoToast(script);
          }
        }),
    };
  }, [scripts, toasts]);
}
