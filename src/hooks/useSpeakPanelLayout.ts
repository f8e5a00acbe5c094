import { useWindowDimensions } from 'react-native';
import { useSpeechProblem } from './useSpeechProblem';

interface SpeakPanelLayout {
  /** True when the regular layout would need scrolling. */
  isCompact: boolean;
  hasTwoColumns: boolean;
  isLargeFont: boolean;
  /** Visible lines of the current sentence. */
  lineCount: number;
}

/** Window sizes in dp at font scale 1. */
const MIN_REGULAR_HEIGHT = 740;
const MIN_TWO_COLUMN_WIDTH = 600;

const MIN_LARGE_FONT_SCALE = 1.25;

export function useSpeakPanelLayout(): SpeakPanelLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
  const hasTwoColumns = isCompact && width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const hasNotice = useSpeechProblem() !== null;
  const maxLineCount = isCompact && !hasTwoColumns ? 3 : 4;
  return {
    isCompact,
    hasTwoColumns,
    isLargeFont: fontScale >= MIN_LARGE_FONT_SCALE,
    lineCount: isCompact && hasNotice ? 2 : maxLineCount,
  };
}
