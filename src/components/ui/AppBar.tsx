import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface Props {
  onBack: () => void;
  title?: string;
  hasDivider?: boolean;
  /** Centered content, in place of `title`. */
  children?: ReactNode;
}

export default function AppBar({
  onBack,
  title,
  hasDivider = false,
  children,
}: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.bar,
        hasDivider && styles.divider,
        { borderColor: colors.outlineVariant },
      ]}
    >
      <IconButton
        icon={ChevronLeft}
        iconSize={24}
        accessibilityLabel="Back"
        onPress={onBack}
      />
      <View style={styles.center}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.appBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  divider: { borderBottomWidth: 1 },
  center: { flex: 1, alignItems: 'center', marginRight: sizes.touchTarget },
});
