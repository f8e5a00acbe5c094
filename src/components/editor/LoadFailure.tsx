import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, ListPlaceholder } from '../ui';

interface Props {
  status: 'missing' | 'failed';
  onRetry: () => void;
  onBack: () => void;
}

export default function LoadFailure({ status, onRetry, onBack }: Props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {status === 'missing' ? (
        <ListPlaceholder
          icon={FileX}
          title="This script was deleted"
          message="Pick another script, or start a new one."
        >
          <Button label="Show my scripts" onPress={onBack} />
        </ListPlaceholder>
      ) : (
        <ListPlaceholder
          icon={TriangleAlert}
          title="Couldn’t open this script"
          message="Your phone couldn’t read it just now. Nothing was changed."
        >
          <Button label="Retry" onPress={onRetry} style={styles.retry} />
        </ListPlaceholder>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  retry: { minWidth: 140 },
});
