import { useEffect, useState } from 'react';

interface Snapshot {
  text: string;
  styleKey: string;
}

/** After this long without a keystroke, the native input has applied the last value. */
const IDLE_DELAY_MS = 500;

/**
 * Returns the `defaultValue` of an uncontrolled `TextInput` that currently holds `text`.
 *
 * The value is normally constant, since each new one rebuilds the native text. But when a
 * text style changes, Android also rebuilds the text from `defaultValue`
 * (`AndroidTextInputShadowNode::updateStateIfNeeded`), which would undo every edit. So after
 * a change of `styleKey`, the value follows `text` until the next pause in typing.
 */
export function useInputDefaultValue(text: string, styleKey: string): string {
  const [snapshot, setSnapshot] = useState<Snapshot | null>({ text, styleKey });
  if (snapshot !== null && snapshot.styleKey !== styleKey) {
    setSnapshot(null);
  }

  useEffect(() => {
    if (snapshot !== null) {
      return;
    }
    const timer = setTimeout(
      () => setSnapshot({ text, styleKey }),
      IDLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [snapshot, text, styleKey]);

  return snapshot?.text ?? text;
}
