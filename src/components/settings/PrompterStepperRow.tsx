import { PROMPTER_RANGES } from '../../constants/preferences';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { NumericPrompterSetting } from '../../types/overlay';
import { AppText, Stepper } from '../ui';
import ControlRow from './ControlRow';
import { PROMPTER_SETTING_LABELS } from './prompterSettingLabels';

interface Props {
  setting: NumericPrompterSetting;
}

export default function PrompterStepperRow({ setting }: Props) {
  const { overlay } = useServices();
  const value = usePreferences().overlay[setting];
  const { label, formatValue } = PROMPTER_SETTING_LABELS[setting];
  return (
    <ControlRow label={label}>
      <Stepper
        label={label}
        value={value}
        range={PROMPTER_RANGES[setting]}
        onChange={nextValue => overlay.updateSettings({ [setting]: nextValue })}
      >
        <AppText
          variant="label"
          tabular
          aria-label={`${label} ${formatValue(value)}`}
        >
          {formatValue(value)}
        </AppText>
      </Stepper>
    </ControlRow>
  );
}
