import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import { DirectionalText, PressableScale } from '../ui';

interface Props {
  title: string;
  onPress: () => void;
}

export default function TitleButton({ title, onPress }: Props) {
  const { colors } = useAppTheme();
  return (
    <PressableScale
      accessibilityLabel={`Rename ${title}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <DirectionalText
        variant="heading"
        text={title}
        numberOfLines={1}
        style={styles.title}
      />
      <View>
        <Pencil size={15} color={colors.onSurfaceVariant} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
});
