import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { TextDirection } from '../../types/text';
import { LETTER_PATTERN } from '../../utils/unicodePatterns';
import { getTextDirection } from '../../utils/writingSystem';
import AppText from './AppText';

interface Props extends ComponentProps<typeof AppText> {
  /** One paragraph. Pass `children` too to draw it with styled spans. */
  text: string;
  /** Defaults to the direction of the dominant writing system of `text`. */
  direction?: TextDirection;
}

const DIRECTION_MARKS: Record<TextDirection, string> = {
  ltr: '\u200E',
  rtl: '\u200F',
};

/** The user's text. Android follows a paragraph's first letter unless a direction mark precedes it. */
export default function DirectionalText({
  text,
  direction = getTextDirection(text),
  style,
  children,
  ...textProps
}: Props) {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  const needsMark = getTextDirection(firstLetter) !== direction;
  return (
    <AppText {...textProps} style={[styles[direction], style]}>
      {needsMark && DIRECTION_MARKS[direction]}
      {children ?? text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
});
