import { useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import DoubleTapGuard from './DoubleTapGuard';
import SheetSurface, {
  SHEET_EXIT_DURATION_MS,
  type SheetProps,
} from './SheetSurface';

export default function ModalSheet(props: SheetProps) {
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
          {isVisible && <DoubleTapGuard />}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
