import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import AppText from './AppText';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export default function ListGroup({ title, children }: Props) {
  const { colors } = useAppTheme();
  const rows = Children.toArray(children);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="caption"
          weight="semibold"
          color="onSurfaceVariant"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
        {Children.map(rows, (row, index) => (
          <View
            style={[
              index > 0 && styles.divider,
              { borderColor: colors.outlineVariant },
            ]}
          >
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: {
    paddingHorizontal: spacing.lg,
    fontSize: 12,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  card: { borderRadius: radii.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1 },
});
