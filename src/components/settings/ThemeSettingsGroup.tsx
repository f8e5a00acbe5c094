import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { ThemeMode } from '../../types/preferences';
import { AppText, ListGroup, PressableScale } from '../ui';
import ThemeThumbnail from './ThemeThumbnail';

const THEME_OPTIONS: { themeMode: ThemeMode; label: string }[] = [
  { themeMode: 'system', label: 'System' },
  { themeMode: 'light', label: 'Light' },
  { themeMode: 'dark', label: 'Dark' },
];

export default function ThemeSettingsGroup() {
  const { preferences } = useServices();
  const selectedMode = usePreferences().app.themeMode;
  return (
    <ListGroup title="Theme">
      <View
        collapsable={false}
        role="radiogroup"
        aria-label="Theme"
        style={styles.options}
      >
        {THEME_OPTIONS.map(({ themeMode, label }) => {
          const isSelected = themeMode === selectedMode;
          return (
            <PressableScale
              key={themeMode}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={label}
              onPress={() => preferences.updateAppPreferences({ themeMode })}
              style={styles.option}
            >
              <ThemeThumbnail themeMode={themeMode} isSelected={isSelected} />
              <AppText
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.6}
                centered
              >
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  option: { flex: 1, gap: 6 },
});
