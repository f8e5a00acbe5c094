import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../src/constants/layout';
import type { OverlayFrame, OverlayRequest } from '../../src/types/overlay';
import type { FakeOverlayHost } from '../FakeOverlayHost';
import type { DragHandlers } from './DragArea';
import {
  clampFrame,
  getDefaultFrame,
  moveFrame,
  resizeFrame,
  type ScreenSize,
} from './frameGeometry';
import MinimizedButton from './MinimizedButton';
import { PreviewPlayback } from './PreviewPlayback';
import WindowContent from './WindowContent';

interface Props {
  host: FakeOverlayHost;
  request: OverlayRequest;
  screenSize: ScreenSize;
  isAppForeground: boolean;
}

/** Imitates the Kotlin window so that flows can be tried in a browser. It proves nothing about it. */
export default function PreviewWindow({
  host,
  request,
  screenSize,
  isAppForeground,
}: Props) {
  const [playback] = useState(() => new PreviewPlayback(host));
  const [isMinimized, setIsMinimized] = useState(false);
  const [draggedFrame, setDraggedFrame] = useState<OverlayFrame | null>(null);

  useEffect(() => () => playback.releaseResources(), [playback]);
  useEffect(() => setIsMinimized(isAppForeground), [isAppForeground]);
  useEffect(() => playback.pausePlayback(), [playback, isMinimized]);

  if (isMinimized) {
    return (
      <MinimizedButton
        screenSize={screenSize}
        onRestore={() => setIsMinimized(false)}
      />
    );
  }

  const { settings, portraitFrame, landscapeFrame } = request;
  const isLandscape = screenSize.width > screenSize.height;
  const savedFrame = (isLandscape ? landscapeFrame : null) ?? portraitFrame;
  const restingFrame = clampFrame(
    savedFrame ?? getDefaultFrame(screenSize),
    screenSize,
  );
  const frame = draggedFrame ?? restingFrame;

  const createDragHandlers = (
    transformFrame: typeof moveFrame,
  ): DragHandlers => ({
    onDrag: translation =>
      setDraggedFrame(transformFrame(restingFrame, translation, screenSize)),
    onDragEnd: translation => {
      host.simulateFrameChange(
        transformFrame(restingFrame, translation, screenSize),
        { isLandscape },
      );
      setDraggedFrame(null);
    },
  });

  return (
    <View
      role="region"
      aria-label="Floating prompter"
      style={[
        styles.window,
        {
          left: frame.x,
          top: frame.y,
          width: frame.width,
          height: frame.height,
          backgroundColor: `rgba(0, 0, 0, ${settings.opacity})`,
        },
      ]}
    >
      <WindowContent
        playback={playback}
        script={request.script}
        settings={isLandscape ? { ...settings, textRotation: 0 } : settings}
        frame={frame}
        moveHandlers={createDragHandlers(moveFrame)}
        resizeHandlers={createDragHandlers(resizeFrame)}
        onChangeSettings={changes => host.simulateSettingsChange(changes)}
        onMinimize={() => setIsMinimized(true)}
        onClose={() => host.simulateClose()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    pointerEvents: 'auto',
  },
});
