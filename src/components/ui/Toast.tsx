import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useHasBeenInForeground } from '../../hooks/useHasBeenInForeground';
import type { ToastMessage } from '../../services/ToastStore';
import { useAppTheme } from '../../theme';
import AppText from './AppText';
import EntranceView from './EntranceView';
import PressableScale from './PressableScale';

interface Props {
  message: ToastMessage;
  onDismiss: () => void;
}

const TIMEOUT_MS = 4500;
const TIMEOUT_WITH_ACTION_MS = 10_000;

export default function Toast({ message: { text, action }, onDismiss }: Props) {
  const { colors } = useAppTheme();
  const hasBeenInForeground = useHasBeenInForeground();

  useEffect(() => {
    // A timer that starts in the background is overdue on return, and would fire at once.
    if (!hasBeenInForeground) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      onDismiss,
      action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [hasBeenInForeground, text, action, onDismiss]);

  return (
    <EntranceView
      style={[styles.toast, { backgroundColor: colors.surfaceContainer }]}
    >
      <AppText role="alert" weight="medium" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <PressableScale
          accessibilityLabel={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="label" color="onPrimaryContainer">
            {action.label}
          </AppText>
        </PressableScale>
      )}
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.field,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  text: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
