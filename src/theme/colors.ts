export const brandColors = {
  black: '#000000',
  coral: '#FF5A4E',
  white: '#FFFFFF',
};

export const lightPalette = {
  background: '#F6F6F6',
  /** Cards, groups and sheets. */
  surfaceContainer: brandColors.white,
  /** Fields, steppers and secondary buttons. */
  surfaceVariant: '#EBEBEB',
  /** Behind script text: the editor and the spoken sentence. */
  surfaceDocument: brandColors.white,
  /** The selected segment, on `surfaceVariant`. */
  surfaceSelected: brandColors.white,
  outlineVariant: '#E3E3E3',
  onSurface: brandColors.black,
  onSurfaceVariant: '#666666',
  primary: brandColors.coral,
  /** Black has a contrast of 6.8 on coral; white has 3.1. */
  onPrimary: brandColors.black,
  /** Icon tiles, banners and search matches. */
  primaryContainer: '#FFEBEA',
  onPrimaryContainer: '#C33429',
  scrim: 'rgba(0, 0, 0, 0.48)',
};

export type Palette = typeof lightPalette;

export type ColorToken = keyof Palette;

export const darkPalette: Palette = {
  background: brandColors.black,
  surfaceContainer: '#141414',
  surfaceVariant: '#242424',
  surfaceDocument: brandColors.black,
  surfaceSelected: '#3D3D3D',
  outlineVariant: '#2A2A2A',
  onSurface: brandColors.white,
  onSurfaceVariant: '#A3A3A3',
  primary: brandColors.coral,
  onPrimary: brandColors.black,
  primaryContainer: '#3A1F1D',
  onPrimaryContainer: brandColors.coral,
  scrim: 'rgba(0, 0, 0, 0.6)',
};
