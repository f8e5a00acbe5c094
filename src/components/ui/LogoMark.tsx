import Svg, { G, Path, Rect } from 'react-native-svg';
import { brandColors } from '../../theme';

interface Props {
  size: number;
}

/** Draws assets/logo.svg. */
export default function LogoMark({ size }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 108 108">
      <Rect width={108} height={108} rx={28} fill={brandColors.coral} />
      <Path
        d="M25 46l12 8-12 8z"
        fill={brandColors.white}
        stroke={brandColors.white}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <G strokeWidth={8} strokeLinecap="round">
        <Path d="M49 37h22M49 71h28" stroke={brandColors.black} />
        <Path d="M49 54h32" stroke={brandColors.white} />
      </G>
    </Svg>
  );
}
