import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { TextDirection } from '../../types/text';
import SheetSurface, { SHEET_EXIT_DURATION_MS } from './SheetSurface';

interface Props {
  isVisible: boolean;
  title: string;
  /** Set when `title` is the user's text. */
  titleDirection?: TextDirection;
  /** Called for a downward drag, a tap on the backdrop and Android Back. */
  onClose: () => void;
  /** Removes the horizontal padding, for `ListRow` content. */
  isFullBleed?: boolean;
  /** Mounted only while the sheet is on screen, which includes its exit animation. */
  children: ReactNode;
}

export default function ModalSheet(props: Props) {
  const { isVisible, onClose } = props;
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  const isExiting = isMounted && !isVisible;
  useEffect(() => {
    if (!isExiting) {
      return;
    }
    const timer = setTimeout(() => setIsMounted(false), SHEET_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isExiting]);

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      hardwareAccelerated
      onRequestClose={onClose}
    >
      {/* A modal is a separate Android window, with its own gesture root and insets. */}
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <SheetSurface {...props} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
