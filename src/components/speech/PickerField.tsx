import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import { AppText, PressableScale } from '../ui';

interface Props {
  label: string;
  value: string;
  disabled: boolean;
  onPress: () => void;
}

/** In dp at font scale 1. A wrapping row stacks the fields below this width. */
const MIN_WIDTH = 130;

/** Keeps "Voice 1" on one line when a long name wraps. */
function preventBreakBeforeNumber(text: string): string {
  return text.replace(/ (?=\d)/g, '\u00A0');
}

export default function PickerField({
  label,
  value,
  disabled,
  onPress,
}: Props) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <PressableScale
      accessibilityLabel={`${label}: ${value}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.field,
        {
          flexBasis: MIN_WIDTH * fontScale,
          backgroundColor: colors.surfaceVariant,
        },
      ]}
    >
      <View style={styles.text}>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText variant="label">{preventBreakBeforeNumber(value)}</AppText>
      </View>
      <ChevronDown size={18} color={colors.onSurfaceVariant} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  text: { flex: 1, alignSelf: 'flex-start' },
  label: { fontSize: 12 },
});
