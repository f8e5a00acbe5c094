import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { Button, ListPlaceholder } from '../ui';
import { quoteText } from './quoteText';

interface Props {
  hasFailed: boolean;
  /** The query that found nothing; null when the library is empty. */
  query: string | null;
  onRetry: () => void;
}

function renderContent({ hasFailed, query, onRetry }: Props) {
  if (hasFailed) {
    return (
      <ListPlaceholder
        icon={TriangleAlert}
        title="Couldn’t load your scripts"
        message="Nothing has been deleted from your phone. Wait a moment, then try again."
      >
        <Button
          label="Retry"
          variant="secondary"
          onPress={onRetry}
          style={styles.retryButton}
        />
      </ListPlaceholder>
    );
  }
  if (query !== null) {
    return (
      <ListPlaceholder
        icon={Search}
        title={`Nothing matches ${quoteText(query)}`}
        message="Check the spelling, or try just the first few letters of a word."
      />
    );
  }
  return (
    <ListPlaceholder
      icon={PencilLine}
      title="No scripts yet"
      message="Tap + to write or paste one, then read it over your camera or any other app."
    />
  );
}

export default function LibraryPlaceholder(props: Props) {
  return (
    <ScrollView
      accessibilityLiveRegion="polite"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {renderContent(props)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingBottom: sizes.addButton + spacing.xl,
  },
  retryButton: { minWidth: 160 },
});
