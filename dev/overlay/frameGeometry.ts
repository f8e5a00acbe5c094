import type { OverlayFrame } from '../../src/types/overlay';
import { clampValue } from '../../src/utils/settingRange';

export interface ScreenSize {
  width: number;
  height: number;
}

export interface Translation {
  translationX: number;
  translationY: number;
}

const MIN_WIDTH = 160;
const MIN_HEIGHT = 120;
const SNAP_DISTANCE = 8;
const DEFAULT_MARGIN = 12;
const DEFAULT_HEIGHT = 380;
const MAX_DEFAULT_WIDTH = 480;
const MIN_REGULAR_WIDTH = 300;
const MIN_REGULAR_HEIGHT = 280;

export function isCompactFrame({ width, height }: OverlayFrame): boolean {
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}

export function getDefaultFrame(screen: ScreenSize): OverlayFrame {
  const width = clampValue(
    screen.width - 2 * DEFAULT_MARGIN,
    MIN_REGULAR_WIDTH,
    MAX_DEFAULT_WIDTH,
  );
  return {
    x: (screen.width - width) / 2,
    y: DEFAULT_MARGIN,
    width,
    height: DEFAULT_HEIGHT,
  };
}

export function clampFrame(
  frame: OverlayFrame,
  screen: ScreenSize,
): OverlayFrame {
  const width = Math.round(Math.min(frame.width, screen.width));
  const height = Math.round(Math.min(frame.height, screen.height));
  return {
    x: Math.round(clampValue(frame.x, 0, screen.width - width)),
    y: Math.round(clampValue(frame.y, 0, screen.height - height)),
    width,
    height,
  };
}

export function moveFrame(
  frame: OverlayFrame,
  { translationX, translationY }: Translation,
  screen: ScreenSize,
): OverlayFrame {
  const centeredX = (screen.width - frame.width) / 2;
  const draggedX = frame.x + translationX;
  const x =
    Math.abs(draggedX - centeredX) <= SNAP_DISTANCE ? centeredX : draggedX;
  return clampFrame({ ...frame, x, y: frame.y + translationY }, screen);
}

export function resizeFrame(
  frame: OverlayFrame,
  { translationX, translationY }: Translation,
  screen: ScreenSize,
): OverlayFrame {
  const width = clampValue(
    frame.width + translationX,
    MIN_WIDTH,
    screen.width - frame.x,
  );
  const height = clampValue(
    frame.height + translationY,
    MIN_HEIGHT,
    screen.height - frame.y,
  );
  return clampFrame({ ...frame, width, height }, screen);
}
