import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing } from '../../src/constants/layout';
import { brandColors } from '../../src/theme';
import DragArea, { type DragHandlers } from './DragArea';
import type { PreviewPlayback } from './PreviewPlayback';
import { useIsPlaying } from './useIsPlaying';
import WindowButton from './WindowButton';

interface Props {
  playback: PreviewPlayback;
  resizeHandlers: DragHandlers;
  playButtonSize: number;
  /** Controls between Play and the resize corner. */
  children: ReactNode;
}

export default function WindowFooter({
  playback,
  resizeHandlers,
  playButtonSize,
  children,
}: Props) {
  const isPlaying = useIsPlaying(playback);
  return (
    <View style={styles.row}>
      <WindowButton
        icon={RotateCcw}
        accessibilityLabel="Restart"
        onPress={() => playback.restartPlayback()}
      />
      <WindowButton
        icon={isPlaying ? Pause : Play}
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        variant="primary"
        isIconFilled
        size={playButtonSize}
        onPress={() => playback.togglePlayback()}
      />
      {children}
      <DragArea
        accessibilityLabel="Resize prompter"
        {...resizeHandlers}
        style={styles.corner}
      >
        <Svg width={26} height={26}>
          <Path
            d="M20 2v4a14 14 0 0 1-14 14H2"
            fill="none"
            stroke={brandColors.coral}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Svg>
      </DragArea>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  corner: {
    width: '10%',
    minWidth: 26,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
});
