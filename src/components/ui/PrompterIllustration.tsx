import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { brandColors, darkPalette, useAppTheme } from '../../theme';
import ReadingPointer from './ReadingPointer';

interface Props {
  icon: LucideIcon;
}

const TEXT_LINES = [
  { width: 98, opacity: 0.35 },
  { width: 140, opacity: 1 },
  { width: 120, opacity: 0.6 },
  { width: 74, opacity: 0.3 },
];

/** A prompter window floating over a phone. */
export default function PrompterIllustration({ icon: Icon }: Props) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.canvas}>
      <View style={[styles.phone, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Icon size={18} color={colors.onPrimary} />
        </View>
      </View>
      <View style={styles.prompter}>
        {TEXT_LINES.map(line => (
          <View key={line.width} style={[styles.textLine, line]} />
        ))}
        <View style={styles.pointer}>
          <ReadingPointer />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: 184, height: 196, alignItems: 'center' },
  phone: {
    flex: 1,
    width: 116,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.lg,
    borderRadius: 24,
  },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  prompter: {
    position: 'absolute',
    top: 26,
    width: '100%',
    height: 100,
    justifyContent: 'center',
    gap: 11,
    paddingLeft: 23,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: darkPalette.outlineVariant,
    backgroundColor: brandColors.black,
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.2)',
  },
  textLine: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: brandColors.white,
  },
  pointer: { position: 'absolute', top: 32.5, left: -1 },
});
