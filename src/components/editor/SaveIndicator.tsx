import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { SaveStatus } from '../../services/draftState';
import { type ColorToken, useAppTheme } from '../../theme';
import { AppText } from '../ui';

interface Props {
  status: SaveStatus;
}

interface Appearance {
  label: string;
  color: ColorToken;
  icon?: LucideIcon;
}

const APPEARANCES: Record<SaveStatus, Appearance> = {
  saved: { label: 'Saved', color: 'onSurfaceVariant', icon: Check },
  saving: { label: 'Saving…', color: 'onSurfaceVariant' },
  failed: {
    label: 'Not saved',
    color: 'onPrimaryContainer',
    icon: CircleAlert,
  },
};

export default function SaveIndicator({ status }: Props) {
  const { colors } = useAppTheme();
  const { label, color, icon: Icon } = APPEARANCES[status];
  return (
    <View style={styles.indicator}>
      {Icon && <Icon size={14} color={colors[color]} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
