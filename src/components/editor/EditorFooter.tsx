import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import type { DraftState } from '../../services/draftState';
import { useAppTheme } from '../../theme';
import { formatCount } from '../../utils/formatting';
import type { TextStatistics } from '../../utils/scriptText';
import { AppText } from '../ui';
import EditorActions, { type EditorAction } from './EditorActions';
import { formatReadingTime } from './formatReadingTime';
import SaveIndicator from './SaveIndicator';

interface Props {
  state: DraftState;
  onSelectAction: (action: EditorAction) => void;
}

const MIN_WIDTH_FOR_ONE_STATUS_LINE = 300;

function formatStatistics(
  { wordCount, readingTimeMs }: TextStatistics,
  separator: string,
): string {
  const words = formatCount(wordCount, 'word');
  return wordCount === 0
    ? words
    : `${words}${separator}about ${formatReadingTime(readingTimeMs)}`;
}

export default function EditorFooter({ state, onSelectAction }: Props) {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ONE_STATUS_LINE;
  const isSingleRow = width / fontScale >= sizes.maxContentWidth;
  return (
    <View
      style={[
        styles.footer,
        isSingleRow && styles.singleRow,
        { borderColor: colors.outlineVariant },
      ]}
    >
      <View style={isSingleRow ? styles.statusColumn : styles.statusRow}>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          tabular
          style={styles.statistics}
        >
          {formatStatistics(state.statistics, isNarrow ? '\n' : ' · ')}
        </AppText>
        {!state.isBlank && <SaveIndicator status={state.saveStatus} />}
      </View>
      <View style={isSingleRow && styles.actionsColumn}>
        <EditorActions disabled={state.isBlank} onSelect={onSelectAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
  },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  statusColumn: { flex: 2, paddingHorizontal: spacing.xs },
  actionsColumn: { flex: 3 },
  statistics: { flexShrink: 1 },
});
