import { useEffect } from 'react';
import { useServices } from '../../hooks/useServices';
import type { ScriptSnapshot } from '../../types/script';
import { ModalSheet } from '../ui';
import SpeakPanel from './SpeakPanel';

interface Props {
  isVisible: boolean;
  script: ScriptSnapshot;
  /** Null selects automatic detection. */
  onLanguageChange: (language: string | null) => void;
  onClose: () => void;
}

/** Reads `script` aloud while visible. Hiding it pauses, and unmounting it resets the position. */
export default function SpeakSheet({
  isVisible,
  script,
  onLanguageChange,
  onClose,
}: Props) {
  const { speechPlayer } = useServices();
  const { body, language } = script;

  useEffect(() => {
    if (isVisible) {
      speechPlayer.loadScript({ body, language });
    }
  }, [speechPlayer, isVisible, body, language]);

  useEffect(() => {
    if (isVisible) {
      speechPlayer.startPlayback();
      return () => speechPlayer.pausePlayback();
    }
  }, [speechPlayer, isVisible]);

  useEffect(() => () => speechPlayer.unloadScript(), [speechPlayer]);

  return (
    <ModalSheet isVisible={isVisible} title="Read aloud" onClose={onClose}>
      <SpeakPanel snapshot={script} onLanguageChange={onLanguageChange} />
    </ModalSheet>
  );
}
