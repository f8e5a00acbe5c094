import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import { AppText, PressableScale } from '../ui';

interface Props {
  scriptTitle: string;
  /** Adds the "Continue" label. */
  isResumable: boolean;
  onPress: () => void;
}

const SHAPE_SIZE = 36;
const TARGET_PADDING = (sizes.touchTarget - SHAPE_SIZE) / 2;
const LABEL_WIDTH = 72;
const MAX_LABEL_SCALE = 1.3;

/** Returns the width of the visible shape, for which the card leaves room. */
export function usePrompterButtonWidth(isResumable: boolean): number {
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  return SHAPE_SIZE + (isResumable ? LABEL_WIDTH * labelScale : 0);
}

export default function PrompterButton({
  scriptTitle,
  isResumable,
  onPress,
}: Props) {
  const { colors } = useAppTheme();
  const width = usePrompterButtonWidth(isResumable);
  const verb = isResumable ? 'Continue' : 'Open';
  return (
    <PressableScale
      accessibilityLabel={`${verb} “${scriptTitle}” in the prompter`}
      onPress={() => onPress()}
      pressedScale={0.9}
      style={styles.target}
    >
      <View
        style={[
          styles.shape,
          { width, backgroundColor: colors.primaryContainer },
        ]}
      >
        {isResumable && (
          <AppText
            variant="caption"
            weight="semibold"
            color="onPrimaryContainer"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            Continue
          </AppText>
        )}
        <PictureInPicture2 size={18} color={colors.onPrimaryContainer} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { padding: TARGET_PADDING },
  shape: {
    height: SHAPE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
  },
});
