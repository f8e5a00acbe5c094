export { default as AppThemeProvider, useAppTheme } from './AppThemeProvider';
export { brandColors, darkPalette, lightPalette } from './colors';
export type { ColorToken, Palette } from './colors';
export { fonts, typography } from './typography';
