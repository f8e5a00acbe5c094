import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import SheetSurface, { SHEET_EXIT_DURATION_MS } from './SheetSurface';

interface Props {
  isVisible: boolean;
  title: string;
  /** Called for a downward drag, a tap on the backdrop and Android Back. */
  onClose: () => void;
  /** Called once the sheet's window exists, which is when a field in it can take focus. */
  onShow?: () => void;
  /** Removes the horizontal padding, for `ListRow` content. */
  isFullBleed?: boolean;
  /** Mounted only while the sheet is on screen, which includes its exit animation. */
  children: ReactNode;
}

export default function ModalSheet({ onShow, ...surfaceProps }: Props) {
  const { isVisible, onClose } = surfaceProps;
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
      onShow={onShow}
    >
      {/* A modal is a separate Android window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetSurface {...surfaceProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
