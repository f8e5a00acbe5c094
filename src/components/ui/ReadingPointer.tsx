import Svg, { Path } from 'react-native-svg';
import { brandColors } from '../../theme';

export const POINTER_HEIGHT = 14;

/** The triangle that marks the prompter's reading line. */
export default function ReadingPointer() {
  return (
    <Svg width={10} height={POINTER_HEIGHT}>
      <Path d="M0 0l10 7-10 7z" fill={brandColors.coral} />
    </Svg>
  );
}
