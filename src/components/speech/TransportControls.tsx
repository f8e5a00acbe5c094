import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { isActiveStatus } from '../../speech/playbackState';
import { IconButton } from '../ui';

interface Props {
  chunkCount: number;
  disabled: boolean;
}

export default function TransportControls({ chunkCount, disabled }: Props) {
  const { speechPlayer } = useServices();
  const { status, chunkIndex } = useStore(speechPlayer);
  const isActive = isActiveStatus(status) && !disabled;
  return (
    <View style={styles.row}>
      <IconButton
        icon={SkipBack}
        accessibilityLabel="Previous sentence"
        disabled={disabled || chunkIndex === 0}
        onPress={() => speechPlayer.seekToChunk(chunkIndex - 1)}
      />
      <IconButton
        icon={isActive ? Pause : Play}
        accessibilityLabel={isActive ? 'Pause' : 'Play'}
        variant="primary"
        size={64}
        iconSize={26}
        isIconFilled
        disabled={disabled}
        onPress={() =>
          isActive ? speechPlayer.pausePlayback() : speechPlayer.startPlayback()
        }
      />
      <IconButton
        icon={SkipForward}
        accessibilityLabel="Next sentence"
        disabled={
          disabled || status === 'finished' || chunkIndex === chunkCount - 1
        }
        onPress={() => speechPlayer.seekToChunk(chunkIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
