import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { TextRotation } from '../../types/overlay';
import { ListGroup, ListRow, SegmentedControl, ToggleSwitch } from '../ui';
import ControlRow from './ControlRow';
import PrompterPreview from './PrompterPreview';
import PrompterStepperRow from './PrompterStepperRow';

interface Props {
  isVisible: boolean;
}

const ROTATION_OPTIONS: { value: TextRotation; label: string }[] = [
  { value: 0, label: '0°' },
  { value: 90, label: '90°' },
  { value: 270, label: '270°' },
];

export default function PrompterSettingsGroup({ isVisible }: Props) {
  const { overlay, toasts } = useServices();
  const settings = usePreferences().overlay;

  const resetWindow = () => {
    overlay.resetFrames();
    toasts.showToast('Window position and size reset');
  };

  return (
    <ListGroup title="Prompter">
      <PrompterPreview settings={settings} isVisible={isVisible} />
      <PrompterStepperRow setting="fontSize" />
      <PrompterStepperRow setting="speed" />
      <PrompterStepperRow setting="lineSpacing" />
      <PrompterStepperRow setting="opacity" />
      <PrompterStepperRow setting="countdownSeconds" />
      <ControlRow label="Mirror">
        <ToggleSwitch
          accessibilityLabel="Mirror"
          value={settings.mirrored}
          onChange={mirrored => overlay.updateSettings({ mirrored })}
        />
      </ControlRow>
      <ControlRow label="Rotate">
        <SegmentedControl
          accessibilityLabel="Rotate"
          options={ROTATION_OPTIONS}
          value={settings.textRotation}
          onChange={textRotation => overlay.updateSettings({ textRotation })}
        />
      </ControlRow>
      <ListRow
        icon={RotateCcw}
        title="Reset window"
        subtitle="Back to its first position and size"
        onPress={resetWindow}
      />
    </ListGroup>
  );
}
