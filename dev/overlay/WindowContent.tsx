import Minimize2 from 'lucide-react-native/icons/minimize-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OverlayFrame, OverlayScript } from '../../src/types/overlay';
import AdjustPanel from './AdjustPanel';
import type { DragHandlers } from './DragArea';
import { isCompactFrame } from './frameGeometry';
import PaceLabel from './PaceLabel';
import type { PreviewPlayback } from './PreviewPlayback';
import ProgressLine from './ProgressLine';
import ScrollingText from './ScrollingText';
import { useAutoHide } from './useAutoHide';
import { useIsPlaying } from './useIsPlaying';
import WindowButton from './WindowButton';
import WindowFooter from './WindowFooter';
import WindowHandle from './WindowHandle';
import WindowStepper, { type SettingsProps } from './WindowStepper';

interface Props extends SettingsProps {
  playback: PreviewPlayback;
  script: OverlayScript;
  frame: OverlayFrame;
  moveHandlers: DragHandlers;
  resizeHandlers: DragHandlers;
  onMinimize: () => void;
  onClose: () => void;
}

const COMPACT_SETTINGS = [
  'fontSize',
  'speed',
  'lineSpacing',
  'opacity',
] as const;
const REGULAR_SIZES = { header: 48, footer: 62, playButton: 48 };
const COMPACT_SIZES = { header: 36, footer: 48, playButton: 40 };
const MIN_WIDTH_FOR_SPEED_STEPPER = 260;
const HANDLE_ONLY_HEIGHT = 16;
const ADJUST_PANEL_HEIGHT = 110;

export default function WindowContent({
  playback,
  script,
  frame,
  moveHandlers,
  resizeHandlers,
  onMinimize,
  onClose,
  ...settingsProps
}: Props) {
  const { settings, onChangeSettings } = settingsProps;
  const [isCompactAdjustOpen, setIsCompactAdjustOpen] = useState(false);
  const [compactSettingIndex, setCompactSettingIndex] = useState(0);
  const isCompact = isCompactFrame(frame);
  const isWide = frame.width >= MIN_WIDTH_FOR_SPEED_STEPPER;
  const hasPanel = !isCompact && settings.adjustPanelOpen;
  const hasCompactStepper = isCompact && isCompactAdjustOpen;
  const isPlaying = useIsPlaying(playback);
  const [areControlsHidden, showControls] = useAutoHide(
    isCompact && isPlaying && !hasCompactStepper,
  );

  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const headerHeight = areControlsHidden ? HANDLE_ONLY_HEIGHT : sizes.header;
  const lineHeight = settings.fontSize * settings.lineSpacing;
  const textHeight =
    frame.height -
    sizes.header -
    sizes.footer -
    (hasPanel ? ADJUST_PANEL_HEIGHT : 0);
  const readingLineOffset = textHeight >= 3 * lineHeight ? lineHeight : 0;

  const adjustButton = (
    <WindowButton
      icon={SlidersHorizontal}
      accessibilityLabel="Adjust"
      iconColor={hasPanel || hasCompactStepper ? 'primary' : 'onSurface'}
      onPress={() =>
        isCompact
          ? setIsCompactAdjustOpen(!isCompactAdjustOpen)
          : onChangeSettings({ adjustPanelOpen: !hasPanel })
      }
    />
  );

  return (
    <>
      <View style={[styles.row, { height: headerHeight }]}>
        {!areControlsHidden && isWide && (
          <WindowButton
            icon={Minimize2}
            accessibilityLabel="Minimize"
            size={sizes.header}
            onPress={onMinimize}
          />
        )}
        {!areControlsHidden && isCompact && adjustButton}
        <WindowHandle moveHandlers={moveHandlers} onTap={showControls}>
          {!isCompact && (
            <PaceLabel
              playback={playback}
              script={script}
              speed={settings.speed}
            />
          )}
        </WindowHandle>
        {!areControlsHidden && (
          <WindowButton
            icon={X}
            accessibilityLabel="Close"
            size={sizes.header}
            onPress={onClose}
          />
        )}
      </View>
      <ScrollingText
        playback={playback}
        script={script}
        settings={settings}
        readingLineTop={readingLineOffset + sizes.header - headerHeight}
        isCompact={isCompact}
      />
      <ProgressLine playback={playback} />
      {hasPanel && <AdjustPanel {...settingsProps} />}
      {!areControlsHidden && (
        <View style={[styles.row, { height: sizes.footer }]}>
          {hasCompactStepper ? (
            <WindowStepper
              setting={
                COMPACT_SETTINGS[compactSettingIndex % COMPACT_SETTINGS.length]
              }
              onNextSetting={() =>
                setCompactSettingIndex(compactSettingIndex + 1)
              }
              {...settingsProps}
            />
          ) : (
            <WindowFooter
              playback={playback}
              resizeHandlers={resizeHandlers}
              playButtonSize={sizes.playButton}
            >
              {isWide && <WindowStepper setting="speed" {...settingsProps} />}
              {!isCompact && adjustButton}
            </WindowFooter>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
