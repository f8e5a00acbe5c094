import type { NumericPrompterSetting } from '../../types/overlay';

interface SettingLabel {
  label: string;
  formatValue: (value: number) => string;
}

export const PROMPTER_SETTING_LABELS: Record<
  NumericPrompterSetting,
  SettingLabel
> = {
  fontSize: { label: 'Text size', formatValue: String },
  speed: { label: 'Scroll speed', formatValue: value => value.toFixed(2) },
  lineSpacing: {
    label: 'Line spacing',
    formatValue: value => value.toFixed(1),
  },
  opacity: {
    label: 'Opacity',
    formatValue: value => `${Math.round(value * 100)}%`,
  },
  countdownSeconds: {
    label: 'Countdown',
    formatValue: value => (value === 0 ? 'Off' : `${value} s`),
  },
};
