import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { StyleSheet, View } from 'react-native';
import { AppText, PressableScale } from '../../src/components/ui';
import { radii, spacing } from '../../src/constants/layout';
import { darkPalette } from '../../src/theme';
import WindowStepper, { type SettingsProps } from './WindowStepper';

interface ToggleProps {
  icon: LucideIcon;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

const NEXT_ROTATION = { 0: 90, 90: 270, 270: 0 } as const;

function PanelToggle({ icon: Icon, label, isActive, onPress }: ToggleProps) {
  return (
    <PressableScale
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.toggle}
    >
      <Icon
        size={16}
        color={isActive ? darkPalette.primary : darkPalette.onSurface}
      />
      <AppText
        variant="footnote"
        color={isActive ? 'primary' : 'onSurfaceVariant'}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

export default function AdjustPanel(props: SettingsProps) {
  const { mirrored, textRotation } = props.settings;
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <WindowStepper setting="fontSize" {...props} />
        <WindowStepper setting="lineSpacing" {...props} />
      </View>
      <View style={styles.row}>
        <WindowStepper setting="opacity" {...props} />
        <View style={[styles.row, styles.toggles]}>
          <PanelToggle
            icon={ArrowLeftRight}
            label="Mirror"
            isActive={mirrored}
            onPress={() => props.onChangeSettings({ mirrored: !mirrored })}
          />
          <PanelToggle
            icon={RotateCwSquare}
            label="Rotate"
            isActive={textRotation !== 0}
            onPress={() =>
              props.onChangeSettings({
                textRotation: NEXT_ROTATION[textRotation],
              })
            }
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  toggles: { flex: 1 },
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
    backgroundColor: darkPalette.surfaceVariant,
  },
});
