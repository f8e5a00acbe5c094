import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { MAX_QUERY_LENGTH } from '../../services/search/searchQuery';
import { AppText, EntranceView, IconButton, TextField } from '../ui';

interface Props {
  hasSearchField: boolean;
  query: string;
  onQueryChange: (query: string) => void;
  onOpenAbout: () => void;
  onOpenSettings: () => void;
}

/** In a shorter landscape window, the search field moves into the title row. */
const MIN_WINDOW_HEIGHT_FOR_TWO_ROWS = 480;

export default function LibraryHeader({
  hasSearchField,
  query,
  onQueryChange,
  onOpenAbout,
  onOpenSettings,
}: Props) {
  const { width, height } = useWindowDimensions();
  const isSingleRow = width > height && height < MIN_WINDOW_HEIGHT_FOR_TWO_ROWS;
  return (
    <View style={[styles.header, isSingleRow && styles.singleRowHeader]}>
      <View style={styles.title}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.5}>
          Scripts
        </AppText>
      </View>
      {hasSearchField && (
        <EntranceView style={isSingleRow && styles.singleRowField}>
          <TextField
            icon={Search}
            accessibilityLabel="Search scripts"
            placeholder="Search scripts"
            clearLabel="Clear search"
            value={query}
            onChangeText={onQueryChange}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </EntranceView>
      )}
      <View style={styles.buttons}>
        <IconButton
          icon={Info}
          accessibilityLabel="About"
          onPress={onOpenAbout}
        />
        <IconButton
          icon={Settings}
          accessibilityLabel="Settings"
          onPress={onOpenSettings}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  singleRowHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxl,
    paddingRight: sizes.touchTarget * 2 + spacing.lg,
  },
  singleRowField: { flex: 1 },
  title: { minHeight: sizes.appBar, justifyContent: 'center' },
  buttons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.xs,
    flexDirection: 'row',
  },
});
