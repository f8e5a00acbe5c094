import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, spacing } from '../../constants/layout';
import { brandColors, darkPalette, useAppTheme } from '../../theme';
import type { ThemeMode } from '../../types/preferences';

interface Props {
  themeMode: ThemeMode;
  isSelected: boolean;
}

const FULL_AREA = 'M0 0H100V100H0z';
const RIGHT_HALF = 'M62 0H100V100H42z';

export default function ThemeThumbnail({ themeMode, isSelected }: Props) {
  const { colors } = useAppTheme();
  const borderColor = isSelected ? colors.primary : colors.outlineVariant;
  return (
    <View style={[styles.thumbnail, { borderColor }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path
          d={FULL_AREA}
          fill={themeMode === 'dark' ? brandColors.black : brandColors.white}
        />
        {themeMode === 'system' && (
          <Path d={RIGHT_HALF} fill={brandColors.black} />
        )}
      </Svg>
      <View style={[styles.textLine, styles.firstLine]} />
      <View style={[styles.textLine, styles.secondLine]} />
      <View style={styles.addButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    height: 60,
    borderWidth: 2,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  textLine: {
    position: 'absolute',
    left: spacing.md,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: darkPalette.onSurfaceVariant,
  },
  firstLine: { top: 12, width: '46%' },
  secondLine: { top: 24, width: '30%' },
  addButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: 16,
    height: 16,
    borderRadius: 6,
    backgroundColor: brandColors.coral,
  },
});
