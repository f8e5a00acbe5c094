import PictureInPicture2 from 'lucide-react-native/icons/picture-in-picture-2';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { useAppTheme } from '../../theme';
import { getDisplayTitle } from '../../utils/scriptText';
import { Button, EntranceView, StatusText } from '../ui';

/** Shows that the floating window is open, and closes it. */
export default function OverlayStatusBanner() {
  const { overlay } = useServices();
  const { isOpen, script } = useStore(overlay);
  const { colors } = useAppTheme();

  if (!isOpen || !script) {
    return null;
  }
  return (
    <EntranceView
      style={[styles.banner, { backgroundColor: colors.primaryContainer }]}
    >
      <PictureInPicture2
        size={sizes.smallIcon}
        color={colors.onPrimaryContainer}
      />
      <StatusText
        status="Prompter active"
        subject={getDisplayTitle(script)}
        style={styles.text}
      />
      <Button
        label="Close"
        accessibilityLabel="Close prompter"
        variant="plain"
        onPress={() => overlay.stopOverlay()}
      />
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.field,
  },
  text: { paddingLeft: 10 },
});
