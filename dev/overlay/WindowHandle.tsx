import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../src/constants/layout';
import DragArea, { type DragHandlers } from './DragArea';

interface Props {
  moveHandlers: DragHandlers;
  onTap?: () => void;
  children?: ReactNode;
}

export default function WindowHandle({ moveHandlers, onTap, children }: Props) {
  return (
    <DragArea
      accessibilityLabel="Move prompter"
      {...moveHandlers}
      onTap={onTap}
      style={styles.area}
    >
      <View style={styles.handle} />
      {children}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: '#808080',
  },
});
