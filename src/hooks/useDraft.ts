import { useEffect, useState } from 'react';
import type { ScriptDraft } from '../services/ScriptDraft';
import { useServices } from './useServices';

/** Opens the draft of `scriptId`, which is read on mount. Unmounting saves it but leaves it open. */
export function useDraft(scriptId: string | null): ScriptDraft {
  const { drafts } = useServices();
  const [draft] = useState(() => drafts.openDraft(scriptId));

  useEffect(() => {
    drafts.loadDraft(draft);
    return () => {
      draft.flushChanges();
    };
  }, [drafts, draft]);

  return draft;
}
