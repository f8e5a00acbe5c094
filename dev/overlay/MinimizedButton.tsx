import { useState } from 'react';
import { StyleSheet } from 'react-native';
import LogoMark from '../../src/components/ui/LogoMark';
import { radii } from '../../src/constants/layout';
import DragArea from './DragArea';
import {
  clampFrame,
  moveFrame,
  type ScreenSize,
  type Translation,
} from './frameGeometry';

interface Props {
  screenSize: ScreenSize;
  onRestore: () => void;
}

const SIZE = 56;
const NO_TRANSLATION: Translation = { translationX: 0, translationY: 0 };

export default function MinimizedButton({ screenSize, onRestore }: Props) {
  const [translation, setTranslation] = useState(NO_TRANSLATION);
  const [restingFrame, setRestingFrame] = useState({
    x: screenSize.width - SIZE - 12,
    y: (screenSize.height - SIZE) / 2,
    width: SIZE,
    height: SIZE,
  });
  const frame = moveFrame(
    clampFrame(restingFrame, screenSize),
    translation,
    screenSize,
  );

  return (
    <DragArea
      accessibilityLabel="Show prompter"
      onTap={onRestore}
      onDrag={setTranslation}
      onDragEnd={() => {
        setRestingFrame(frame);
        setTranslation(NO_TRANSLATION);
      }}
      style={[styles.button, { left: frame.x, top: frame.y }]}
    >
      <LogoMark size={SIZE} />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.pill,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'auto',
  },
});
