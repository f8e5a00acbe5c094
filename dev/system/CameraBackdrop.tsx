import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/ui';
import { radii, spacing } from '../../src/constants/layout';
import { brandColors } from '../../src/theme';

interface Props {
  onReturn: () => void;
}

/** Stands in for the app that is in front while Glidecue is in the background. */
export default function CameraBackdrop({ onReturn }: Props) {
  return (
    <View style={styles.backdrop}>
      <svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="xMidYMid slice"
      >
        <linearGradient id="wall" x2="0.3" y2="1">
          <stop stopColor="#93a7a2" />
          <stop offset="1" stopColor="#5f6e6c" />
        </linearGradient>
        <radialGradient id="lamp">
          <stop stopColor="#fbe9c6" />
          <stop offset="1" stopColor="#fbe9c6" stopOpacity="0" />
        </radialGradient>
        <rect width="390" height="844" fill="url(#wall)" />
        <circle cx="370" cy="190" r="220" fill="url(#lamp)" />
        <circle cx="195" cy="510" r="66" fill="#3b4a52" />
        <ellipse cx="195" cy="790" rx="170" ry="198" fill="#3b4a52" />
      </svg>
      <View style={styles.controls}>
        <View style={styles.shutter} />
        <Button
          label="Glidecue"
          accessibilityLabel="Back to Glidecue"
          icon={ChevronLeft}
          variant="plain"
          onPress={onReturn}
          style={styles.returnButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
  controls: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#0A0C0E',
  },
  shutter: {
    width: 54,
    height: 54,
    borderRadius: radii.pill,
    backgroundColor: '#E5302B',
    outlineColor: brandColors.white,
    outlineOffset: 3,
    outlineStyle: 'solid',
    outlineWidth: 4,
  },
  returnButton: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: spacing.md,
  },
});
