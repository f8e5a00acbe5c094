import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import AppText from './AppText';
import PressableScale from './PressableScale';

interface Props {
  title: string;
  subtitle?: string;
  /** Drawn on a tinted tile before the text. */
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Makes the row a radio option, with a check mark while true. */
  isSelected?: boolean;
  onPress?: () => void;
}

export default function ListRow({
  title,
  subtitle,
  icon: Icon,
  trailingIcon: TrailingIcon,
  isSelected,
  onPress,
}: Props) {
  const { colors } = useAppTheme();
  const content = (
    <>
      {Icon && (
        <View
          style={[styles.tile, { backgroundColor: colors.primaryContainer }]}
        >
          <Icon size={sizes.smallIcon} color={colors.onPrimaryContainer} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {TrailingIcon && (
        <TrailingIcon size={18} color={colors.onSurfaceVariant} />
      )}
      {isSelected && (
        <Check size={sizes.smallIcon} color={colors.onPrimaryContainer} />
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
});
