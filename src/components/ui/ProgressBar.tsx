import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/layout';
import { useAppTheme } from '../../theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  /** Omit it when the bar is part of another labelled control. */
  accessibilityLabel?: string;
}

export default function ProgressBar({ fraction, accessibilityLabel }: Props) {
  const { colors } = useAppTheme();
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabelled}
      aria-hidden={!isLabelled}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View
        style={[
          styles.track,
          { width: `${fraction * 100}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill },
});
