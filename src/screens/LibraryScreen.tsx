import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import AddButton from '../components/library/AddButton';
import LibraryHeader from '../components/library/LibraryHeader';
import LibraryPlaceholder from '../components/library/LibraryPlaceholder';
import ListToolbar from '../components/library/ListToolbar';
import type { ScriptCommandHandler } from '../components/library/scriptCommands';
import ScriptList from '../components/library/ScriptList';
import ScriptSheets, {
  type SheetName,
} from '../components/library/ScriptSheets';
import OverlayStatusBanner from '../components/overlay/OverlayStatusBanner';
import { ScreenLayout } from '../components/ui';
import { usePreferences } from '../hooks/usePreferences';
import { useScriptActions } from '../hooks/useScriptActions';
import { useScriptList } from '../hooks/useScriptList';
import { useScriptSearch } from '../hooks/useScriptSearch';
import { useServices } from '../hooks/useServices';
import type { ScriptSummary } from '../types/library';
import { sortScripts } from '../utils/sortScripts';

interface Props {
  isFocused: boolean;
  onCreateScript: () => void;
  onOpenScript: (scriptId: string) => void;
  onOpenPrompter: (scriptId: string) => void;
  onOpenSettings: () => void;
  onOpenAbout: () => void;
}

export default function LibraryScreen({
  isFocused,
  onCreateScript,
  onOpenScript,
  onOpenPrompter,
  onOpenSettings,
  onOpenAbout,
}: Props) {
  const { toasts } = useServices();
  const { sortOrder } = usePreferences().app;
  const [query, setQuery] = useState('');
  const [selectedScript, setSelectedScript] = useState<ScriptSummary | null>(
    null,
  );
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const list = useScriptList(isFocused);
  const search = useScriptSearch(query.trim(), list.summaries);
  const actions = useScriptActions();

  const sortedScripts = useMemo(
    () => sortScripts(list.summaries ?? [], sortOrder),
    [list.summaries, sortOrder],
  );

  const runCommand = useCallback<ScriptCommandHandler>(
    (command, script) => {
      Keyboard.dismiss();
      switch (command) {
        case 'openEditor':
          return onOpenScript(script.id);
        case 'openPrompter':
          return onOpenPrompter(script.id);
        case 'duplicate':
          return actions.duplicateScript(script.id);
        default:
          setSelectedScript(script);
          setVisibleSheet(command === 'openMenu' ? 'menu' : command);
      }
    },
    [actions, onOpenPrompter, onOpenScript],
  );

  function createScript() {
    // The query would hide the new script on return.
    setQuery('');
    onCreateScript();
  }

  async function retryLoading() {
    if (!(await list.loadSummaries())) {
      toasts.showToast(
        'Still can’t load your scripts. Try restarting your phone.',
      );
    }
  }

  function renderContent() {
    const hasFailed = list.hasFailed || search.hasFailed;
    if (!hasFailed && list.summaries === null) {
      return null;
    }
    const { results } = search;
    const items = results?.items ?? sortedScripts;
    if (hasFailed || items.length === 0) {
      return (
        <LibraryPlaceholder
          hasFailed={hasFailed}
          query={results?.query ?? null}
          onRetry={retryLoading}
        />
      );
    }
    return (
      <ScriptList
        items={items}
        orderKey={results ? `search:${results.query}` : sortOrder}
        header={
          <ListToolbar
            scriptCount={sortedScripts.length}
            matchCount={results?.matchCount ?? null}
          />
        }
        onCommand={runCommand}
        onEndReached={search.loadNextPage}
      />
    );
  }

  return (
    <ScreenLayout
      header={
        <LibraryHeader
          hasSearchField={sortedScripts.length > 0 || query !== ''}
          query={query}
          onQueryChange={setQuery}
          onOpenAbout={onOpenAbout}
          onOpenSettings={onOpenSettings}
        />
      }
      floatingAction={<AddButton onPress={createScript} />}
    >
      <OverlayStatusBanner />
      {renderContent()}
      {selectedScript && (
        <ScriptSheets
          script={selectedScript}
          visibleSheet={visibleSheet}
          onCommand={runCommand}
          onRename={actions.renameScript}
          onDelete={actions.deleteScript}
          onClose={() => setVisibleSheet(null)}
        />
      )}
    </ScreenLayout>
  );
}
