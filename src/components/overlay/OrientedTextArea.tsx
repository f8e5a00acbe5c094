import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextRotation } from '../../types/overlay';

interface Props {
  mirrored: boolean;
  textRotation: TextRotation;
  children: ReactNode;
}

/** Fills its parent with `children`, rotated and mirrored as in the prompter. */
export default function OrientedTextArea({
  mirrored,
  textRotation,
  children,
}: Props) {
  const [size, setSize] = useState<{ width: number; height: number } | null>(
    null,
  );
  const isUpright = textRotation === 0;
  const orientedStyle = size && {
    width: isUpright ? size.width : size.height,
    height: isUpright ? size.height : size.width,
    transform: [
      { rotate: `${textRotation}deg` },
      { scaleX: mirrored ? -1 : 1 },
    ],
  };
  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.area}
    >
      {size && <View style={[styles.content, orientedStyle]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  content: { position: 'absolute', overflow: 'hidden' },
});
