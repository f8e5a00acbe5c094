import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../src/components/ui';
import { spacing } from '../../src/constants/layout';
import { darkPalette } from '../../src/theme';
import type { SystemPrompt } from './SystemPrompts';

export default function PromptDialog({ question, submitAnswer }: SystemPrompt) {
  return (
    <View style={styles.scrim}>
      <View role="alertdialog" aria-label={question} style={styles.dialog}>
        <AppText variant="caption" color="onSurfaceVariant" centered>
          Android system
        </AppText>
        <AppText variant="heading" centered style={styles.question}>
          {question}
        </AppText>
        <Button
          label="Allow"
          variant="secondary"
          onPress={() => submitAnswer(true)}
        />
        <Button
          label="Don’t allow"
          variant="secondary"
          onPress={() => submitAnswer(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkPalette.scrim,
    pointerEvents: 'auto',
  },
  dialog: {
    width: 280,
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: 28,
    backgroundColor: darkPalette.surfaceContainer,
  },
  question: { marginBottom: spacing.md },
});
