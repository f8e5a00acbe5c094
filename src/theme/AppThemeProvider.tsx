import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemeMode } from '../types/preferences';
import { darkPalette, lightPalette, type Palette } from './colors';

interface Theme {
  isDark: boolean;
  colors: Palette;
}

interface Props {
  themeMode: ThemeMode;
  children: ReactNode;
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightPalette };
const DARK_THEME: Theme = { isDark: true, colors: darkPalette };

const AppThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}

export default function AppThemeProvider({ themeMode, children }: Props) {
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return (
    <AppThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </AppThemeContext>
  );
}
