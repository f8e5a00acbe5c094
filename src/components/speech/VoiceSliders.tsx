import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { VOICE_RANGE } from '../../constants/preferences';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { Slider } from '../ui';

interface Props {
  /** Puts the sliders side by side where their labels fit. */
  isInline?: boolean;
}

/** In dp at font scale 1. */
const MIN_INLINE_WIDTH = 100;

export default function VoiceSliders({ isInline = false }: Props) {
  const { preferences } = useServices();
  const { voice } = usePreferences();
  const { fontScale } = useWindowDimensions();
  const sliderStyle = isInline && [
    styles.inlineSlider,
    { flexBasis: MIN_INLINE_WIDTH * fontScale },
  ];
  return (
    <View style={isInline && styles.inline}>
      <View style={sliderStyle}>
        <Slider
          label="Pitch"
          value={voice.pitch}
          range={VOICE_RANGE}
          formatValue={pitch => pitch.toFixed(1)}
          onChange={pitch => preferences.updateVoiceSettings({ pitch })}
        />
      </View>
      <View style={sliderStyle}>
        <Slider
          label="Speed"
          accessibilityLabel="Voice speed"
          value={voice.rate}
          range={VOICE_RANGE}
          formatValue={rate => `${rate.toFixed(1)}×`}
          onChange={rate => preferences.updateVoiceSettings({ rate })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
  inlineSlider: { flexGrow: 1 },
});
