import {
  type AccessibilityActionEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import type { LibraryItem } from '../../types/library';
import { formatCount } from '../../utils/formatting';
import { formatUpdatedDate } from '../../utils/formatUpdatedDate';
import { getDisplayTitle } from '../../utils/scriptText';
import { formatReadingTime } from '../editor/formatReadingTime';
import { AppText, DirectionalText, PressableScale } from '../ui';
import HighlightedSpans from './HighlightedSpans';
import PrompterButton, { usePrompterButtonWidth } from './PrompterButton';
import { MENU_ITEMS, type ScriptCommandHandler } from './scriptCommands';

interface Props {
  script: LibraryItem;
  isResumable: boolean;
  onCommand: ScriptCommandHandler;
}

const LINE_COUNT = 2;

const ACCESSIBILITY_ACTIONS = [
  { name: 'longpress', label: 'Show actions' },
  ...MENU_ITEMS.map(({ command, label }) => ({ name: command, label })),
];

function formatDetails(script: LibraryItem): string {
  return [
    formatCount(script.wordCount, 'word'),
    formatReadingTime(script.readingTimeMs),
    formatUpdatedDate(new Date(script.updatedAt), new Date()),
  ].join('\u00A0· ');
}

export default function ScriptCard({ script, isResumable, onCommand }: Props) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const buttonWidth = usePrompterButtonWidth(isResumable);
  const { customTitle, excerpt, textDirection } = script;
  const title = getDisplayTitle(script);
  const details = formatDetails(script);
  // Larger text gets more lines, so that the same words and search match stay visible.
  const lineCount = Math.round(LINE_COUNT * Math.max(1, fontScale));

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const item = MENU_ITEMS.find(
      ({ command }) => command === nativeEvent.actionName,
    );
    onCommand(item?.command ?? 'openMenu', script);
  }

  return (
    <View>
      <PressableScale
        accessibilityLabel={title}
        accessibilityHint={details}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onCommand('openEditor', script)}
        onLongPress={() => onCommand('openMenu', script)}
        style={[styles.card, { backgroundColor: colors.surfaceContainer }]}
      >
        <DirectionalText
          variant="heading"
          text={excerpt?.title.text ?? title}
          direction={customTitle ? undefined : textDirection}
          numberOfLines={lineCount}
        >
          {excerpt && <HighlightedSpans {...excerpt.title} />}
        </DirectionalText>
        {script.preview !== '' && (
          <DirectionalText
            color="onSurfaceVariant"
            text={excerpt?.passage.text ?? script.preview}
            direction={textDirection}
            numberOfLines={lineCount}
          >
            {excerpt && <HighlightedSpans {...excerpt.passage} />}
          </DirectionalText>
        )}
        <View style={[styles.footer, { marginRight: buttonWidth }]}>
          <AppText variant="caption" color="onSurfaceVariant">
            {details}
          </AppText>
        </View>
      </PressableScale>
      {/* A sibling of the card, because a screen reader treats a button's content as one item. */}
      <View style={styles.prompterButton}>
        <PrompterButton
          scriptTitle={title}
          isResumable={isResumable}
          onPress={() => onCommand('openPrompter', script)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingTop: 14,
    paddingBottom: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  footer: {
    minHeight: 36,
    justifyContent: 'center',
    marginTop: spacing.xs,
    paddingRight: spacing.xs,
  },
  prompterButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.xs,
  },
});
