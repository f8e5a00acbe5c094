import { Pressable, StyleSheet } from 'react-native';
import { PROMPTER_SETTING_LABELS } from '../../src/components/settings/prompterSettingLabels';
import { AppText, Stepper } from '../../src/components/ui';
import { PROMPTER_RANGES } from '../../src/constants/preferences';
import type { PrompterSettings } from '../../src/types/overlay';

export interface SettingsProps {
  settings: PrompterSettings;
  onChangeSettings: (changes: Partial<PrompterSettings>) => void;
}

interface Props extends SettingsProps {
  setting: keyof typeof CAPTIONS;
  /** Selects the compact form, whose value is a button. */
  onNextSetting?: () => void;
}

const CAPTIONS = {
  speed: 'lines/s',
  fontSize: 'Text size',
  lineSpacing: 'Spacing',
  opacity: 'Opacity',
};

export default function WindowStepper({
  setting,
  settings,
  onChangeSettings,
  onNextSetting,
}: Props) {
  const { label, formatValue } = PROMPTER_SETTING_LABELS[setting];
  const value = (
    <>
      <AppText weight="bold" tabular centered style={styles.value}>
        {formatValue(settings[setting])}
      </AppText>
      <AppText variant="footnote" color="onSurfaceVariant">
        {CAPTIONS[setting]}
        {onNextSetting && ' ›'}
      </AppText>
    </>
  );
  return (
    <Stepper
      label={label}
      value={settings[setting]}
      range={PROMPTER_RANGES[setting]}
      onChange={nextValue => onChangeSettings({ [setting]: nextValue })}
      buttonSize={40}
      style={[styles.stepper, onNextSetting && styles.compact]}
    >
      {onNextSetting ? (
        <Pressable
          role="button"
          aria-label="Next setting"
          onPress={onNextSetting}
        >
          {value}
        </Pressable>
      ) : (
        value
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, height: 48 },
  compact: { height: '100%', borderRadius: 0 },
  value: { lineHeight: 18 },
});
