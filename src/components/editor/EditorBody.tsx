import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../hooks/useStore';
import type { ScriptDraft } from '../../services/ScriptDraft';
import { findTextChange } from '../../utils/findTextChange';
import { findGraphemeBoundary } from '../../utils/truncateText';
import { EntranceView } from '../ui';
import CaretScrollView from './CaretScrollView';
import ScriptInput from './ScriptInput';

interface Props {
  draft: ScriptDraft;
}

export default function EditorBody({ draft }: Props) {
  const { body, direction } = useStore(draft);
  const [isFocused, setIsFocused] = useState(false);
  const [input, setInput] = useState({
    key: 0,
    caretIndex: body === '' ? 0 : null,
  });

  function changeBody(text: string) {
    if (draft.setBody(text)) {
      return;
    }
    // The native input holds the refused text. A remount restores the earlier text, where
    // `maxLength` would keep a part of the paste.
    const restoredBody = draft.getState().body;
    const { prefixLength } = findTextChange(restoredBody, text);
    setInput({
      key: input.key + 1,
      caretIndex: findGraphemeBoundary(restoredBody, prefixLength),
    });
  }

  return (
    <EntranceView style={styles.body}>
      <CaretScrollView isInputFocused={isFocused}>
        <ScriptInput
          key={input.key}
          body={body}
          direction={direction}
          initialCaretIndex={input.caretIndex}
          onChangeText={changeBody}
          onFocusChange={setIsFocused}
        />
      </CaretScrollView>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
