import type { LucideIcon } from 'lucide-react-native';
import { ListPlaceholder, ScreenActions, ScreenLayout } from '../components/ui';
import { APP_VERSION } from '../constants/appInfo';
import { useServices } from '../hooks/useServices';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
}

function formatErrorDetails(error: unknown): string {
  const stack = error instanceof Error ? error.stack : undefined;
  return `Glidecue ${APP_VERSION}\n${stack ?? String(error)}`;
}

export default function RecoveryScreen({
  icon,
  title,
  message,
  error,
  onRetry,
}: Props) {
  const { clipboard, toasts } = useServices();

  const copyDetails = async () => {
    try {
      await clipboard.copyText(formatErrorDetails(error));
      toasts.showToast('Details copied');
    } catch {
      toasts.showToast('Couldn’t copy the details. Try again.');
    }
  };

  return (
    <ScreenLayout
      scrollable
      footer={
        <ScreenActions
          primaryAction={{ label: 'Try again', onPress: onRetry }}
          secondaryAction={{ label: 'Copy details', onPress: copyDetails }}
        />
      }
    >
      <ListPlaceholder icon={icon} title={title} message={message} />
    </ScreenLayout>
  );
}
