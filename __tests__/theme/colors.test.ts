import { darkPalette, lightPalette } from '../../src/theme';

const SURFACES = [
  'background',
  'surfaceContainer',
  'surfaceVariant',
  'surfaceDocument',
  'primaryContainer',
];

const TEXT_ON_SURFACE_PAIRS = [
  ['onPrimary', 'primary'],
  ['onSurface', 'surfaceSelected'],
  ...['onSurface', 'onSurfaceVariant', 'onPrimaryContainer'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  test.each(TEXT_ON_SURFACE_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (text, surface) => {
      expect(
        getContrastRatio(palette[text], palette[surface]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
