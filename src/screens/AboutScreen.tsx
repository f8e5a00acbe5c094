import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import MicOff from 'lucide-react-native/icons/mic-off';
import Scale from 'lucide-react-native/icons/scale';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import AppIdentity from '../components/settings/AppIdentity';
import { AppBar, ListGroup, ListRow, ScreenLayout } from '../components/ui';
import { useServices } from '../hooks/useServices';

interface Props {
  /** Null hides the Website row. */
  websiteUrl: string | null;
  onBack: () => void;
  onOpenLicenses: () => void;
}

export default function AboutScreen({
  websiteUrl,
  onBack,
  onOpenLicenses,
}: Props) {
  const { linkOpener, toasts } = useServices();

  const openWebsite = (url: string) =>
    linkOpener.openUrl(url).catch(() => {
      toasts.showToast(
        'Couldn’t open the website. Install a browser and try again.',
      );
    });

  return (
    <ScreenLayout scrollable header={<AppBar title="About" onBack={onBack} />}>
      <AppIdentity />
      <ListGroup title="Privacy">
        <ListRow
          icon={WifiOff}
          title="Works offline"
          subtitle="Glidecue has no internet permission"
        />
        <ListRow
          icon={UserX}
          title="No account, ads or tracking"
          subtitle="Your scripts stay on this phone"
        />
        <ListRow
          icon={MicOff}
          title="No camera or microphone"
          subtitle="Your camera app does the recording"
        />
      </ListGroup>
      <ListGroup title="More">
        {websiteUrl ? (
          <ListRow
            icon={Globe}
            title="Website"
            subtitle="Opens in your browser"
            trailingIcon={ExternalLink}
            onPress={() => openWebsite(websiteUrl)}
          />
        ) : null}
        <ListRow
          icon={Scale}
          title="Open-source licenses"
          trailingIcon={ChevronRight}
          onPress={onOpenLicenses}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
