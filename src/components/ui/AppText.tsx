import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorToken, fonts, typography, useTheme } from '../../theme';
import type { TextDirection } from '../../types/text';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fonts;
  color?: ColorToken;
  centered?: boolean;
  /** Gives all digits one width, for numbers that change. */
  tabular?: boolean;
  /** The direction of one paragraph of the user's text. */
  direction?: TextDirection;
}

// Android takes a paragraph's direction from its first strong character.
const DIRECTION_MARKS: Record<TextDirection, string> = {
  ltr: '\u200E',
  rtl: '\u200F',
};

export default function AppText({
  variant = 'body',
  weight,
  color = 'onSurface',
  centered = false,
  tabular = false,
  direction,
  style,
  children,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        weight && fonts[weight],
        { color: colors[color] },
        direction && styles[direction],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    >
      {direction && DIRECTION_MARKS[direction]}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
