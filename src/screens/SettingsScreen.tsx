import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import PrompterSettingsGroup from '../components/settings/PrompterSettingsGroup';
import ThemeSettingsGroup from '../components/settings/ThemeSettingsGroup';
import VoiceSettingsGroup from '../components/speech/VoiceSettingsGroup';
import { AppBar, ListGroup, ListRow, ScreenLayout } from '../components/ui';
import { APP_VERSION } from '../constants/appInfo';

interface Props {
  isFocused: boolean;
  onBack: () => void;
  onOpenAbout: () => void;
}

export default function SettingsScreen({
  isFocused,
  onBack,
  onOpenAbout,
}: Props) {
  return (
    <ScreenLayout
      scrollable
      header={<AppBar title="Settings" onBack={onBack} />}
    >
      <PrompterSettingsGroup isVisible={isFocused} />
      <VoiceSettingsGroup />
      <ThemeSettingsGroup />
      <ListGroup>
        <ListRow
          icon={Info}
          title="About Glidecue"
          subtitle={`Version ${APP_VERSION}`}
          trailingIcon={ChevronRight}
          onPress={onOpenAbout}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
