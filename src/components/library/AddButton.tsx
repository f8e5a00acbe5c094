import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import { PressableScale } from '../ui';

interface Props {
  onPress: () => void;
}

export default function AddButton({ onPress }: Props) {
  const { colors } = useAppTheme();
  return (
    <PressableScale
      accessibilityLabel="New script"
      onPress={() => onPress()}
      pressedScale={0.92}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Plus size={28} color={colors.onPrimary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.24)',
  },
});
