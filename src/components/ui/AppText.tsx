import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorToken, fonts, typography, useAppTheme } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorToken;
  centered?: boolean;
  /** Gives all digits one width, for numbers that change. */
  tabular?: boolean;
}

export default function AppText({
  variant = 'body',
  weight,
  color = 'onSurface',
  centered = false,
  tabular = false,
  style,
  children,
  ...textProps
}: Props) {
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        weight && fonts[weight],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
