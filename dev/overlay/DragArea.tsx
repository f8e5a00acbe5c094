import { type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import type { Translation } from './frameGeometry';

export interface DragHandlers {
  /** Receives the distance from where the drag began. */
  onDrag: (translation: Translation) => void;
  onDragEnd: (translation: Translation) => void;
}

interface Props extends DragHandlers {
  accessibilityLabel: string;
  onTap?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const TOUCH_SLOP = 4;

export default function DragArea({
  accessibilityLabel,
  onDrag,
  onDragEnd,
  onTap,
  style,
  children,
}: Props) {
  const gesture = useRef({ startX: 0, startY: 0, isDrag: false });

  const getTranslation = ({
    nativeEvent,
  }: GestureResponderEvent): Translation => ({
    translationX: nativeEvent.pageX - gesture.current.startX,
    translationY: nativeEvent.pageY - gesture.current.startY,
  });

  const handleMove = (event: GestureResponderEvent) => {
    const translation = getTranslation(event);
    gesture.current.isDrag ||=
      Math.hypot(translation.translationX, translation.translationY) >
      TOUCH_SLOP;
    if (gesture.current.isDrag) {
      onDrag(translation);
    }
  };

  return (
    <View
      role="button"
      aria-label={accessibilityLabel}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        gesture.current = {
          startX: nativeEvent.pageX,
          startY: nativeEvent.pageY,
          isDrag: false,
        };
      }}
      onResponderMove={handleMove}
      onResponderRelease={event =>
        gesture.current.isDrag ? onDragEnd(getTranslation(event)) : onTap?.()
      }
      style={style}
    >
      {children}
    </View>
  );
}
