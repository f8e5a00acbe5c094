import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import AppText from './AppText';
import PressableScale from './PressableScale';

interface Props<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useAppTheme();
  const selectedStyle = [
    styles.selectedSegment,
    { backgroundColor: colors.surfaceSelected },
  ];
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.control}
    >
      <View
        style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
      />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {/* On Android, a flattened view loses its border radius when it gains a background. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && selectedStyle]}
            >
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.6}
                centered
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  // The visible track is 36 dp high, inside 48 dp touch targets.
  track: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
  },
  target: { minWidth: sizes.touchTarget, paddingVertical: 9 },
  segment: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  selectedSegment: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
});
