import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fonts, useAppTheme } from '../../theme';
import type { HighlightedText } from '../../types/library';

/** The content of a `DirectionalText`, with search matches marked. */
export default function HighlightedSpans({
  text,
  highlights,
}: HighlightedText) {
  const { colors } = useAppTheme();
  const highlightStyle = [
    styles.highlight,
    {
      color: colors.onPrimaryContainer,
      backgroundColor: colors.primaryContainer,
    },
  ];
  return (
    <>
      {highlights.map(({ startIndex, endIndex }, index) => (
        <Fragment key={startIndex}>
          {text.slice(highlights[index - 1]?.endIndex ?? 0, startIndex)}
          <Text style={highlightStyle}>{text.slice(startIndex, endIndex)}</Text>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.endIndex ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: fonts.semibold,
});
