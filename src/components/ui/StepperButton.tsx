import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import PressableScale from './PressableScale';

interface Props {
  icon: LucideIcon;
  accessibilityLabel: string;
  size: number;
  disabled: boolean;
  /** Called once for a tap, and repeatedly while the button is held. */
  onStep: () => void;
}

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

export default function StepperButton({
  icon: Icon,
  accessibilityLabel,
  size,
  disabled,
  onStep,
}: Props) {
  const { colors } = useAppTheme();
  const [isRepeating, setIsRepeating] = useState(false);
  if (disabled && isRepeating) {
    setIsRepeating(false);
  }

  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (!isRepeating) {
      return;
    }
    repeatStep();
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      pressedScale={0.8}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={[styles.button, { width: size, height: size }]}
    >
      <Icon size={sizes.smallIcon} color={colors.onSurface} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
