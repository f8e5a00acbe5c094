import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import type { SettingRange } from '../../types/overlay';
import { snapToRange } from '../../utils/settingRange';
import StepperButton from './StepperButton';

interface Props {
  /** Completes the button labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  range: SettingRange;
  onChange: (value: number) => void;
  buttonSize?: number;
  style?: StyleProp<ViewStyle>;
  /** The value, as shown between the buttons. */
  children: ReactNode;
}

export default function Stepper({
  label,
  value,
  range,
  onChange,
  buttonSize = sizes.touchTarget,
  style,
  children,
}: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.stepper,
        { backgroundColor: colors.surfaceVariant },
        style,
      ]}
    >
      <StepperButton
        icon={Minus}
        accessibilityLabel={`Decrease ${label.toLowerCase()}`}
        size={buttonSize}
        disabled={value <= range.min}
        onStep={() => onChange(snapToRange(value - range.step, range))}
      />
      <View collapsable={false} aria-live="polite" style={styles.value}>
        {children}
      </View>
      <StepperButton
        icon={Plus}
        accessibilityLabel={`Increase ${label.toLowerCase()}`}
        size={buttonSize}
        disabled={value >= range.max}
        onStep={() => onChange(snapToRange(value + range.step, range))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  value: { flexGrow: 1, minWidth: 44, alignItems: 'center' },
});
