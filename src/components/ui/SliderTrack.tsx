import { useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { radii, sizes } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import type { SettingRange } from '../../types/overlay';
import { snapToRange } from '../../utils/settingRange';
import ProgressBar from './ProgressBar';

interface Props {
  accessibilityLabel: string;
  /** What TalkBack reads as the value. */
  valueText: string;
  value: number;
  range: SettingRange;
  /** Called as the finger moves. The parent passes the value back to move the thumb. */
  onDrag: (value: number) => void;
  /** Called on release, on a tap and for each TalkBack step. */
  onCommit: (value: number) => void;
  thumbSize?: number;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const HORIZONTAL_SLOP = 4;

/** The draggable part of a `Slider`, also used alone as a seek bar. */
export default function SliderTrack({
  accessibilityLabel,
  valueText,
  value,
  range,
  onDrag,
  onCommit,
  thumbSize = 20,
}: Props) {
  const { colors } = useAppTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const span = range.max - range.min;
  const fraction = span > 0 ? (value - range.min) / span : 0;

  const getValueAt = (x: number): number => {
    const thumbTravel = Math.max(trackWidth - thumbSize, 1);
    return snapToRange(
      range.min + ((x - thumbSize / 2) / thumbTravel) * span,
      range,
    );
  };
  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-HORIZONTAL_SLOP, HORIZONTAL_SLOP],
    onUpdate: event => onDrag(getValueAt(event.x)),
    onDeactivate: event => onCommit(getValueAt(event.x)),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: 2 * HORIZONTAL_SLOP,
    onActivate: event => onCommit(getValueAt(event.x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent) => {
    const delta =
      nativeEvent.actionName === 'increment' ? range.step : -range.step;
    onCommit(snapToRange(value + delta, range));
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={accessibilityLabel}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        <ProgressBar fraction={fraction} />
        <View
          style={[
            styles.thumb,
            {
              width: thumbSize,
              height: thumbSize,
              left: `${fraction * 100}%`,
              marginLeft: -fraction * thumbSize,
              backgroundColor: colors.primary,
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  thumb: { position: 'absolute', borderRadius: radii.pill },
});
