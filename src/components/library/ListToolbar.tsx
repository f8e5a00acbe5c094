import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { SortOrder } from '../../types/preferences';
import { formatCount } from '../../utils/formatting';
import { AppText, EntranceView, SegmentedControl } from '../ui';

interface Props {
  scriptCount: number;
  /** Null unless the list shows search results, which have no sort control. */
  matchCount: number | null;
}

const SORT_OPTIONS: { value: SortOrder; label: string }[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'title', label: 'Title' },
];

function formatMatchCount(matchCount: number): string {
  const countText = formatCount(matchCount, 'match', 'matches');
  return matchCount > 1 ? `${countText} · best first` : countText;
}

export default function ListToolbar({ scriptCount, matchCount }: Props) {
  const { preferences } = useServices();
  const { app } = usePreferences();
  return (
    <EntranceView style={styles.toolbar}>
      <AppText
        accessibilityLiveRegion="polite"
        variant="caption"
        color="onSurfaceVariant"
        tabular
      >
        {matchCount === null
          ? formatCount(scriptCount, 'script')
          : formatMatchCount(matchCount)}
      </AppText>
      {matchCount === null && (
        <SegmentedControl
          accessibilityLabel="Sort order"
          options={SORT_OPTIONS}
          value={app.sortOrder}
          onChange={sortOrder =>
            preferences.updateAppPreferences({ sortOrder })
          }
        />
      )}
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: spacing.xs,
  },
});
