import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import Button from './Button';
import DoubleTapGuard from './DoubleTapGuard';

interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  primaryAction: Action;
  secondaryAction: Action;
}

/** A screen's footer buttons: stacked in portrait, side by side in landscape. */
export default function ScreenActions({
  primaryAction,
  secondaryAction,
}: Props) {
  return (
    <View style={styles.actions}>
      <Button {...primaryAction} style={styles.button} />
      <Button {...secondaryAction} variant="plain" style={styles.button} />
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: { flexGrow: 1, flexBasis: 260 },
});
