import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { SettingRange } from '../../types/overlay';
import AppText from './AppText';
import SliderTrack from './SliderTrack';

interface Props {
  label: string;
  /** Replaces `label` for TalkBack when the label alone is ambiguous. */
  accessibilityLabel?: string;
  value: number;
  range: SettingRange;
  formatValue: (value: number) => string;
  /** Called with a new value when the finger lifts or rests, never while it moves. */
  onChange: (value: number) => void;
}

const DRAG_DEBOUNCE_MS = 500;

export default function Slider({
  label,
  accessibilityLabel = label,
  value,
  range,
  formatValue,
  onChange,
}: Props) {
  const [dragValue, setDragValue] = useState<number | null>(null);
  const shownValue = dragValue ?? value;

  const emitIfChanged = (nextValue: number) => {
    if (nextValue !== value) {
      onChange(nextValue);
    }
  };
  const emitDragValue = useEffectEvent(emitIfChanged);
  useEffect(() => {
    if (dragValue === null) {
      return;
    }
    const timer = setTimeout(() => emitDragValue(dragValue), DRAG_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dragValue]);

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText color="onSurfaceVariant" tabular>
          {formatValue(shownValue)}
        </AppText>
      </View>
      <SliderTrack
        accessibilityLabel={accessibilityLabel}
        valueText={formatValue(shownValue)}
        value={shownValue}
        range={range}
        onDrag={setDragValue}
        onCommit={nextValue => {
          setDragValue(null);
          emitIfChanged(nextValue);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    // The track's touch target extends under the labels.
    marginBottom: -spacing.xs,
  },
});
