import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { fonts, typography, useAppTheme } from '../../theme';
import IconButton from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Accessibility label of the button that empties the field. */
  clearLabel: string;
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

/** A single-line field with a clear button. */
export default function TextField({
  accessibilityLabel,
  clearLabel,
  icon: Icon,
  ...inputProps
}: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      {Icon && <Icon size={sizes.smallIcon} color={colors.onSurfaceVariant} />}
      <TextInput
        aria-label={accessibilityLabel}
        disableFullscreenUI
        cursorColor={colors.primary}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[styles.input, { color: colors.onSurface }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          iconSize={sizes.smallIcon}
          iconColor="onSurfaceVariant"
          accessibilityLabel={clearLabel}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: radii.field,
  },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
  },
});
