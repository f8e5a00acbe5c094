import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import PermissionStep from '../components/overlay/PermissionStep';
import {
  AppBar,
  AppText,
  ListGroup,
  ListPlaceholder,
  ListRow,
  ScreenActions,
  ScreenLayout,
} from '../components/ui';
import { useServices } from '../hooks/useServices';

interface Props {
  /** The script to open once the permission is granted. */
  scriptId: string;
  onBack: () => void;
}

/** The approximate height of the list under each illustration, in dp. */
const LIST_HEIGHT = 170;

function Instructions() {
  return (
    <>
      <ListPlaceholder
        reservedHeight={LIST_HEIGHT}
        icon={Video}
        title="Read over any app"
        message="Android needs your OK before Glidecue can float your script above the camera or a call."
      />
      <ListGroup>
        <PermissionStep stepNumber={1}>
          Find <AppText variant="label">Glidecue</AppText> in the list
        </PermissionStep>
        <PermissionStep stepNumber={2}>
          Turn on <AppText variant="label">Display over other apps</AppText>
        </PermissionStep>
        <PermissionStep stepNumber={3}>
          Come back, and the prompter opens
        </PermissionStep>
      </ListGroup>
    </>
  );
}

function RefusalHelp() {
  return (
    <>
      <ListPlaceholder
        reservedHeight={LIST_HEIGHT}
        icon={Lock}
        title="Overlay not allowed"
        message="Glidecue can’t float over other apps until you turn on “Display over other apps”."
      />
      <ListGroup>
        <ListRow
          icon={ToggleLeft}
          title="Switch greyed out?"
          subtitle="On Android 15 and later, open Glidecue’s App info, tap the three dots and choose “Allow restricted settings”."
        />
        <ListRow
          icon={Smartphone}
          title="No switch at all?"
          subtitle="Android Go phones don’t allow overlays. You can still write, listen and share."
        />
      </ListGroup>
    </>
  );
}

export default function OverlayPermissionScreen({ scriptId, onBack }: Props) {
  const { overlay } = useServices();
  const [isRefused, setIsRefused] = useState(false);

  const openSettings = async () => {
    if (await overlay.requestPermission()) {
      overlay.startOverlay(scriptId);
      onBack();
    } else {
      setIsRefused(true);
    }
  };

  return (
    <ScreenLayout
      scrollable
      header={<AppBar onBack={onBack} />}
      footer={
        <ScreenActions
          primaryAction={{ label: 'Open settings', onPress: openSettings }}
          secondaryAction={{
            label: isRefused ? 'Back to script' : 'Not now',
            onPress: onBack,
          }}
        />
      }
    >
      {isRefused ? <RefusalHelp /> : <Instructions />}
    </ScreenLayout>
  );
}
