import { useCallback, useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { EditorAction } from '../components/editor/EditorActions';
import EditorBody from '../components/editor/EditorBody';
import EditorFooter from '../components/editor/EditorFooter';
import LoadFailure from '../components/editor/LoadFailure';
import RenameSheet from '../components/editor/RenameSheet';
import ShareSheet from '../components/editor/ShareSheet';
import TitleButton from '../components/editor/TitleButton';
import UnsavedChangesSheet from '../components/editor/UnsavedChangesSheet';
import OverlayStatusBanner from '../components/overlay/OverlayStatusBanner';
import SpeakSheet from '../components/speech/SpeakSheet';
import { AppBar, ScreenLayout } from '../components/ui';
import { useDraft } from '../hooks/useDraft';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { getDisplayTitle } from '../utils/scriptText';

interface Props {
  /** Read on mount; null starts a new script. */
  scriptId: string | null;
  onBack: () => void;
  onOpenPrompter: (scriptId: string) => void;
}

type Sheet = 'rename' | 'speak' | 'share';

/** In a shorter window, the keyboard leaves no room for both the bars and the text. */
const MIN_WINDOW_HEIGHT_FOR_BARS = 500;

export default function EditorScreen({
  scriptId,
  onBack,
  onOpenPrompter,
}: Props) {
  const { drafts, toasts } = useServices();
  const draft = useDraft(scriptId);
  const state = useStore(draft);
  const leaveGuard = useLeaveGuard(draft);
  const [openSheet, setOpenSheet] = useState<Sheet | null>(null);
  const closeSheet = useCallback(() => setOpenSheet(null), []);

  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const hasBars = !isKeyboardVisible || height >= MIN_WINDOW_HEIGHT_FOR_BARS;

  const { body, language, loadStatus } = state;
  const isReady = loadStatus === 'ready';
  const title = getDisplayTitle(state);
  const snapshot = useMemo(
    () => ({ id: state.scriptId, title, body, language }),
    [state.scriptId, title, body, language],
  );

  const runAction = useCallback(
    async (action: EditorAction) => {
      Keyboard.dismiss();
      const isSaved = await draft.flushChanges();
      const savedId = draft.getState().scriptId;
      // The sheets work from memory; only the prompter reads the stored script.
      if (action !== 'prompter') {
        setOpenSheet(action);
      } else if (isSaved && savedId !== null) {
        onOpenPrompter(savedId);
      } else {
        toasts.showToast(
          'The prompter needs a saved script. Free up some space and try again.',
        );
      }
    },
    [draft, onOpenPrompter, toasts],
  );

  function startRenaming() {
    Keyboard.dismiss();
    setOpenSheet('rename');
  }

  return (
    <ScreenLayout
      background="surfaceDocument"
      header={
        hasBars && (
          <>
            <AppBar hasDivider onBack={onBack}>
              {isReady && <TitleButton title={title} onPress={startRenaming} />}
            </AppBar>
            <OverlayStatusBanner />
          </>
        )
      }
      footer={
        hasBars &&
        isReady && <EditorFooter state={state} onSelectAction={runAction} />
      }
    >
      {(loadStatus === 'missing' || loadStatus === 'failed') && (
        <LoadFailure
          status={loadStatus}
          onRetry={() => drafts.loadDraft(draft)}
          onBack={onBack}
        />
      )}
      {isReady && <EditorBody draft={draft} />}
      <RenameSheet
        isVisible={openSheet === 'rename'}
        customTitle={state.customTitle}
        autoTitle={state.autoTitle}
        onSubmit={customTitle => draft.setCustomTitle(customTitle)}
        onClose={closeSheet}
      />
      <SpeakSheet
        isVisible={openSheet === 'speak'}
        script={snapshot}
        onLanguageChange={nextLanguage => draft.setLanguage(nextLanguage)}
        onClose={closeSheet}
      />
      <ShareSheet
        isVisible={openSheet === 'share'}
        script={snapshot}
        onClose={closeSheet}
      />
      <UnsavedChangesSheet
        isVisible={leaveGuard.isBlocked}
        body={body}
        onRetry={leaveGuard.retryLeave}
        onDiscard={leaveGuard.discardAndLeave}
        onClose={leaveGuard.cancelLeave}
      />
    </ScreenLayout>
  );
}
