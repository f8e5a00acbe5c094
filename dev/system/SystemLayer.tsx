import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from '../../src/hooks/useStore';
import { AppThemeProvider } from '../../src/theme';
import type { PreviewAdapters } from '../createPreviewAdapters';
import type { ScreenSize } from '../overlay/frameGeometry';
import PreviewWindow from '../overlay/PreviewWindow';
import CameraBackdrop from './CameraBackdrop';
import PromptDialog from './PromptDialog';
import type { SystemPrompts } from './SystemPrompts';

interface Props {
  adapters: PreviewAdapters;
  prompts: SystemPrompts;
}

/** Draws what Android would show above the app: another app, the overlay and prompts. */
export default function SystemLayer({
  adapters: { lifecycle, overlayHost },
  prompts,
}: Props) {
  const [screenSize, setScreenSize] = useState<ScreenSize | null>(null);
  const isAppForeground = useStore(lifecycle);
  const request = useStore(overlayHost.window);
  const prompt = useStore(prompts);
  const isCameraVisible = !isAppForeground && !prompt;

  useEffect(() => {
    document.getElementById('app')!.ariaHidden = String(isCameraVisible);
  }, [isCameraVisible]);

  return (
    <AppThemeProvider themeMode="dark">
      <GestureHandlerRootView
        onLayout={event => setScreenSize(event.nativeEvent.layout)}
        style={styles.layer}
      >
        {isCameraVisible && (
          <CameraBackdrop onReturn={() => lifecycle.setForeground(true)} />
        )}
        {request && screenSize && (
          <PreviewWindow
            host={overlayHost}
            request={request}
            screenSize={screenSize}
            isAppForeground={isAppForeground}
          />
        )}
        {prompt && <PromptDialog {...prompt} />}
      </GestureHandlerRootView>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, userSelect: 'none' },
});
